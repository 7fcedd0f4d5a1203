export const up = (db) =>
    db.raw(`
        create table messages (
            id uuid primary key default gen_random_uuid(),
            sequence_number bigint generated always as identity,
            campaign_id uuid not null references campaigns,
            sender_id uuid not null references users,
            sender_role user_role not null,
            body text not null check (char_length(body) between 1 and 2000),
            idempotency_key text,
            read_by_owner boolean not null,
            read_by_staff boolean not null,
            created_at timestamptz(3) not null default clock_timestamp()
        );
        create index on messages (campaign_id, sequence_number);

        -- One summary row per thread, so that the inbox and the queue never scan messages.
        create table conversations (
            campaign_id uuid primary key references campaigns,
            user_id uuid not null references users,
            last_message_at timestamptz(3) not null,
            -- The time of the artist's first unanswered message. Only a staff reply clears it.
            awaiting_reply_since timestamptz(3)
        );
        create index on conversations (awaiting_reply_since) where awaiting_reply_since is not null;
    `);

export const down = (db) => db.raw("drop table conversations, messages");
