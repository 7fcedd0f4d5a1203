import { describe, expect } from "vitest";
import { hashPassword } from "../services/passwords.js";
import {
    isSignedIn,
    NEW_PASSWORD,
    requestSignIn,
    sendConcurrently,
    signUpArtist,
} from "./support/accounts.js";
import { listTablesContaining, sendDuringTransaction } from "./support/database.js";
import { createArtist, createClient, PASSWORD, readData } from "./support/factories.js";
import { test } from "./support/fixtures.js";

const ACCOUNT = { email: "nova@example.com", password: PASSWORD };

describe("signing up", () => {
    test("returns a working session", async ({ server }) => {
        expect(await isSignedIn(await signUpArtist(server))).toBe(true);
    });

    test("never grants staff", async ({ guest }) => {
        const { user } = await readData(
            guest.post("/auth/signup", { ...ACCOUNT, role: "staff", is_admin: true }),
        );

        expect(user).toMatchObject({ role: "artist", is_admin: false });
    });

    test("defaults the display name to the address's local part", async ({ server }) => {
        expect((await signUpArtist(server)).user.display_name).toBe("nova");
    });

    test("stores neither the password nor the token in clear", async ({ server }) => {
        const { token } = await signUpArtist(server);

        expect(await listTablesContaining(server, PASSWORD)).toEqual([]);
        expect(await listTablesContaining(server, token)).toEqual([]);
    });

    test("creates one account for concurrent requests in different letter case", async ({
        guest,
    }) => {
        const emails = ["nova@example.com", " NOVA@example.com "];

        const statuses = await sendConcurrently(2, (index) =>
            guest.post("/auth/signup", { ...ACCOUNT, email: emails[index] }),
        );

        expect(statuses).toEqual([201, 409]);
    });

    test("answers 422 with the invalid field", async ({ guest }) => {
        for (const fields of [{ email: "nova" }, { password: "short" }, { display_name: "a\0" }]) {
            const { status, body } = await guest.post("/auth/signup", { ...ACCOUNT, ...fields });
            expect([status, Object.keys(body.errors)]).toEqual([422, Object.keys(fields)]);
        }
    });
});

describe("signing in", () => {
    test("matches the address regardless of case and outer spaces", async ({ server, artist }) => {
        const session = await readData(
            requestSignIn(server, ` ${artist.user.email.toUpperCase()} `),
        );

        expect(session.user.id).toBe(artist.user.id);
    });

    test("matches an accented password in either Unicode form", async ({ server }) => {
        const password = "café au lait";
        const { user } = await createArtist(server, {
            password_hash: await hashPassword(password.normalize("NFC")),
        });

        const response = await requestSignIn(server, user.email, password.normalize("NFD"));

        expect(response.status).toBe(200);
    });

    test("answers a wrong password and an unknown address alike", async ({ server, artist }) => {
        const wrongPassword = await requestSignIn(server, artist.user.email, "wrong");
        const unknownAddress = await requestSignIn(server, "nobody@example.com");

        expect([wrongPassword.status, unknownAddress.status]).toEqual([401, 401]);
        expect(wrongPassword.body).toEqual(unknownAddress.body);
    });

    test("fails if the password is replaced while it is being checked", async ({
        server,
        artist,
    }) => {
        const passwordHash = await hashPassword(NEW_PASSWORD);
        const request = requestSignIn(server, artist.user.email);

        const { status } = await sendDuringTransaction(server, request, (trx) =>
            trx("users").update({ password_hash: passwordHash }),
        );

        expect(status).toBe(401);
    });
});

describe("a session", () => {
    test("ends at sign-out", async ({ artist }) => {
        await artist.post("/auth/signout");

        expect((await artist.get("/account")).status).toBe(401);
    });

    test("survives a sign-out on another device", async ({ server, artist }) => {
        const { token } = await readData(requestSignIn(server, artist.user.email));

        await artist.post("/auth/signout");

        expect(await isSignedIn(createClient(server, token))).toBe(true);
    });

    test("ends when it expires", async ({ server, artist }) => {
        await server.db("sessions").update({ expires_at: new Date(0) });

        expect(await isSignedIn(artist)).toBe(false);
    });
});
