import { expect } from "vitest";
import { deleteExpiredRecords } from "../jobs/cleanup.js";
import {
    completeDeletion,
    fetchResetCode,
    isSignedIn,
    requestDeletion,
    requestSignIn,
    signUpArtist,
} from "./support/accounts.js";
import { uploadArtwork } from "./support/artwork.js";
import { listTablesContaining } from "./support/database.js";
import {
    createArtist,
    createCampaign,
    createCampaignInStatus,
    PASSWORD,
    readData,
    requestTransition,
} from "./support/factories.js";
import { test } from "./support/fixtures.js";
import { fetchMessages, sendMessage } from "./support/messages.js";
import { assignCampaign, decideRequest, requestChange } from "./support/queue.js";
import { createPublishedReport } from "./support/reports.js";

const MARKER = "personalmarker";
const MARKED_LINK = `https://youtu.be/${MARKER}`;

const deleteAccount = async (staff, client) => {
    await requestDeletion(client);
    await readData(completeDeletion(staff, client));
};

/** Creates an artist with MARKER in every field that they or the team can write about them. */
const createMarkedArtist = async (server, staff) => {
    const artist = await createArtist(server, {
        email: `old-${MARKER}@example.com`,
        display_name: MARKER,
    });
    await readData(artist.put("/billing", { billing_name: MARKER, country: "PT", tax_id: MARKER }));
    const brief = {
        title: MARKER,
        content_url: MARKED_LINK,
        audience_notes: MARKER,
        artist_name: MARKER,
        release_name: MARKER,
        ad_text: MARKER,
        clip_urls: [MARKED_LINK],
    };
    await createCampaign(artist, brief);
    const campaign = await createCampaignInStatus({ server, artist, staff }, "active", brief);

    for (const sender of [artist, staff]) await sendMessage(sender, campaign, MARKER);
    for (const resource of ["notes", "internal-notes"]) {
        await readData(staff.post(`/staff/campaigns/${campaign.id}/${resource}`, { text: MARKER }));
    }
    const request = await readData(
        requestChange(artist, campaign, { text: MARKER, content_url: `${MARKED_LINK}2` }),
    );
    await readData(decideRequest(staff, request, { note: MARKER }));
    await createPublishedReport(staff, campaign, {
        title: MARKER,
        notes: MARKER,
        metrics: [{ label: MARKER, value: 1 }],
        spend_cents: campaign.ad_budget_cents,
    });
    await server
        .db("ad_campaign_matches")
        .insert({ platform: "meta", key: MARKER, campaign_id: campaign.id });
    await readData(requestTransition(staff, campaign, "completed", MARKER));
    await readData(
        artist.put("/account/email", {
            email: `${MARKER}@example.com`,
            current_password: PASSWORD,
        }),
    );
    return artist;
};

test("deletion leaves personal text in no table or job but receipts", async ({ server, staff }) => {
    const artist = await createMarkedArtist(server, staff);
    expect(await listTablesContaining(server, MARKER)).toEqual([
        "_private_jobs",
        "ad_campaign_matches",
        "billing_profiles",
        "campaign_requests",
        "campaigns",
        "internal_notes",
        "messages",
        "receipts",
        "reports",
        "timeline_events",
        "users",
    ]);

    await deleteAccount(staff, artist);

    expect(await listTablesContaining(server, MARKER)).toEqual(["receipts"]);
});

test("deletion leaves no queued job that fails", async ({ server, staff }) => {
    await deleteAccount(staff, await createMarkedArtist(server, staff));

    await server.runAllJobs();

    const listTaskNames = () => server.db("graphile_worker.jobs").pluck("task_identifier");
    await expect.poll(listTaskNames, { timeout: 60_000 }).toEqual([]);
});

test("deletion removes mailed codes", async ({ server, artist, staff }) => {
    await fetchResetCode(server, artist.user.email);

    await deleteAccount(staff, artist);

    expect(await listTablesContaining(server, artist.user.email)).toEqual([]);
});

test("deletion removes artwork", async ({ server, artist, staff }) => {
    await uploadArtwork(artist, await createCampaign(artist));

    await deleteAccount(staff, artist);

    expect(await server.db("artwork").pluck("id")).toEqual([]);
});

test("deletion keeps other accounts' data", async ({ server, artist, staff }) => {
    await createMarkedArtist(server, staff);
    const tableNames = await listTablesContaining(server, MARKER);

    await deleteAccount(staff, artist);

    expect(await listTablesContaining(server, MARKER)).toEqual(tableNames);
});

test("deletion keeps the payment and its receipt", async ({ server, staff }) => {
    await deleteAccount(staff, await createMarkedArtist(server, staff));

    const [payment] = await readData(staff.get("/payments"));

    expect(payment).toMatchObject({ status: "succeeded", amount_cents: 23_000 });
    expect((await staff.get(`/payments/${payment.id}/receipt`)).status).toBe(200);
});

test("deletion ends sessions and sign-in", async ({ server, artist, staff }) => {
    await deleteAccount(staff, artist);

    expect(await isSignedIn(artist)).toBe(false);
    expect((await requestSignIn(server, artist.user.email)).status).toBe(401);
});

test("a deleted address can sign up again, as a new account", async ({ server, artist, staff }) => {
    await deleteAccount(staff, artist);

    const { user } = await signUpArtist(server, artist.user.email);

    expect(user.id).not.toBe(artist.user.id);
});

test("a deleted colleague's replies stay, without their name", async ({ artist, staff, admin }) => {
    const campaign = await createCampaign(artist);
    await sendMessage(staff, campaign, "On Friday.");

    await deleteAccount(admin, staff);

    expect(await fetchMessages(artist, campaign)).toMatchObject([
        { body: "On Friday.", sender_name: "Deleted account" },
    ]);
});

test("a deleted colleague's campaigns are unassigned", async ({ server, artist, staff, admin }) => {
    await readData(assignCampaign(staff, await createCampaign(artist), staff.user.id));

    await deleteAccount(admin, staff);

    expect(await server.db("campaigns").pluck("assignee_id")).toEqual([null]);
});

test("the cleanup job erases a write that followed the deletion", async ({
    server,
    artist,
    staff,
}) => {
    const campaign = await createCampaign(artist);
    await deleteAccount(staff, artist);
    await server.db("campaigns").where({ id: campaign.id }).update({ audience_notes: MARKER });

    await deleteExpiredRecords(server.context);

    expect(await listTablesContaining(server, MARKER)).toEqual([]);
});
