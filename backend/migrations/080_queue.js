export const up = (db) =>
    db.raw(`
        create extension if not exists pg_trgm;

        create function get_queue_rank(status text) returns integer immutable parallel safe
            return array_position(array[
                'paid', 'in_review', 'active', 'awaiting_payment', 'completed', 'rejected', 'cancelled'
            ], status);

        alter table campaigns
            add queue_rank integer generated always as (get_queue_rank(status)) stored,
            -- Ascending, this sorts live campaigns longest wait first and the rest newest first.
            add queue_position bigint generated always as (
                extract(epoch from status_changed_at at time zone 'UTC')
                    * case when status in ('paid', 'in_review', 'active') then 1000 else -1000 end
            ) stored,
            add search_text text generated always as (
                lower(title || ' ' || artist_name || ' ' || release_name || ' ' || reference)
            ) stored;
        create index on campaigns (queue_rank, queue_position, id);
        create index campaigns_with_refund_owed on campaigns (status_changed_at, id)
            where refund_owed_cents > 0;
        -- An insert only appends to the pending list. Every search scans that list, so it is short.
        create index on campaigns using gin (search_text gin_trgm_ops)
            with (gin_pending_list_limit = 256);

        alter table users
            add search_text text generated always as (lower(display_name || ' ' || email)) stored;
        create index on users using gin (search_text gin_trgm_ops) with (fastupdate = off);

        -- Apart from timeline_events, so that no query for an artist can return one.
        create table internal_notes (
            id uuid primary key default gen_random_uuid(),
            campaign_id uuid not null references campaigns,
            author_id uuid not null references users,
            text text not null check (char_length(text) between 1 and 2000),
            created_at timestamptz(3) not null default clock_timestamp()
        );
        create index on internal_notes (campaign_id, created_at, id);

        create table campaign_requests (
            id uuid primary key default gen_random_uuid(),
            campaign_id uuid not null references campaigns,
            idempotency_key text,
            kind text not null check (kind in ('change', 'stop')),
            text text not null check (char_length(text) <= 2000),
            content_url text check (content_url like 'https://%'),
            -- True for the accepted change whose link the ads now use instead of the brief's.
            is_link_in_use boolean not null default false,
            -- A request is closed if its campaign finished before staff decided it.
            status text not null default 'open'
                check (status in ('open', 'accepted', 'declined', 'closed')),
            decision_note text,
            decided_at timestamptz(3),
            created_at timestamptz(3) not null default clock_timestamp(),
            unique (campaign_id, idempotency_key),
            constraint link_only_on_change check (kind = 'change' or content_url is null),
            constraint link_in_use_is_accepted check (status = 'accepted' or not is_link_in_use),
            constraint decided_at_matches_status check ((decided_at is null) = (status = 'open'))
        );
        create index on campaign_requests (campaign_id, created_at, id);
        create index on campaign_requests (campaign_id) where status = 'open';
        create unique index one_link_in_use on campaign_requests (campaign_id) where is_link_in_use;
    `);

export const down = (db) =>
    db.raw(`
        drop table campaign_requests, internal_notes;
        drop index campaigns_with_refund_owed;
        alter table users drop search_text;
        alter table campaigns drop queue_rank, drop queue_position, drop search_text;
        drop function get_queue_rank;
    `);
