export const up = (db) =>
    db.raw(`
        create table billing_profiles (
            user_id uuid primary key references users,
            billing_name text not null check (char_length(billing_name) between 1 and 120),
            country text not null check (country ~ '^[A-Z]{2}$'),
            tax_id text check (char_length(tax_id) between 1 and 40),
            updated_at timestamptz(3) not null default now()
        );

        -- seller, buyer and item are snapshots taken when the payment succeeded.
        create table receipts (
            number integer primary key check (number >= 1),
            payment_id uuid not null unique references payments,
            seller jsonb not null,
            buyer jsonb not null,
            item jsonb not null,
            issued_at timestamptz(3) not null default clock_timestamp()
        );

        -- Append-only: a failed refund adds a reversal, so an exported period is never rewritten.
        -- Amounts are signed, and money that the agency receives is positive.
        create table accounting_entries (
            id bigint primary key generated always as identity,
            payment_id uuid not null references payments,
            kind text not null check (kind in (
                'payment', 'refund', 'refund_reversal', 'chargeback', 'chargeback_reversal'
            )),
            processor_id text not null,
            budget_cents integer not null default 0,
            fee_cents integer not null default 0,
            refund_cents integer not null default 0,
            chargeback_cents integer not null default 0,
            net_cents integer generated always as (
                budget_cents + fee_cents + refund_cents + chargeback_cents
            ) stored,
            occurred_at timestamptz(3) not null
        );
        create index on accounting_entries (occurred_at, id);
    `);

export const down = (db) => db.raw("drop table accounting_entries, receipts, billing_profiles");
