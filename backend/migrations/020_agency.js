const DESTINATIONS = ["youtube", "instagram", "facebook", "tiktok", "spotify"];

const STARTER_PACKAGES = [
    { name: "Soundcheck", ad_budget_cents: 5_000, min_days: 3, max_days: 10 },
    { name: "Single", ad_budget_cents: 20_000, min_days: 7, max_days: 21 },
    { name: "Release", ad_budget_cents: 50_000, min_days: 7, max_days: 30 },
    { name: "Headliner", ad_budget_cents: 100_000, min_days: 14, max_days: 60 },
];

export const up = async (db) => {
    await db.raw(`
        create domain destination as text
            check (value in ('youtube', 'instagram', 'facebook', 'tiktok', 'spotify'));

        create table packages (
            id text primary key default gen_random_uuid(),
            destination destination not null,
            name text not null check (char_length(name) between 1 and 60),
            ad_budget_cents integer not null check (ad_budget_cents > 0),
            min_days integer not null check (min_days >= 1),
            max_days integer not null check (max_days >= min_days),
            active boolean not null default true
        );

        create table business_details (
            is_singleton boolean primary key default true check (is_singleton),
            name text not null,
            address text not null default '',
            tax_id text not null default '',
            support_email text not null default '',
            unspent_budget_policy text not null
        );
    `);
    await db("business_details").insert({
        name: "Cuebrief",
        unspent_budget_policy:
            "Any advertising budget that we don't spend is refunded to your card.",
    });
    await db("packages").insert(
        DESTINATIONS.flatMap((destination) =>
            STARTER_PACKAGES.map((starter) => ({
                ...starter,
                id: `${destination}-${starter.ad_budget_cents / 100}`,
                destination,
            })),
        ),
    );
};

export const down = (db) =>
    db.raw("drop table business_details, packages; drop domain destination");
