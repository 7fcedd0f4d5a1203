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
    `);

export const down = (db) => db.raw("drop table receipts, billing_profiles");
