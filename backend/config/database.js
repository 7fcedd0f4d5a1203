import { fileURLToPath } from "node:url";
import { runMigrations } from "graphile-worker";
import knex from "knex";
import pg from "pg";
import { StartupError } from "../errors.js";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url));
const CONNECTION_TIMEOUT_MS = 5_000;

// By default pg returns bigint and numeric as strings, and date as a local Date that shifts days.
export const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

export const createDatabase = (settings, logger) => {
    const pool = new pg.Pool({
        connectionString: settings.DATABASE_URL,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        max: settings.DATABASE_POOL_SIZE,
        keepAlive: true,
        types,
    });
    // The pool replaces a lost connection, but an "error" event with no listener ends the process.
    const logLostConnection = ({ message }) => logger.warn(`database connection lost: ${message}`);
    pool.on("error", logLostConnection);
    pool.on("connect", (client) => client.on("error", logLostConnection));

    return knex({
        client: "pg",
        connectionPool: pool,
        userParams: { pool },
        migrations: { directory: MIGRATIONS_DIRECTORY },
        // Keeps bound values, such as password hashes, out of error messages and logs.
        compileSqlOnError: false,
        log: { warn: (message) => logger.warn(message), error: (message) => logger.error(message) },
    });
};

export const closeDatabase = (db) => db.userParams.pool.end();

/** Runs `callback` on a connection outside the pool, and closes it. */
export const runWithConnection = async (databaseUrl, callback) => {
    const client = new pg.Client({
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect().catch((cause) => {
        throw new StartupError(
            `Cannot connect to PostgreSQL at ${client.host}:${client.port}: ` +
                `${cause.message || cause.code}.\n` +
                "Set DATABASE_URL=postgres://user:password@host:5432/database in the environment or .env.",
            { cause },
        );
    });
    try {
        return await callback(client);
    } finally {
        await client.end();
    }
};

/** Applies pending migrations. The advisory lock serializes servers that start at the same time. */
export const migrateDatabase = ({ db, settings }) =>
    runWithConnection(settings.DATABASE_URL, async (client) => {
        await client.query("select pg_advisory_lock(hashtext('cuebrief migrations'))");
        await runMigrations({ connectionString: settings.DATABASE_URL });
        await db.migrate.latest();
    });
