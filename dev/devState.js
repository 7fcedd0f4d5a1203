// The dev_state table marks a database as seeded, and keeps the fake Stripe's objects across restarts.
import { runWithConnection } from "../backend/config/database.js";
import { StartupError } from "../backend/errors.js";
import { LOGINS } from "./logins.js";

const hasTable = async (client, tableName) => {
    const { rows } = await client.query("select to_regclass($1) as oid", [tableName]);
    return rows[0].oid !== null;
};

const assertNoRealAccounts = async (client) => {
    if (!(await hasTable(client, "users"))) return;
    const { rowCount } = await client.query(
        "select from users where email is null or email <> all($1) limit 1",
        [LOGINS.map(({ email }) => email)],
    );
    if (rowCount === 0) return;
    throw new StartupError(
        `Database ${client.database} has accounts but no development seed, so test logins stay out of it.\n` +
            "Set DATABASE_URL to another database name; development creates it.",
    );
};

/** Returns the fake Stripe's objects, or null if the database may be seeded and is not yet. */
export const loadStripeObjects = (databaseUrl) =>
    runWithConnection(databaseUrl, async (client) => {
        if (await hasTable(client, "dev_state")) {
            const { rows } = await client.query("select stripe_objects from dev_state");
            return new Map(rows[0].stripe_objects);
        }
        await assertNoRealAccounts(client);
        return null;
    });

const serializeObjects = (stripeObjects) => JSON.stringify([...stripeObjects]);

export const markAsSeeded = (db, stripeObjects) =>
    db.transaction(async (trx) => {
        await trx.raw("create table dev_state (stripe_objects jsonb not null)");
        await trx("dev_state").insert({ stripe_objects: serializeObjects(stripeObjects) });
    });

export const saveStripeObjects = (db, stripeObjects) => {
    const fields = { stripe_objects: serializeObjects(stripeObjects) };
    return db("dev_state").whereNot(fields).update(fields);
};
