import { Socket } from "node:net";
import { fileURLToPath } from "node:url";
import { runMigrations } from "graphile-worker";
import knex from "knex";
import pg from "pg";
import { StartupError } from "../errors.js";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url));
const CONNECTION_TIMEOUT_MS = 5_000;
// Lets PostgreSQL report its own timeout before the socket's closes the connection.
const SOCKET_TIMEOUT_RATIO = 1.2;

// Socket errors, then the SQLSTATE classes for connections, exhausted resources and shutdown.
const OUTAGE_CODE = /^(ECONN\w+|E\w+UNREACH|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|(08|53|57)\w{3})$/;
// pg gives its own connection errors no code.
const OUTAGE_MESSAGE =
    /Connection terminated|timeout exceeded when trying to connect|is not queryable/;

// By default pg returns bigint and numeric as strings, and date as a local Date that shifts days.
export const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

/** Tells whether `error` means that the database is unreachable or overloaded. */
export const isDatabaseOutage = ({ code, message }) =>
    code ? OUTAGE_CODE.test(code) : OUTAGE_MESSAGE.test(message);

const buildTimeoutOptions = (timeoutMs) => ({
    statement_timeout: timeoutMs,
    // Releases the locks of a server that lost its network in mid-transaction.
    idle_in_transaction_session_timeout: timeoutMs,
    // After pg's query_timeout, Knex would return the unresponsive connection to the pool.
    stream: () => {
        const socket = new Socket();
        return socket.setTimeout(timeoutMs * SOCKET_TIMEOUT_RATIO, () => socket.destroy());
    },
});

/** Without `timeoutMs`, a query can run or wait indefinitely. */
export const createDatabase = (settings, logger, { timeoutMs } = {}) => {
    const pool = new pg.Pool({
        connectionString: settings.DATABASE_URL,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        max: settings.DATABASE_POOL_SIZE,
        keepAlive: true,
        types,
        ...(timeoutMs && buildTimeoutOptions(timeoutMs)),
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
export const migrateDatabase = ({ settings, logger }) =>
    runWithConnection(settings.DATABASE_URL, async (client) => {
        await client.query("select pg_advisory_lock(hashtext('cuebrief migrations'))");
        await runMigrations({ connectionString: settings.DATABASE_URL });
        // A separate pool, because a migration can take longer than the query timeout.
        const db = createDatabase(settings, logger);
        await db.migrate.latest().finally(() => closeDatabase(db));
    });
