export const up = (db) =>
    db.raw(`
        create table artwork (
            id uuid primary key default gen_random_uuid(),
            campaign_id uuid not null references campaigns,
            content_type text not null,
            content bytea not null,
            created_at timestamptz(3) not null default clock_timestamp()
        );
        create index on artwork (campaign_id);
    `);

export const down = (db) => db.raw("drop table artwork");
