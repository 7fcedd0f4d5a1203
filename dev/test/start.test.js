import { randomInt } from "node:crypto";
import { STATUS_IDS } from "@cuebrief/domain/statuses";
import getPort from "get-port";
import { expect } from "vitest";
import { test } from "../../backend/test/support/fixtures.js";
import { startProcess } from "../../backend/test/support/processes.js";
import { createTemporaryDatabase, dropDatabase } from "../databases.js";
import { LOOPBACK } from "../fakeServices.js";
import { createHttpClient } from "../httpClient.js";
import { LOGINS } from "../logins.js";

/** Returns the first of four consecutive free ports, below the range that port 0 draws from. */
const findFreePorts = async () => {
    const firstPort = randomInt(10_000, 30_000);
    for (const port of [0, 1, 2, 3].map((offset) => firstPort + offset)) {
        if ((await getPort({ host: LOOPBACK, port })) !== port) return findFreePorts();
    }
    return firstPort;
};

const startDevEntry = (databaseUrl, port) =>
    startProcess(["dev/start.js", "--api-only"], {
        DATABASE_URL: databaseUrl,
        PORT: port,
        DEV_HOST: "",
    });

/** Starts development on `databaseUrl`, and returns the statuses of the campaigns that staff see. */
const listSeededStatuses = async (databaseUrl) => {
    const port = await findFreePorts();
    const entry = startDevEntry(databaseUrl, port);
    try {
        await entry.waitForOutput(/Cuebrief is running/);
        const serverUrl = `http://${LOOPBACK}:${port}`;
        const { token } = await createHttpClient(serverUrl).post("/auth/signin", LOGINS.at(-1));
        const campaigns = await createHttpClient(serverUrl, token).get("/campaigns?limit=100");
        return campaigns.map(({ status }) => status);
    } finally {
        await entry.stop();
    }
};

test("the seed covers every status and is not repeated on restart", async ({ onTestFinished }) => {
    const databaseUrl = await createTemporaryDatabase();
    onTestFinished(() => dropDatabase(databaseUrl));

    const statuses = await listSeededStatuses(databaseUrl);

    expect(new Set(statuses)).toEqual(new Set(STATUS_IDS));
    expect(await listSeededStatuses(databaseUrl)).toEqual(statuses);
});

test("a database with a real account is refused and left unchanged", async ({ server, artist }) => {
    const { exitCode } = await startDevEntry(server.context.settings.DATABASE_URL).waitForExit();

    expect(exitCode).toBe(1);
    expect(await server.db("users").pluck("id")).toEqual([artist.user.id]);
});

test("an unreachable PostgreSQL is explained in two lines", async () => {
    const databaseUrl = `postgres://nobody@${LOOPBACK}:${await findFreePorts()}/missing`;

    const { output } = await startDevEntry(databaseUrl).waitForExit();

    expect(output).toMatch(
        /^Cannot connect to PostgreSQL.*\nSet DATABASE_URL=.*create databases.*\n$/,
    );
});
