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
        create index on messages (campaign_id, sequence_number)
            where not read_by_owner or not read_by_staff;
        create unique index on messages (campaign_id, sender_id, idempotency_key)
            where idempotency_key is not null;

        -- One summary row per thread, so that the inbox and the queue never scan messages.
        create table conversations (
            campaign_id uuid primary key references campaigns,
            user_id uuid not null references users,
            last_message_at timestamptz(3) not null,
            -- The time of the artist's first unanswered message. Only a staff reply clears it.
            awaiting_reply_since timestamptz(3),
            owner_unread_count integer not null default 0 check (owner_unread_count >= 0),
            staff_unread_count integer not null default 0 check (staff_unread_count >= 0),
            -- A burst is the run of messages that one mail to that side will cover. Each column
            -- holds the sequence_number of the open burst's first message, or null.
            owner_burst_start bigint,
            staff_burst_start bigint
        );
        create index on conversations (user_id, last_message_at, campaign_id);
        create index on conversations (last_message_at, campaign_id);
        create index on conversations (last_message_at, campaign_id) where staff_unread_count > 0;
        create index on conversations (awaiting_reply_since, campaign_id)
            where awaiting_reply_since is not null;
        -- For the inbox's "mine" view.
        create index campaigns_by_assignee on campaigns (assignee_id) where assignee_id is not null;

        create table saved_replies (
            id uuid primary key default gen_random_uuid(),
            title text not null check (char_length(title) between 1 and 60),
            lowercase_title text generated always as (lower(title)) stored,
            body text not null check (char_length(body) between 1 and 2000),
            constraint unique_reply_title unique (lowercase_title)
        );
    `);

export const down = (db) =>
    db.raw("drop table saved_replies, conversations, messages; drop index campaigns_by_assignee");
