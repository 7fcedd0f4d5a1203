export const up = (db) =>
    db.raw(`
        create table payments (
            id uuid primary key default gen_random_uuid(),
            campaign_id uuid not null references campaigns,
            user_id uuid not null references users,
            provider_intent_id text unique,
            amount_cents integer not null check (amount_cents > 0),
            currency text not null,
            status text not null default 'pending'
                check (status in ('pending', 'succeeded', 'failed', 'refunded')),
            failure_reason text,
            refunded_cents integer not null default 0,
            -- True until the intent is known to be charged or cancelled. A decline leaves it true.
            is_open boolean not null default true,
            open_cents integer generated always as (case when is_open then amount_cents end) stored,
            -- The payment_snapshot_versions value of the last processor snapshot applied.
            snapshot_version bigint not null default 0,
            created_at timestamptz(3) not null default clock_timestamp(),
            attempted_at timestamptz(3) not null default now(),
            succeeded_at timestamptz(3),

            constraint open_for_current_total foreign key (campaign_id, open_cents)
                references campaigns (id, payable_cents),
            constraint open_matches_status
                check (status = 'failed' or is_open = (status = 'pending')),
            constraint succeeded_at_matches_status
                check ((succeeded_at is not null) = (status in ('succeeded', 'refunded'))),
            constraint refund_within_amount check (refunded_cents between 0 and amount_cents),
            constraint refunded_in_full check ((status = 'refunded') = (refunded_cents = amount_cents))
        );
        create unique index one_open_or_charged_payment on payments (campaign_id)
            where is_open or succeeded_at is not null;
        create index on payments (campaign_id);
        create index on payments (user_id, created_at, id);
        create index on payments (created_at, id);
        create index on payments (attempted_at) where is_open;
        create sequence payment_snapshot_versions owned by payments.snapshot_version;

        create table refunds (
            id text primary key,
            payment_id uuid not null references payments,
            amount_cents integer not null check (amount_cents > 0),
            status text not null check (status in ('pending', 'succeeded', 'failed')),
            created_at timestamptz(3) not null,
            failed_at timestamptz(3),
            constraint failed_at_matches_status check ((failed_at is not null) = (status = 'failed'))
        );
        create index on refunds (payment_id);

        create table disputes (
            id text primary key,
            payment_id uuid not null references payments,
            amount_cents integer not null,
            status text not null check (status in ('open', 'won', 'lost')),
            created_at timestamptz(3) not null,
            closed_at timestamptz(3),
            constraint closed_at_matches_status check ((closed_at is null) = (status = 'open'))
        );
        create index on disputes (payment_id);
        create index on disputes (created_at) where status = 'open';

        create table unexpected_charges (
            payment_id uuid primary key references payments,
            amount_cents integer not null,
            currency text not null,
            reason text not null check (reason in ('wrong_amount', 'closed_attempt')),
            returned_cents integer not null default 0,
            created_at timestamptz(3) not null default now()
        );

        create table processor_events (
            id text primary key,
            applied_at timestamptz(3) not null default now()
        );

        create table sweep_checkpoint (
            is_singleton boolean primary key default true check (is_singleton),
            swept_until timestamptz(3) not null default now()
        );
        insert into sweep_checkpoint default values;
    `);

export const down = (db) =>
    db.raw(`
        drop table sweep_checkpoint, processor_events, unexpected_charges, disputes, refunds, payments
    `);
