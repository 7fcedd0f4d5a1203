import { describe, expect } from "vitest";
import {
    isSignedIn,
    NEW_PASSWORD,
    readMailedCode,
    requestSignIn,
    signUpArtist,
    submitResetCode,
} from "./support/accounts.js";
import {
    collectMail,
    createCampaignInStatus,
    createClient,
    PASSWORD,
    readData,
} from "./support/factories.js";
import { test } from "./support/fixtures.js";

const NEW_EMAIL = "moved@example.com";

const requestPasswordChange = (client, fields) =>
    client.put("/account/password", {
        current_password: PASSWORD,
        password: NEW_PASSWORD,
        ...fields,
    });

const requestEmailChange = (client, fields) =>
    client.put("/account/email", { current_password: PASSWORD, email: NEW_EMAIL, ...fields });

const submitConfirmationCode = (client, code) => client.post("/account/email/confirm", { code });

test("editing the profile changes only the display name", async ({ artist }) => {
    const originalUser = await readData(artist.get("/account"));

    const user = await readData(
        artist.put("/account", { display_name: " Nova Q ", role: "staff", email: NEW_EMAIL }),
    );

    expect(user).toEqual({ ...originalUser, display_name: "Nova Q" });
});

test("a wrong current password answers 422", async ({ artist }) => {
    for (const sendRequest of [requestPasswordChange, requestEmailChange]) {
        const { status, body } = await sendRequest(artist, { current_password: "wrong" });
        expect([status, Object.keys(body.errors)]).toEqual([422, ["current_password"]]);
    }
});

describe("changing the password", () => {
    test("replaces it", async ({ server, artist }) => {
        await requestPasswordChange(artist);

        expect((await requestSignIn(server, artist.user.email, NEW_PASSWORD)).status).toBe(200);
        expect((await requestSignIn(server, artist.user.email, PASSWORD)).status).toBe(401);
    });

    test("replaces every session with a new one", async ({ server, artist }) => {
        const { token } = await readData(requestPasswordChange(artist));

        expect(await isSignedIn(artist)).toBe(false);
        expect(await isSignedIn(createClient(server, token))).toBe(true);
    });
});

describe("confirming the address", () => {
    test("takes the code that sign-up mailed", async ({ server }) => {
        const artist = await signUpArtist(server);
        const code = await readMailedCode(server, artist.user.email);

        const user = await readData(submitConfirmationCode(artist, code));

        expect(user.email_confirmed_at).not.toBeNull();
    });

    test("is not required for paying", async ({ server }) => {
        const artist = await signUpArtist(server);

        expect((await createCampaignInStatus({ server, artist }, "paid")).status).toBe("paid");
    });

    test("takes a resent code in place of the first", async ({ server }) => {
        const artist = await signUpArtist(server);
        const firstCode = await readMailedCode(server, artist.user.email);

        await artist.post("/account/email/code");
        const secondCode = await readMailedCode(server, artist.user.email);

        expect((await submitConfirmationCode(artist, firstCode)).status).toBe(422);
        expect((await submitConfirmationCode(artist, secondCode)).status).toBe(200);
    });

    test("refuses to resend once the address is confirmed", async ({ artist }) => {
        expect((await artist.post("/account/email/code")).status).toBe(409);
    });

    test("refuses a code that was sent to the previous address", async ({ server }) => {
        const artist = await signUpArtist(server);
        const code = await readMailedCode(server, artist.user.email);

        await requestEmailChange(artist);

        expect((await submitConfirmationCode(artist, code)).status).toBe(422);
    });

    test("uses a code that cannot reset the password", async ({ server }) => {
        const { user } = await signUpArtist(server);
        const code = await readMailedCode(server, user.email);

        expect((await submitResetCode(server, user.email, code)).status).toBe(422);
    });
});

describe("changing the address", () => {
    test("leaves the new address unconfirmed", async ({ artist }) => {
        const user = await readData(requestEmailChange(artist));

        expect(user).toMatchObject({ email: NEW_EMAIL, email_confirmed_at: null });
    });

    test("mails a code to the new address", async ({ server, artist }) => {
        await requestEmailChange(artist);
        const code = await readMailedCode(server, NEW_EMAIL);

        expect((await submitConfirmationCode(artist, code)).status).toBe(200);
    });

    test("alerts a confirmed previous address", async ({ server, artist }) => {
        await requestEmailChange(artist);

        expect(await collectMail(server, artist.user.email)).toMatchObject([
            { text: expect.stringContaining(NEW_EMAIL) },
        ]);
    });

    test("sends nothing more to an unconfirmed previous address", async ({ server }) => {
        const artist = await signUpArtist(server, "mistyped@example.com");

        await requestEmailChange(artist);

        expect(await collectMail(server, "mistyped@example.com")).toEqual([]);
    });

    test("answers 409 for another account's address", async ({ artist, staff }) => {
        const { status, body } = await requestEmailChange(artist, { email: staff.user.email });

        expect([status, Object.keys(body.errors)]).toEqual([409, ["email"]]);
    });

    test("answers 422 for the current address", async ({ artist }) => {
        expect((await requestEmailChange(artist, { email: artist.user.email })).status).toBe(422);
    });
});
