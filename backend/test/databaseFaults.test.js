import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import pg from "pg";
import supertest from "supertest";
import { expect } from "vitest";
import { LOOPBACK } from "../../dev/fakeServices.js";
import { createApp } from "../app.js";
import { closeDatabase, createDatabase } from "../config/database.js";
import { test as baseTest } from "./support/fixtures.js";

const QUERY_TIMEOUT_MS = 2_000;

/** Starts a TCP proxy to the database. `freeze` stops forwarding on the open connections. */
const startProxy = async (databaseUrl) => {
    const { host, port } = new pg.Client(databaseUrl);
    const sockets = [];
    const listener = createServer((socket) => {
        sockets.push(socket);
        pipeline(socket, connect(port, host), socket, () => {});
    });
    await once(listener.listen(0, LOOPBACK), "listening");
    const url = Object.assign(new URL(databaseUrl), {
        host: `${LOOPBACK}:${listener.address().port}`,
    });

    const freeze = () => {
        for (const socket of sockets) socket.unpipe();
    };
    const stop = () => {
        listener.close();
        for (const socket of sockets) socket.destroy();
    };
    return { url: url.href, freeze, stop };
};

const test = baseTest.extend({
    proxy: async ({ server }, provide) => {
        const proxy = await startProxy(server.context.settings.DATABASE_URL);
        await provide(proxy);
        proxy.stop();
    },
    /** Sends a request to an app that reaches its database through `proxy`. */
    sendRequest: async ({ server: { context }, proxy }, provide) => {
        const settings = { ...context.settings, DATABASE_URL: proxy.url };
        const db = createDatabase(settings, context.logger, { timeoutMs: QUERY_TIMEOUT_MS });
        const app = createApp({ ...context, db });
        await provide(() => supertest(app).get("/api/business"));
        await closeDatabase(db);
    },
});

test("an unreachable database answers 503 with Retry-After", async ({ proxy, sendRequest }) => {
    proxy.stop();

    const { status, headers } = await sendRequest();

    expect([status, headers["retry-after"]]).toEqual([503, "5"]);
});

test("a connection that stops answering fails one request and is replaced", async ({
    proxy,
    sendRequest,
}) => {
    await sendRequest().expect(200);

    proxy.freeze();

    await sendRequest().expect(503);
    await sendRequest().expect(200);
});

test.for(["statement_timeout", "idle_in_transaction_session_timeout"])(
    "the server's connections set %s",
    async (name, { server }) => {
        expect(await server.db("pg_settings").where({ name }).pluck("setting")).toEqual(["30000"]);
    },
);
