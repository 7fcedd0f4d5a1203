// Timestamps keep milliseconds only, so that a JavaScript Date in a page cursor is exact.
export const up = (db) =>
    db.raw(`
        create domain user_role as text check (value in ('artist', 'staff'));

        create table users (
            id uuid primary key default gen_random_uuid(),
            email text unique check (email = lower(btrim(email))),
            password_hash text,
            role user_role not null default 'artist',
            is_admin boolean not null default false,
            display_name text not null check (char_length(display_name) between 1 and 80),
            email_confirmed_at timestamptz(3),
            notices_enabled boolean not null default true,
            created_at timestamptz(3) not null default now(),
            deletion_requested_at timestamptz(3),
            deactivated_at timestamptz(3),
            deleted_at timestamptz(3),
            constraint admin_is_staff check (role = 'staff' or not is_admin),
            constraint credentials_until_deleted check (
                num_nonnulls(email, password_hash) = case when deleted_at is null then 2 else 0 end
            )
        );
        create index on users (display_name, id) where role = 'staff';
        create index on users (deletion_requested_at, id) where deletion_requested_at is not null;
        create index on users (deleted_at) where deleted_at is not null;

        create table sessions (
            token_hash text primary key,
            user_id uuid not null references users,
            expires_at timestamptz(3) not null
        );
        create index on sessions (user_id);

        -- A code proves control of an address, so it belongs to the address and not to a user.
        create table mailed_codes (
            email text not null,
            purpose text not null check (purpose in ('reset', 'confirmation', 'invitation')),
            code_hash text not null,
            remaining_attempts integer not null check (remaining_attempts >= 0),
            expires_at timestamptz(3) not null,
            primary key (email, purpose)
        );

        create table invitations (
            id uuid primary key default gen_random_uuid(),
            email text not null unique check (email = lower(btrim(email))),
            is_admin boolean not null,
            -- Null when the invite-admin command made the invitation.
            inviter_id uuid references users,
            invited_at timestamptz(3) not null default now()
        );

        -- rate-limiter-flexible requires these columns, in this order. expire is in epoch ms.
        create table rate_limits (
            key varchar(255) primary key,
            points integer not null default 0,
            expire bigint
        );
    `);

export const down = (db) =>
    db.raw(`
        drop table rate_limits, invitations, mailed_codes, sessions, users;
        drop domain user_role;
    `);
