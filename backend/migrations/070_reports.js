export const up = (db) =>
    db.raw(`
        create domain ad_platform as text check (value in ('meta', 'google', 'tiktok'));

        create table reports (
            id uuid primary key default gen_random_uuid(),
            campaign_id uuid not null references campaigns,
            title text not null check (char_length(title) between 1 and 120),
            period_start date not null,
            period_end date not null check (period_end >= period_start),
            -- [{ label, value, unit? }]
            metrics jsonb not null,
            notes text not null default '',
            status text not null default 'draft' check (status in ('draft', 'published')),
            source text not null default 'typed' check (source in ('typed', 'imported')),
            has_edited_figures boolean not null default false,
            platform ad_platform not null,
            -- In US cents. Null if the report states no spend.
            spend_cents integer check (spend_cents >= 0),
            -- Set if the imported file was not in dollars. original_spend is in major units.
            original_currency text,
            original_spend numeric,
            -- [{ date, spend_cents?, impressions?, … }], oldest first, keyed by figure id.
            by_day jsonb not null default '[]',
            -- [{ name, spend_cents?, impressions?, … }]
            by_region jsonb not null default '[]',
            -- Identifies an import's content, so that importing it again adds no report.
            import_fingerprint text,
            created_at timestamptz(3) not null default clock_timestamp(),
            published_at timestamptz(3),
            corrected_at timestamptz(3),
            correction_note text not null default '',
            unique (campaign_id, import_fingerprint),
            constraint published_at_matches_status
                check ((published_at is not null) = (status = 'published'))
        );
        create index on reports (campaign_id, period_end, created_at, id);
        create index on reports (created_at, id) where status = 'draft';

        -- Derived from a campaign's published reports by calculateTotals, in the transaction that
        -- publishes or corrects one, so that Overview reads one row for each campaign.
        create table report_totals (
            campaign_id uuid primary key references campaigns on delete cascade,
            spent_cents bigint,
            -- { views: 12400, … }, keyed by figure id.
            figures jsonb not null,
            -- The terms of cost per result, from the reports that state both.
            result_spend_cents bigint,
            result_count numeric
        );
    `);

export const down = (db) => db.raw("drop table report_totals, reports; drop domain ad_platform");
