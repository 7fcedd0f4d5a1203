import { describe, expect } from "vitest";
import { LOOPBACK } from "../../dev/fakeServices.js";
import { createApp } from "../app.js";
import { createContext } from "../config/context.js";
import { closeDatabase } from "../config/database.js";
import { startHttpServer } from "../httpServer.js";
import { deleteExpiredRecords } from "../jobs/cleanup.js";
import {
    fetchResetCode,
    NEW_PASSWORD,
    requestSignIn,
    sendConcurrently,
    signUpArtist,
    submitResetCode,
} from "./support/accounts.js";
import { listTablesContaining } from "./support/database.js";
import { PASSWORD } from "./support/factories.js";
import { createServerTest } from "./support/fixtures.js";

// Trusting one proxy lets a test state its client's IP address in X-Forwarded-For.
const test = createServerTest({ environment: { TRUST_PROXY: 1 } });

const sendFromOtherIp = (request) => request.set("X-Forwarded-For", "192.0.2.1");

const sendWrongPasswords = (server, { user }, count) =>
    sendConcurrently(count, () => requestSignIn(server, user.email, "wrong"));

/** Sets the existing counters of one limit, in place of sending hundreds of requests. */
const setCounters = (server, limitName, points) =>
    server.db("rate_limits").where("key", "~", `^${limitName}:[0-9a-f]{64}$`).update({ points });

const countRefusals = (statuses) => statuses.filter((status) => status === 429).length;

describe("wrong passwords", () => {
    test("get ten answers, also when sent at once", async ({ server, artist }) => {
        expect(countRefusals(await sendWrongPasswords(server, artist, 13))).toBe(3);
    });

    test("from one IPv6 network share a counter", async ({ server, artist }) => {
        const statuses = await sendConcurrently(11, (index) =>
            requestSignIn(server, artist.user.email, "wrong").set(
                "X-Forwarded-For",
                `2001:db8::${index + 1}`,
            ),
        );

        expect(countRefusals(statuses)).toBe(1);
    });

    test("lead to a 429 that says when to retry", async ({ server, artist }) => {
        await sendWrongPasswords(server, artist, 10);

        const { status, headers, body } = await requestSignIn(server, artist.user.email);

        const minutes = Math.ceil(headers["retry-after"] / 60);
        expect([status, body.message]).toEqual([
            429,
            `Too many attempts. Try again in ${minutes} minutes.`,
        ]);
    });

    test("stop counting when their window ends", async ({ server, artist }) => {
        await sendWrongPasswords(server, artist, 10);

        await server.db("rate_limits").decrement("expire", 15 * 60_000);

        expect((await requestSignIn(server, artist.user.email)).status).toBe(200);
    });

    test("do not block a colleague at the same IP address", async ({ server, artist, staff }) => {
        await sendWrongPasswords(server, artist, 11);

        expect((await requestSignIn(server, staff.user.email)).status).toBe(200);
    });

    test("do not block the owner at another IP address", async ({ server, artist }) => {
        await sendWrongPasswords(server, artist, 11);

        expect((await sendFromOtherIp(requestSignIn(server, artist.user.email))).status).toBe(200);
    });

    test("are limited for one account across IP addresses", async ({ server, artist }) => {
        await sendWrongPasswords(server, artist, 1);

        await setCounters(server, "wrong-password:email:passwordHash", 100);

        expect((await sendFromOtherIp(requestSignIn(server, artist.user.email))).status).toBe(429);
    });

    test("stop counting after a password reset", async ({ server, artist }) => {
        const { email } = artist.user;
        await sendWrongPasswords(server, artist, 10);

        await submitResetCode(server, email, await fetchResetCode(server, email));

        expect((await requestSignIn(server, email, NEW_PASSWORD)).status).toBe(200);
    });

    test("are limited when changing the password", async ({ artist }) => {
        const statuses = await sendConcurrently(11, () =>
            artist.put("/account/password", { current_password: "wrong", password: NEW_PASSWORD }),
        );

        expect(countRefusals(statuses)).toBe(1);
    });

    test("are counted across servers", async ({ server, artist }) => {
        const context = createContext(server.context);
        const { port, stop } = await startHttpServer(createApp(context), {
            host: LOOPBACK,
            port: 0,
        });
        await sendWrongPasswords({ url: `http://${LOOPBACK}:${port}` }, artist, 10);
        await stop();
        await closeDatabase(context.db);

        expect((await requestSignIn(server, artist.user.email)).status).toBe(429);
    });
});

test("successful sign-ins are not limited", async ({ server, artist }) => {
    const statuses = await sendConcurrently(15, () => requestSignIn(server, artist.user.email));

    expect(statuses).toEqual(Array(15).fill(200));
});

test("one IP address can sign up 500 accounts an hour", async ({ server, guest }) => {
    await signUpArtist(server);
    await setCounters(server, "sign-up:ip", 499);

    const statuses = await sendConcurrently(2, (index) =>
        guest.post("/auth/signup", { email: `artist${index}@example.com`, password: PASSWORD }),
    );

    expect(statuses).toEqual([201, 429]);
});

test("reset requests are limited alike for known and unknown addresses", async ({
    guest,
    artist,
}) => {
    for (const email of [artist.user.email, "nobody@example.com"]) {
        const statuses = await sendConcurrently(6, () => guest.post("/auth/reset", { email }));
        expect(countRefusals(statuses)).toBe(1);
    }
});

test("a stranger's reset requests do not exhaust the owner's", async ({ guest, artist }) => {
    const requestReset = () => guest.post("/auth/reset", { email: artist.user.email });

    await sendConcurrently(25, () => sendFromOtherIp(requestReset()));

    expect((await requestReset()).status).toBe(200);
});

test("code entries are limited", async ({ server }) => {
    const statuses = await sendConcurrently(21, () =>
        submitResetCode(server, "nova@example.com", "00000000"),
    );

    expect(countRefusals(statuses)).toBe(1);
});

test("confirmation mails are limited", async ({ server }) => {
    const artist = await signUpArtist(server);

    const statuses = await sendConcurrently(11, () => artist.post("/account/email/code"));

    expect(countRefusals(statuses)).toBe(1);
});

test("counters hold no email or IP address", async ({ server }) => {
    await requestSignIn(server, "nobody@example.com");

    expect(await listTablesContaining(server, "nobody@example.com")).toEqual([]);
    expect(await listTablesContaining(server, LOOPBACK)).toEqual([]);
});

test("the cleanup job deletes only expired counters", async ({ server, artist }) => {
    await sendWrongPasswords(server, artist, 1);
    const { key } = await server.db("rate_limits").first();
    await server.db("rate_limits").whereNot({ key }).update({ expire: 0 });

    await deleteExpiredRecords(server.context);

    expect(await server.db("rate_limits").pluck("key")).toEqual([key]);
});
