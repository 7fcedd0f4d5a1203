import { describe, expect } from "vitest";
import { createCampaignInStatus } from "./support/factories.js";
import { test as baseTest } from "./support/fixtures.js";
import {
    buildMetaCsv,
    buildMetaRow,
    importFile,
    listStoredReports,
    previewFile,
    requestImport,
    requestPreview,
} from "./support/imports.js";
import {
    activeCampaignFixture,
    createPublishedReport,
    MID_RUN,
    WEEK_2,
} from "./support/reports.js";

const test = baseTest.extend(activeCampaignFixture);

const buildFile = ({ reference }) => buildMetaCsv([buildMetaRow(reference, 60.25)]);

const previewWarnings = async (staff, campaign) =>
    (await previewFile(staff, buildFile(campaign))).drafts[0].warnings;

describe("a preview", () => {
    test("describes the file", async ({ staff, campaign }) => {
        expect(await previewFile(staff, buildFile(campaign))).toMatchObject({
            platform: "meta",
            currency: "USD",
            period_start: "2026-03-01",
            period_end: "2026-03-07",
            data_rows: 1,
            columns: expect.arrayContaining([
                { figure: "spend", name: "Amount spent (USD)", total: 60.25 },
            ]),
        });
    });

    test("has a null total for an absent column", async ({ staff, campaign }) => {
        const { totals } = await previewFile(staff, buildFile(campaign));

        expect(totals).toEqual({
            spend: 60.25,
            impressions: 1_000,
            clicks: null,
            views: null,
            reach: null,
        });
    });

    test("saves no report", async ({ server, staff, campaign }) => {
        await previewFile(staff, buildFile(campaign));

        expect(await listStoredReports(server)).toEqual([]);
    });

    test("flags a campaign that never started", async ({ server, staff, artist }) => {
        const campaign = await createCampaignInStatus({ server, artist }, "paid");

        expect(await previewWarnings(staff, campaign)).toEqual([
            expect.stringContaining("never started"),
        ]);
    });

    test("flags a partial overlap", async ({ staff, campaign }) => {
        await createPublishedReport(staff, campaign, {
            ...MID_RUN,
            platform: "meta",
            spend_cents: 100,
        });

        expect(await previewWarnings(staff, campaign)).toEqual([
            expect.stringContaining("partly overlaps"),
        ]);
    });

    test("flags spend above the budget", async ({ staff, campaign }) => {
        await createPublishedReport(staff, campaign, { ...WEEK_2, spend_cents: 15_000 });

        expect(await previewWarnings(staff, campaign)).toEqual([
            "This brings its spend to $210.25, over its $200.00 budget.",
        ]);
    });
});

describe("a file that names no platform, period or currency", () => {
    const FILE = Buffer.from("Cost,Impressions\n40,1000");
    const DETAILS = {
        platform: "tiktok",
        period_start: "2026-03-01",
        period_end: "2026-03-07",
        rate: 1,
    };

    test("cannot be confirmed without them", async ({ staff, campaign }) => {
        const { body } = await requestImport(staff, FILE, { campaign_id: campaign.id });

        expect(Object.keys(body.errors)).toEqual(["platform", "period", "conversion"]);
    });

    test("takes them from the staff's choices", async ({ server, staff, campaign }) => {
        await importFile(staff, FILE, { ...DETAILS, campaign_id: campaign.id });

        expect(await listStoredReports(server)).toMatchObject([
            { platform: "tiktok", period_end: "2026-03-07", spend_cents: 4_000 },
        ]);
    });

    test("corrects its draft when given another period", async ({ server, staff, campaign }) => {
        const choices = { ...DETAILS, campaign_id: campaign.id };
        await importFile(staff, FILE, choices);

        await importFile(staff, FILE, { ...choices, period_end: "2026-03-09" });

        expect(await listStoredReports(server)).toMatchObject([
            { title: "TikTok Ads results, Mar 1 – Mar 9", period_end: "2026-03-09" },
        ]);
    });

    test.for([
        ["a period that ends before it starts", { period_end: "2026-02-01" }],
        ["an inverted rate", { rate: 16_000 }],
        ["both an amount and a rate", { spend_cents: 100 }],
        ["matches of the wrong type", { matches: "all" }],
    ])("refuses %s", async ([, fields], { staff }) => {
        expect((await requestPreview(staff, FILE, { ...DETAILS, ...fields })).status).toBe(422);
    });
});
