import { describe, expect } from "vitest";
import { deleteExpiredRecords } from "../jobs/cleanup.js";
import {
    buildWrongCode,
    fetchResetCode,
    isSignedIn,
    NEW_PASSWORD,
    requestSignIn,
    sendConcurrently,
    submitResetCode,
} from "./support/accounts.js";
import { listTablesContaining } from "./support/database.js";
import {
    collectMail,
    createArtist,
    createClient,
    PASSWORD,
    readData,
} from "./support/factories.js";
import { test as baseTest } from "./support/fixtures.js";

const test = baseTest.extend({
    email: ({ artist }, provide) => provide(artist.user.email),
    code: async ({ server, email }, provide) => provide(await fetchResetCode(server, email)),
});

describe("requesting a reset", () => {
    test("answers known and unknown addresses alike", async ({ guest, email }) => {
        const known = await guest.post("/auth/reset", { email });
        const unknown = await guest.post("/auth/reset", { email: "nobody@example.com" });

        expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
    });

    test("sends no mail to an unknown address", async ({ server, guest }) => {
        await guest.post("/auth/reset", { email: "nobody@example.com" });

        expect(await collectMail(server, "nobody@example.com")).toEqual([]);
    });

    test("mails the code as the only 8-digit number in the text", async ({ server, email }) => {
        await server.db("business_details").update({ address: "Company number 09876543" });

        const code = await fetchResetCode(server, email);

        expect(server.inbox.messages[0].text.match(/\d{8}/g)).toEqual([code]);
    });

    test("stores the code in clear in no table", async ({ server, code }) => {
        expect(await listTablesContaining(server, code)).toEqual([]);
    });
});

describe("a reset", () => {
    test("replaces the password", async ({ server, email, code }) => {
        await submitResetCode(server, email, code);

        expect((await requestSignIn(server, email, NEW_PASSWORD)).status).toBe(200);
        expect((await requestSignIn(server, email, PASSWORD)).status).toBe(401);
    });

    test("replaces every session with a new one", async ({ server, artist, email, code }) => {
        const { token } = await readData(submitResetCode(server, email, code));

        expect(await isSignedIn(artist)).toBe(false);
        expect(await isSignedIn(createClient(server, token))).toBe(true);
    });

    test("confirms the address", async ({ server, email, code }) => {
        await server.db("users").update({ email_confirmed_at: null });

        const { user } = await readData(submitResetCode(server, email, code));

        expect(user.email_confirmed_at).not.toBeNull();
    });
});

describe("a reset code", () => {
    test("is accepted with spaces", async ({ server, email, code }) => {
        const response = await submitResetCode(
            server,
            email,
            ` ${code.slice(0, 4)} ${code.slice(4)}\n`,
        );

        expect(response.status).toBe(200);
    });

    test("works once, also for concurrent requests", async ({ server, email, code }) => {
        const statuses = await sendConcurrently(3, () => submitResetCode(server, email, code));

        expect(statuses).toEqual([200, 422, 422]);
    });

    test("survives four wrong guesses", async ({ server, email, code }) => {
        await sendConcurrently(4, () => submitResetCode(server, email, buildWrongCode(code)));

        expect((await submitResetCode(server, email, code)).status).toBe(200);
    });

    test("is invalid after five concurrent wrong guesses", async ({ server, email, code }) => {
        await sendConcurrently(5, () => submitResetCode(server, email, buildWrongCode(code)));

        expect((await submitResetCode(server, email, code)).status).toBe(422);
    });

    test("expires", async ({ server, email, code }) => {
        await server.db.raw("update mailed_codes set expires_at = expires_at - interval '30 min'");

        expect((await submitResetCode(server, email, code)).status).toBe(422);
    });

    test("is replaced by a newer code", async ({ server, email, code }) => {
        await fetchResetCode(server, email);

        expect((await submitResetCode(server, email, code)).status).toBe(422);
    });

    test("does not reset another account", async ({ server, code }) => {
        const { user } = await createArtist(server);
        await fetchResetCode(server, user.email);

        expect((await submitResetCode(server, user.email, code)).status).toBe(422);
    });

    test("is revoked by a password change", async ({ server, artist, email, code }) => {
        await artist.put("/account/password", {
            current_password: PASSWORD,
            password: NEW_PASSWORD,
        });

        expect((await submitResetCode(server, email, code)).status).toBe(422);
    });

    test("is revoked by an address change, even one that is undone", async ({
        server,
        artist,
        email,
        code,
    }) => {
        for (const nextEmail of ["moved@example.com", email]) {
            await readData(
                artist.put("/account/email", { email: nextEmail, current_password: PASSWORD }),
            );
        }

        expect((await submitResetCode(server, email, code)).status).toBe(422);
    });

    test("is deleted by the cleanup job only once it expires", async ({ server, email, staff }) => {
        await fetchResetCode(server, staff.user.email);
        await server.db("mailed_codes").update({ expires_at: new Date(0) });
        await fetchResetCode(server, email);

        await deleteExpiredRecords(server.context);

        expect(await server.db("mailed_codes").pluck("email")).toEqual([email]);
    });
});
