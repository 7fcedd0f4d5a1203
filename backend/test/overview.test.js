import { buildMetrics } from "@cuebrief/domain/figures";
import { describe, expect } from "vitest";
import {
    createArtist,
    createCampaign,
    createCampaignInStatus,
    readData,
} from "./support/factories.js";
import { test as baseTest } from "./support/fixtures.js";
import {
    createDraftReport,
    createPublishedReport,
    FULL_RUN,
    TIKTOK_BRIEF,
} from "./support/reports.js";

const test = baseTest.extend({
    /** Creates a paid campaign of `artist`, with a published report if `measures` are given. */
    addCampaign: ({ server, artist, staff }, provide) =>
        provide(async (brief, measures) => {
            const campaign = await createCampaignInStatus({ server, artist, staff }, "paid", brief);
            if (measures) {
                const fields = {
                    spend_cents: measures.spend_cents,
                    metrics: buildMetrics(measures),
                };
                await createPublishedReport(staff, campaign, fields);
            }
            return campaign;
        }),
});

const fetchOverview = (artist) => readData(artist.get("/overview"));

describe("account totals", () => {
    test("add up paid, spent and figures, but not reach", async ({ artist, addCampaign }) => {
        await addCampaign({}, { spend_cents: 5_000, views: 1_000, reach: 700 });
        await addCampaign(TIKTOK_BRIEF, { spend_cents: 2_500, views: 500, clicks: 9, reach: 300 });

        const overview = await fetchOverview(artist);

        expect(overview).toMatchObject({
            campaign_count: 2,
            paid_cents: 46_000,
            spent_cents: 7_500,
        });
        expect(overview.figures).toEqual({ views: 1_500, clicks: 9 });
    });

    test("leave out unpaid campaigns", async ({ artist }) => {
        await createCampaign(artist);

        expect(await fetchOverview(artist)).toMatchObject({ campaign_count: 0, paid_cents: 0 });
    });

    test("leave out other accounts", async ({ server, addCampaign }) => {
        await addCampaign({}, { spend_cents: 5_000, views: 1_000 });
        const otherArtist = await createArtist(server);

        expect(await fetchOverview(otherArtist)).toMatchObject({ paid_cents: 0, result_costs: [] });
        expect(await readData(otherArtist.get("/overview/releases"))).toEqual([]);
    });

    test("leave out drafts", async ({ artist, staff, addCampaign }) => {
        await createDraftReport(staff, await addCampaign(), { spend_cents: 5_000 });

        const { spent_cents, figures } = await fetchOverview(artist);

        expect({ spent_cents, figures }).toEqual({ spent_cents: null, figures: {} });
    });

    test("leave out a replaced report", async ({ artist, staff, addCampaign }) => {
        const campaign = await addCampaign({}, { spend_cents: 5_000, views: 1_000 });
        await createPublishedReport(staff, campaign, { ...FULL_RUN, spend_cents: 9_000 });

        expect(await fetchOverview(artist)).toMatchObject({
            spent_cents: 9_000,
            figures: { views: 12_400 },
        });
    });

    test("subtract refunds from what was paid", async ({ server, artist, addCampaign }) => {
        const { id } = await addCampaign();
        await server.db("campaigns").where({ id }).update({ refunded_cents: 4_000 });

        expect(await fetchOverview(artist)).toMatchObject({
            paid_cents: 19_000,
            returned_cents: 4_000,
        });
    });
});

test("result costs compare only campaigns with the same goal", async ({ artist, addCampaign }) => {
    await addCampaign({}, { spend_cents: 5_000, views: 1_000 });
    await addCampaign(TIKTOK_BRIEF, { spend_cents: 5_000, views: 4_000 });
    await addCampaign({ goal: "link_traffic" }, { spend_cents: 900, views: 50, clicks: 30 });

    expect((await fetchOverview(artist)).result_costs).toEqual([
        { goal: "link_traffic", destination: "youtube", spent_cents: 900, result_count: 30 },
        { goal: "views", destination: "tiktok", spent_cents: 5_000, result_count: 4_000 },
        { goal: "views", destination: "youtube", spent_cents: 5_000, result_count: 1_000 },
    ]);
});

describe("releases", () => {
    test("group by artist and release in any letter case", async ({ artist, addCampaign }) => {
        const measures = { spend_cents: 1_000, views: 100 };
        await addCampaign({ artist_name: "Zoë", release_name: "Glass Tide" }, measures);
        await addCampaign(
            { ...TIKTOK_BRIEF, artist_name: "ZOË", release_name: "glass tide" },
            measures,
        );
        await addCampaign({ artist_name: "Low Orbit", release_name: "Glass Tide" });

        expect(await readData(artist.get("/overview/releases"))).toMatchObject([
            { artist_name: "Low Orbit", campaign_count: 1, spent_cents: null },
            {
                artist_name: "Zoë",
                release_name: "Glass Tide",
                destinations: ["tiktok", "youtube"],
                paid_cents: 46_000,
                spent_cents: 2_000,
                figures: { views: 200 },
            },
        ]);
    });

    test("are paged, latest campaign first", async ({ artist, addCampaign }) => {
        await addCampaign({ release_name: "First" });
        await addCampaign({ release_name: "Second" });

        const { body } = await artist.get("/overview/releases?limit=1");
        const nextPage = await readData(
            artist.get(`/overview/releases?cursor=${body.next_cursor}`),
        );

        expect(body.data).toMatchObject([{ release_name: "Second" }]);
        expect(nextPage).toMatchObject([{ release_name: "First" }]);
    });
});
