export const up = (db) =>
    db.raw(`
        create domain campaign_status as text check (value in (
            'awaiting_payment', 'paid', 'in_review', 'active', 'completed', 'cancelled', 'rejected'
        ));

        create table campaigns (
            id uuid primary key default gen_random_uuid(),
            reference text not null unique,
            user_id uuid not null references users,
            idempotency_key text,

            brief_version integer not null default 1,
            title text not null check (char_length(title) between 1 and 80),
            destination destination not null,
            content_url text not null check (content_url like 'https://%'),
            goal text not null check (goal in ('views', 'engagement', 'followers', 'link_traffic')),
            package_id text not null references packages,
            package_name text not null,
            duration_days integer not null check (duration_days >= 1),
            countries text[] not null check (cardinality(countries) between 1 and 30),
            audience_notes text not null default '' check (char_length(audience_notes) <= 1000),
            preferred_start_date date,
            artist_name text not null default '' check (char_length(artist_name) <= 80),
            release_name text not null default '' check (char_length(release_name) <= 80),
            ad_text text not null default '' check (char_length(ad_text) <= 500),
            clip_urls text[] not null default '{}' check (cardinality(clip_urls) <= 5),

            ad_budget_cents integer not null check (ad_budget_cents > 0),
            fee_cents integer not null,
            total_cents integer not null,
            currency text not null default 'USD' check (currency = 'USD'),
            -- Target of the foreign key that ties an open payment to the current total.
            payable_cents integer generated always as (
                case when status = 'awaiting_payment' then total_cents end
            ) stored,
            refund_due_cents integer not null default 0,
            refunded_cents integer not null default 0,
            charged_back_cents integer not null default 0,
            refund_owed_cents integer generated always as (
                greatest(0, refund_due_cents - refunded_cents - charged_back_cents)
            ) stored,

            status campaign_status not null default 'awaiting_payment',
            status_changed_at timestamptz(3) not null default now(),
            started_at timestamptz(3),
            work_started boolean generated always as (started_at is not null) stored,
            stopped_by_request boolean not null default false,
            assignee_id uuid references users,
            created_at timestamptz(3) not null default now(),
            updated_at timestamptz(3) not null default now(),

            unique (id, payable_cents),
            constraint fee_follows_budget
                check (fee_cents = greatest(1000, round(ad_budget_cents * 0.15))),
            constraint total_is_budget_plus_fee check (total_cents = ad_budget_cents + fee_cents),
            constraint refund_due_within_total check (refund_due_cents between 0 and total_cents),
            constraint spotify_goal check (destination <> 'spotify' or goal = 'link_traffic'),
            constraint started_when_active
                check ((started_at is not null) = (status in ('active', 'completed')))
        );
        create index on campaigns (user_id, updated_at, id);
        create unique index on campaigns (user_id, idempotency_key)
            where idempotency_key is not null;

        create table timeline_events (
            id uuid primary key default gen_random_uuid(),
            sequence_number bigint generated always as identity,
            campaign_id uuid not null references campaigns,
            kind text not null check (kind in ('status_change', 'note')),
            from_status campaign_status,
            to_status campaign_status,
            text text not null,
            -- Null when the server wrote the event.
            author_id uuid references users,
            created_at timestamptz(3) not null default clock_timestamp(),
            constraint statuses_match_kind check (
                num_nonnulls(from_status, to_status) = case kind when 'note' then 0 else 2 end
            ),
            constraint allowed_transition check ((from_status, to_status) in (
                ('awaiting_payment', 'paid'), ('awaiting_payment', 'cancelled'),
                ('paid', 'in_review'), ('in_review', 'active'), ('in_review', 'rejected'),
                ('active', 'completed')
            )),
            constraint one_transition_per_status unique (campaign_id, from_status)
        );
        create index on timeline_events (campaign_id, sequence_number);
    `);

export const down = (db) =>
    db.raw("drop table timeline_events, campaigns; drop domain campaign_status");
