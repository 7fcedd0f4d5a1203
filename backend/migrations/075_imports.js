export const up = (db) =>
    db.raw(`
        -- What staff chose by hand for an ad campaign. Later imports apply the same choice.
        create table ad_campaign_matches (
            platform ad_platform not null,
            -- The ad campaign's name in lower case.
            key text not null check (key <> ''),
            -- Null if the ad campaign is skipped.
            campaign_id uuid references campaigns on delete cascade,
            primary key (platform, key)
        );
        create index on ad_campaign_matches (campaign_id);
    `);

export const down = (db) => db.raw("drop table ad_campaign_matches");
