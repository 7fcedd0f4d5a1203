import { describe, expect } from "vitest";
import {
    createArtist,
    createCampaign,
    createCampaignInStatus,
    createStaff,
    fetchCampaign,
    readData,
} from "./support/factories.js";
import { test } from "./support/fixtures.js";
import { assignCampaign, backdateStatus, listQueueTitles } from "./support/queue.js";
import { fetchTimeline } from "./support/timeline.js";

const QUEUE_STATUSES = [
    "paid",
    "in_review",
    "active",
    "awaiting_payment",
    "completed",
    "rejected",
    "cancelled",
];

/** Creates one campaign in each status, titled with that status. */
const createEveryStatus = async ({ server, artist, staff }) => {
    await createCampaign(artist, { title: "awaiting_payment" });
    const { id } = await createCampaign(artist, { title: "cancelled" });
    await artist.post(`/campaigns/${id}/cancel`);
    for (const status of ["rejected", "completed", "active", "in_review", "paid"]) {
        await createCampaignInStatus({ server, artist, staff }, status, { title: status });
    }
};

const fetchStaffCampaign = (staff, { id }) => readData(staff.get(`/staff/campaigns/${id}`));

describe("queue order", () => {
    test("lists paid campaigns first and finished ones last", async ({ server, artist, staff }) => {
        await createEveryStatus({ server, artist, staff });

        expect(await listQueueTitles(staff)).toEqual(QUEUE_STATUSES);
    });

    test("filters by each status", async ({ server, artist, staff }) => {
        await createEveryStatus({ server, artist, staff });

        for (const status of QUEUE_STATUSES) {
            expect(await listQueueTitles(staff, { status })).toEqual([status]);
        }
    });

    test("pages across statuses without a gap or a repeat", async ({ server, artist, staff }) => {
        await createEveryStatus({ server, artist, staff });

        const { body } = await staff.get("/staff/queue?limit=4");
        const secondPage = await listQueueTitles(staff, { cursor: body.next_cursor });

        expect(secondPage).toEqual(QUEUE_STATUSES.slice(4));
    });

    test.for([
        ["paid", ["Older", "Newer"]],
        ["completed", ["Newer", "Older"]],
    ])("orders %s campaigns as %j", async ([status, expectedTitles], { server, artist, staff }) => {
        const actors = { server, artist, staff };
        await createCampaignInStatus(actors, status, { title: "Newer" });
        const older = await createCampaignInStatus(actors, status, { title: "Older" });
        await backdateStatus(server, older, 5);

        expect(await listQueueTitles(staff)).toEqual(expectedTitles);
    });

    test.for(["view", "status", "cursor"])("refuses an invalid %s", async (name, { staff }) => {
        const { status, body } = await staff.get(`/staff/queue?${name}=constructor`);

        expect(status).toBe(422);
        expect(body.errors).toHaveProperty(name);
    });
});

describe("queue search", () => {
    test.for([
        ["title", "ght driv"],
        ["artist name", "VELVET"],
        ["release name", "afterglow"],
        ["account name", "ines duarte"],
        ["email address", "Ines@Label.example"],
        ["a literal percent sign", "%"],
    ])("matches by %s", async ([, q], { server, artist, staff }) => {
        const owner = await createArtist(server, {
            display_name: "Ines Duarte",
            email: "ines@label.example",
        });
        await createCampaign(owner, {
            title: "100% Night Drive",
            artist_name: "Velvet Static",
            release_name: "Afterglow",
        });
        await createCampaign(artist);

        expect(await listQueueTitles(staff, { q })).toEqual(["100% Night Drive"]);
    });

    test("matches a reference in any letter case", async ({ artist, staff }) => {
        const { reference } = await createCampaign(artist, { title: "Night Drive" });
        await createCampaign(artist);

        expect(await listQueueTitles(staff, { q: reference.toLowerCase() })).toEqual([
            "Night Drive",
        ]);
    });

    test("stays within the chosen status", async ({ server, artist, staff }) => {
        await createCampaign(artist, { title: "Unpaid" });
        await createCampaignInStatus({ server, artist }, "paid", { title: "Booked" });

        expect(await listQueueTitles(staff, { q: "nova", status: "paid" })).toEqual(["Booked"]);
    });
});

describe("assignment", () => {
    test("shows staff the owner and the assignee", async ({ artist, staff, admin }) => {
        const campaign = await createCampaign(artist);

        await assignCampaign(admin, campaign, staff.user.id);

        expect(await fetchStaffCampaign(admin, campaign)).toMatchObject({
            owner_name: "Nova Quill",
            owner_email: artist.user.email,
            assignee_name: "Sam Okafor",
        });
    });

    test("changes nothing that the artist receives", async ({ artist, staff }) => {
        const campaign = await createCampaign(artist);

        await readData(assignCampaign(staff, campaign, staff.user.id));

        expect(await fetchCampaign(artist, campaign)).toEqual(campaign);
    });

    test("unassigns with null", async ({ artist, staff }) => {
        const campaign = await createCampaign(artist);
        await assignCampaign(staff, campaign, staff.user.id);

        const entry = await readData(assignCampaign(staff, campaign, null));

        expect(entry.assignee_id).toBeNull();
    });

    test.for([
        ["an artist", { role: "artist" }],
        ["a deactivated colleague", { deactivated_at: new Date() }],
    ])("refuses %s as assignee", async ([, fields], { server, artist, staff }) => {
        const campaign = await createCampaign(artist);
        const { user } = await createStaff(server, fields);

        const { body } = await assignCampaign(staff, campaign, user.id);

        expect(body.errors).toEqual({ assignee_id: "Choose an active member of the team." });
    });

    test("treats a deactivated colleague's campaign as unassigned", async ({
        server,
        artist,
        staff,
        admin,
    }) => {
        const campaign = await createCampaign(artist);
        await assignCampaign(admin, campaign, staff.user.id);

        await server
            .db("users")
            .where({ id: staff.user.id })
            .update({ deactivated_at: new Date() });

        expect(await fetchStaffCampaign(admin, campaign)).toMatchObject({ assignee_id: null });
    });
});

describe("internal notes", () => {
    test("are paged newest first, with their authors", async ({ artist, staff, admin }) => {
        const { id } = await createCampaign(artist);
        const path = `/staff/campaigns/${id}/internal-notes`;
        await staff.post(path, { text: "First" });
        await admin.post(path, { text: "Second" });

        const { body } = await staff.get(path).query({ limit: 1 });
        const secondPage = await readData(staff.get(path).query({ cursor: body.next_cursor }));

        expect([...body.data, ...secondPage]).toMatchObject([
            { text: "Second", author_name: "Maya Lindqvist" },
            { text: "First", author_name: "Sam Okafor" },
        ]);
    });

    test("leave no trace for the artist", async ({ artist, staff }) => {
        const campaign = await createCampaign(artist);
        const path = `/staff/campaigns/${campaign.id}/internal-notes`;

        await readData(staff.post(path, { text: "Check the sample clearance." }));

        expect((await artist.get(path)).status).toBe(403);
        expect(await fetchTimeline(artist, campaign)).toEqual([]);
        expect(await fetchCampaign(artist, campaign)).toEqual(campaign);
    });
});
