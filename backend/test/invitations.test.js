import { describe, expect } from "vitest";
import {
    buildWrongCode,
    isSignedIn,
    readMailedCode,
    requestSignIn,
    submitInvitationCode,
} from "./support/accounts.js";
import {
    createArtist,
    createCampaign,
    createCampaignInStatus,
    fetchCampaign,
    readData,
    startPayment,
} from "./support/factories.js";
import { test } from "./support/fixtures.js";

const EMAIL = "ines@example.com";

/** Invites EMAIL. Returns the invitation with its mailed `code`. */
const createInvitation = async (server, admin, fields) => {
    const invitation = await readData(
        admin.post("/admin/invitations", { email: EMAIL, ...fields }),
    );
    return { ...invitation, code: await readMailedCode(server, EMAIL) };
};

const listInvitations = (admin) => readData(admin.get("/admin/invitations"));

describe("an invitation", () => {
    test("creates a staff account with a confirmed address", async ({ server, admin }) => {
        const { code } = await createInvitation(server, admin);

        const { user } = await readData(submitInvitationCode(server, EMAIL, code));

        expect(user).toMatchObject({
            role: "staff",
            is_admin: false,
            display_name: "Ines Duarte",
            email_confirmed_at: expect.any(String),
        });
    });

    test("can grant the admin flag", async ({ server, admin }) => {
        const { code } = await createInvitation(server, admin, { is_admin: true });

        const { user } = await readData(submitInvitationCode(server, EMAIL, code));

        expect(user.is_admin).toBe(true);
    });

    test("requires its code", async ({ server, admin }) => {
        const { code } = await createInvitation(server, admin);

        expect((await submitInvitationCode(server, EMAIL, buildWrongCode(code))).status).toBe(422);
    });

    test("is listed until it is accepted", async ({ server, admin }) => {
        const { code } = await createInvitation(server, admin);
        expect(await listInvitations(admin)).toMatchObject([{ email: EMAIL, is_expired: false }]);

        await submitInvitationCode(server, EMAIL, code);

        expect(await listInvitations(admin)).toEqual([]);
    });

    test("is listed as expired when its code is", async ({ server, admin }) => {
        await createInvitation(server, admin);

        await server.db("mailed_codes").update({ expires_at: new Date(0) });

        expect(await listInvitations(admin)).toMatchObject([{ is_expired: true }]);
    });

    test("gets a new code when it is resent", async ({ server, admin }) => {
        const { id, code } = await createInvitation(server, admin);

        await admin.post(`/admin/invitations/${id}/resend`);
        const newCode = await readMailedCode(server, EMAIL);

        expect((await submitInvitationCode(server, EMAIL, code)).status).toBe(422);
        expect((await submitInvitationCode(server, EMAIL, newCode)).status).toBe(200);
    });

    test("cannot be accepted once it is revoked", async ({ server, admin }) => {
        const { id, code } = await createInvitation(server, admin);

        await admin.delete(`/admin/invitations/${id}`);

        expect((await submitInvitationCode(server, EMAIL, code)).status).toBe(422);
    });

    test("is revoked when its sender stops being an admin", async ({ server, admin, staff }) => {
        const { code } = await createInvitation(server, admin);
        await admin.put(`/admin/team/${staff.user.id}`, { is_admin: true });

        await staff.post(`/admin/team/${admin.user.id}/deactivate`);

        expect((await submitInvitationCode(server, EMAIL, code)).status).toBe(422);
    });

    test("is refused for a team member", async ({ admin, staff }) => {
        const response = await admin.post("/admin/invitations", { email: staff.user.email });

        expect(response.status).toBe(409);
    });
});

describe("an artist account at the invited address", () => {
    test("gains no access from the invitation alone", async ({ server, admin }) => {
        const artist = await createArtist(server, { email: EMAIL });

        await createInvitation(server, admin, { is_admin: true });

        expect((await artist.get("/admin/team")).status).toBe(403);
    });

    test("loses its sessions and password on acceptance", async ({ server, admin }) => {
        const artist = await createArtist(server, { email: EMAIL, email_confirmed_at: null });
        const { code } = await createInvitation(server, admin);

        await readData(submitInvitationCode(server, EMAIL, code));

        expect(await isSignedIn(artist)).toBe(false);
        expect((await requestSignIn(server, EMAIL)).status).toBe(401);
    });

    test("has its unpaid campaigns cancelled on acceptance", async ({ server, admin }) => {
        const artist = await createArtist(server, { email: EMAIL });
        const campaign = await createCampaign(artist);
        await startPayment(artist, campaign);
        const { code } = await createInvitation(server, admin);

        await readData(submitInvitationCode(server, EMAIL, code));

        expect((await fetchCampaign(admin, campaign)).status).toBe("cancelled");
    });

    test("cannot be invited once it has paid", async ({ server, admin, artist }) => {
        await createCampaignInStatus({ server, artist }, "paid");

        const response = await admin.post("/admin/invitations", { email: artist.user.email });

        expect(response.status).toBe(409);
    });

    test("cannot accept if it paid after the invitation", async ({ server, admin }) => {
        const artist = await createArtist(server, { email: EMAIL });
        const { code } = await createInvitation(server, admin);

        await createCampaignInStatus({ server, artist }, "paid");

        expect((await submitInvitationCode(server, EMAIL, code)).status).toBe(409);
    });
});
