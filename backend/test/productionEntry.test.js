import { expect, onTestFinished } from "vitest";
import { createTemporaryDatabase, dropDatabase } from "../../dev/databases.js";
import { LOOPBACK } from "../../dev/fakeServices.js";
import { runWithConnection } from "../config/database.js";
import { createClient, PASSWORD, readData } from "./support/factories.js";
import { test as serverTest } from "./support/fixtures.js";
import { startProcess } from "./support/processes.js";

// The production entry calls the real Stripe every minute, so its outbound requests are disabled.
const ENTRY_ARGUMENTS = ["--import", "./backend/test/support/disableHttps.js", "backend/server.js"];

const test = serverTest.extend({
    /** `startEntry(overrides)` runs backend/server.js with the settings of `server`. */
    startEntry: async ({ server }, provide) => {
        const processes = [];
        const environment = {
            ...server.context.settings,
            HOST: LOOPBACK,
            PORT: 0,
            LOG_LEVEL: "info",
        };
        await provide((overrides) => {
            processes.push(startProcess(ENTRY_ARGUMENTS, { ...environment, ...overrides }));
            return processes.at(-1);
        });
        await Promise.all(processes.map(({ stop }) => stop("SIGKILL")));
    },
});

const createEmptyDatabase = async () => {
    const databaseUrl = await createTemporaryDatabase();
    onTestFinished(() => dropDatabase(databaseUrl));
    return databaseUrl;
};

const connectToEntry = async (entry) => {
    const [, port] = await entry.waitForOutput(/"port":(\d+),"msg":"server started"/);
    return createClient({ url: `http://${LOOPBACK}:${port}` });
};

test("two servers that start at once on an empty database both serve", async ({ startEntry }) => {
    const settings = { DATABASE_URL: await createEmptyDatabase() };

    const clients = await Promise.all(
        [startEntry(settings), startEntry(settings)].map(connectToEntry),
    );

    for (const client of clients) expect(await readData(client.get("/packages"))).toHaveLength(20);
});

test("a new database has no login", async ({ startEntry }) => {
    const databaseUrl = await createEmptyDatabase();
    await connectToEntry(startEntry({ DATABASE_URL: databaseUrl }));

    const users = await runWithConnection(databaseUrl, (db) => db.query("select from users"));

    expect(users.rowCount).toBe(0);
});

test("invalid settings stop it with one list", async ({ startEntry }) => {
    const entry = startEntry({ PORT: "web", SMTP_URL: "", STRIPE_PUBLISHABLE_KEY: "pk_live_1" });

    const { exitCode, output } = await entry.waitForExit();

    expect(exitCode).toBe(1);
    expect(output.match(/^ {2}\w+/gm)).toEqual([
        "  PORT",
        "  SMTP_URL",
        "  STRIPE_PUBLISHABLE_KEY",
    ]);
});

test("SIGTERM lets a request in progress finish", async ({ server, startEntry }) => {
    const { DATABASE_URL } = server.context.settings;
    const entry = startEntry();
    const client = await connectToEntry(entry);

    const [response, { exitCode }] = await runWithConnection(DATABASE_URL, async (db) => {
        await db.query("begin; lock table packages");
        const responsePromise = client.get("/packages").then();
        const countBlockedQueries = async () =>
            (
                await db.query(
                    "select from pg_locks where relation = 'packages'::regclass and not granted",
                )
            ).rowCount;
        await expect.poll(countBlockedQueries, { timeout: 60_000 }).toBe(1);
        const exitPromise = entry.stop();
        await entry.waitForOutput(/server stopping/);
        await db.query("commit");
        return Promise.all([responsePromise, exitPromise]);
    });

    expect([response.status, exitCode]).toEqual([200, 0]);
});

test("logs carry the request id and no secret", async ({ startEntry }) => {
    const entry = startEntry();
    const client = await connectToEntry(entry);
    const { body, headers } = await client.post("/auth/signup", {
        email: "nova@example.com",
        password: PASSWORD,
    });
    await client.get("/campaigns?q=private-search").auth(body.data.token, { type: "bearer" });

    const { output } = await entry.stop();

    expect(output).toContain(headers["x-request-id"]);
    for (const secret of [PASSWORD, body.data.token, "private-search", "nova@example.com"]) {
        expect(output).not.toContain(secret);
    }
});
