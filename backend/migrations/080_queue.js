export const up = (db) =>
    db.raw(`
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
            kind text not null check (kind in ('change', 'stop')),
            text text not null,
            content_url text,
            status text not null default 'open' check (status in ('open', 'accepted', 'declined')),
            created_at timestamptz(3) not null default clock_timestamp()
        );
        create index on campaign_requests (campaign_id, created_at, id);
    `);

export const down = (db) => db.raw("drop table campaign_requests, internal_notes");
