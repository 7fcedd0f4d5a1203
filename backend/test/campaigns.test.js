import { describe, expect } from "vitest";
import {
    buildBrief,
    createArtist,
    createCampaign,
    createCampaignInStatus,
    fetchCampaign,
    readData,
} from "./support/factories.js";
import { test } from "./support/fixtures.js";
import { fetchTimeline } from "./support/timeline.js";

const createWithKey = (artist) =>
    readData(artist.post("/campaigns", buildBrief()).set("Idempotency-Key", "key-1"));

describe("creating a campaign", () => {
    test("computes the price and ignores the client's values", async ({ artist }) => {
        const campaign = await createCampaign(artist, {
            total_cents: 1,
            fee_cents: 0,
            status: "paid",
        });

        expect(campaign).toMatchObject({
            ad_budget_cents: 20_000,
            fee_cents: 3_000,
            total_cents: 23_000,
            currency: "USD",
            status: "awaiting_payment",
            work_started: false,
        });
    });

    test("assigns a short reference", async ({ artist }) => {
        const campaign = await createCampaign(artist);

        expect(campaign.reference).toMatch(/^CB-[2-9A-Z]{5}$/);
    });

    test("stores the link from a pasted share text", async ({ artist }) => {
        const campaign = await createCampaign(artist, { content_url: "Out now! youtu.be/abc" });

        expect(campaign.content_url).toBe("https://youtu.be/abc");
    });

    test("accepts a title of 80 emoji", async ({ artist }) => {
        const title = "🎸".repeat(80);

        expect(await createCampaign(artist, { title })).toMatchObject({ title });
    });

    test("returns the preferred start date unchanged", async ({ artist }) => {
        const campaign = await createCampaign(artist, { preferred_start_date: "2090-03-01" });

        expect(campaign.preferred_start_date).toBe("2090-03-01");
    });

    test("answers 422 with the invalid field, and saves nothing", async ({ artist }) => {
        const invalidFields = [
            { title: " " },
            { title: "a".repeat(81) },
            { title: "a\0b" },
            { content_url: "https://vimeo.com/1" },
            { package_id: "tiktok-200" },
            { duration_days: 22 },
            { countries: [] },
            { countries: ["ZZ"] },
            { audience_notes: "a".repeat(1_001) },
            { preferred_start_date: "2027-02-30" },
        ];

        for (const fields of invalidFields) {
            const { status, body } = await artist.post("/campaigns", buildBrief(fields));
            expect([status, Object.keys(body.errors)]).toEqual([422, Object.keys(fields)]);
        }
        expect(await readData(artist.get("/campaigns"))).toEqual([]);
    });

    test("creates one campaign for concurrent requests with one idempotency key", async ({
        artist,
    }) => {
        const [first, second] = await Promise.all([createWithKey(artist), createWithKey(artist)]);

        expect(second.id).toBe(first.id);
        expect(await readData(artist.get("/campaigns"))).toHaveLength(1);
    });

    test("answers a retry after its package was retired", async ({ artist, admin }) => {
        const campaign = await createWithKey(artist);
        await admin.post("/admin/packages/youtube-200/retire").expect(200);

        expect(await createWithKey(artist)).toEqual(campaign);
    });

    test("scopes an idempotency key to its account", async ({ server, artist }) => {
        const otherArtist = await createArtist(server);
        await createWithKey(artist);

        const campaign = await createWithKey(otherArtist);

        expect(campaign.user_id).toBe(otherArtist.user.id);
    });
});

describe("reading a campaign", () => {
    test("answers 404 for a malformed id", async ({ artist }) => {
        expect((await artist.get("/campaigns/not-an-id")).status).toBe(404);
    });

    test("answers an unchanged poll with 304 and no body", async ({ artist }) => {
        const path = `/campaigns/${(await createCampaign(artist)).id}`;
        const { headers } = await artist.get(path);

        const { status, text } = await artist.get(path).set("If-None-Match", headers.etag);

        expect([status, text]).toEqual([304, ""]);
    });
});

describe("editing a campaign", () => {
    test("recomputes the price from the new package", async ({ artist }) => {
        const { id } = await createCampaign(artist);

        const { body } = await artist.put(
            `/campaigns/${id}`,
            buildBrief({ package_id: "youtube-50" }),
        );

        expect(body.data).toMatchObject({ fee_cents: 1_000, total_cents: 6_000 });
    });

    test("lets only one of two edits of the same version win", async ({ artist }) => {
        const { id, brief_version } = await createCampaign(artist);
        const sendEdit = (title) =>
            artist.put(`/campaigns/${id}`, buildBrief({ title, brief_version }));

        const responses = await Promise.all(["Phone", "Laptop"].map(sendEdit));

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    });

    test("acceptance 12: editing an active campaign answers 409 and changes nothing", async ({
        server,
        artist,
        staff,
    }) => {
        const campaign = await createCampaignInStatus({ server, artist, staff }, "active");

        const response = await artist.put(
            `/campaigns/${campaign.id}`,
            buildBrief({ title: "New" }),
        );

        expect(response.status).toBe(409);
        expect(await fetchCampaign(artist, campaign)).toEqual(campaign);
    });
});

describe("cancelling a campaign", () => {
    test("writes one timeline event for concurrent requests", async ({ artist }) => {
        const { id } = await createCampaign(artist);

        const responses = await Promise.all(
            [1, 2].map(() => artist.post(`/campaigns/${id}/cancel`)),
        );

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
        expect(await fetchTimeline(artist, { id })).toMatchObject([
            { from_status: "awaiting_payment", to_status: "cancelled" },
        ]);
    });

    test("answers 409 once the campaign is paid", async ({ server, artist }) => {
        const { id } = await createCampaignInStatus({ server, artist }, "paid");

        expect((await artist.post(`/campaigns/${id}/cancel`)).status).toBe(409);
    });
});
