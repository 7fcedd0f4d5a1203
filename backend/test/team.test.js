import { describe, expect } from "vitest";
import { lockCampaign, updateAssignee } from "../models/campaigns.js";
import { listActiveAdmins } from "../models/users.js";
import { setAdminFlag } from "../services/team.js";
import { fetchResetCode, isSignedIn, requestSignIn, submitResetCode } from "./support/accounts.js";
import { sendDuringTransaction } from "./support/database.js";
import { createCampaign, createStaff } from "./support/factories.js";
import { test } from "./support/fixtures.js";

const requestDeactivation = (admin, { user }) => admin.post(`/admin/team/${user.id}/deactivate`);

const requestAdminFlag = (admin, { user }, isAdmin) =>
    admin.put(`/admin/team/${user.id}`, { is_admin: isAdmin });

test("the team list pages through staff by name", async ({ admin, staff }) => {
    await requestDeactivation(admin, staff);

    const { body: firstPage } = await admin.get("/admin/team?limit=1");
    const { body: lastPage } = await admin.get(`/admin/team?cursor=${firstPage.next_cursor}`);

    expect([...firstPage.data, ...lastPage.data]).toMatchObject([
        { id: admin.user.id, deactivated_at: null },
        { id: staff.user.id, deactivated_at: expect.any(String) },
    ]);
});

test("an artist is not a team member", async ({ admin, artist }) => {
    expect((await requestAdminFlag(admin, artist, true)).status).toBe(404);
});

test("the admin flag takes effect at once", async ({ admin, staff }) => {
    await requestAdminFlag(admin, staff, true);
    expect((await staff.get("/admin/team")).status).toBe(200);

    await requestAdminFlag(admin, staff, false);
    expect((await staff.get("/admin/team")).status).toBe(403);
});

describe("deactivation", () => {
    test("ends the member's sessions at once", async ({ admin, staff }) => {
        await requestDeactivation(admin, staff);

        expect(await isSignedIn(staff)).toBe(false);
    });

    test("prevents signing in", async ({ server, admin, staff }) => {
        await requestDeactivation(admin, staff);

        expect((await requestSignIn(server, staff.user.email)).status).toBe(401);
    });

    test("prevents a password reset", async ({ server, admin, staff }) => {
        const code = await fetchResetCode(server, staff.user.email);

        await requestDeactivation(admin, staff);

        expect((await submitResetCode(server, staff.user.email, code)).status).toBe(422);
    });

    test("unassigns the member's campaigns", async ({ server, admin, staff, artist }) => {
        await createCampaign(artist);
        await server.db("campaigns").update({ assignee_id: staff.user.id });

        await requestDeactivation(admin, staff);

        expect(await server.db("campaigns").pluck("assignee_id")).toEqual([null]);
    });

    test("does not deadlock with a transaction that locks several campaigns", async ({
        server,
        admin,
        staff,
        artist,
    }) => {
        const campaigns = [await createCampaign(artist), await createCampaign(artist)];
        const [firstId, secondId] = campaigns.map(({ id }) => id).sort();
        // Stores the rows in descending id order, which is the order of a plain update.
        for (const id of [secondId, firstId]) await updateAssignee(server.db, id, staff.user.id);

        const { status } = await sendDuringTransaction(
            server,
            requestDeactivation(admin, staff),
            (trx) => lockCampaign(trx, firstId),
            (trx) => lockCampaign(trx, secondId),
        );

        expect(status).toBe(200);
    });

    test("is undone by reactivation, except for the old sessions", async ({
        server,
        admin,
        staff,
    }) => {
        await requestDeactivation(admin, staff);

        await admin.post(`/admin/team/${staff.user.id}/reactivate`);

        expect((await requestSignIn(server, staff.user.email)).status).toBe(200);
        expect(await isSignedIn(staff)).toBe(false);
    });
});

describe("the last admin", () => {
    test("cannot be deactivated", async ({ admin }) => {
        expect((await requestDeactivation(admin, admin)).status).toBe(409);
    });

    test("keeps the flag when the other admin is deactivated", async ({ server, admin }) => {
        await createStaff(server, { is_admin: true, deactivated_at: new Date() });

        expect((await requestAdminFlag(admin, admin, false)).status).toBe(409);
    });

    test("stays when two admins remove each other at once", async ({ server, admin }) => {
        const otherAdmin = await createStaff(server, { is_admin: true });
        const request = requestDeactivation(admin, otherAdmin);

        const { status } = await sendDuringTransaction(server, request, (trx) =>
            setAdminFlag({ db: trx }, admin.user.id, false),
        );

        expect(status).toBe(409);
        expect(await listActiveAdmins(server.db)).toHaveLength(1);
    });
});
