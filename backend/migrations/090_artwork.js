export const up = (db) =>
    db.raw(`
        -- An image belongs to an account, so that a draft can hold it and campaigns can share it.
        -- Deleting an account's rows here, by user_id, also detaches them from its campaigns.
        create table artwork (
            id uuid primary key default gen_random_uuid(),
            user_id uuid not null references users,
            -- SHA-256 of the uploaded file, so that a retried upload adds no second image.
            checksum text not null,
            content_type text not null check (content_type in ('image/jpeg', 'image/png')),
            width integer not null,
            height integer not null,
            content bytea not null,
            thumbnail bytea not null,
            uploaded_at timestamptz(3) not null default clock_timestamp(),
            unique (user_id, checksum)
        );

        create table campaign_artwork (
            campaign_id uuid not null references campaigns,
            artwork_id uuid not null references artwork on delete cascade,
            sequence_number bigint generated always as identity,
            added_after_payment boolean not null,
            primary key (campaign_id, artwork_id)
        );
        create index on campaign_artwork (artwork_id);
    `);

export const down = (db) => db.raw("drop table campaign_artwork, artwork");
