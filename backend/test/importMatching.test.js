import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { createCampaign } from "./support/factories.js";
import { test as baseTest } from "./support/fixtures.js";
import {
    buildMetaCsv,
    buildMetaRow,
    importFile,
    listStoredReports,
    previewFile,
    requestImport,
} from "./support/imports.js";
import { activeCampaignFixture } from "./support/reports.js";

const test = baseTest.extend(activeCampaignFixture);

const UNNAMED_FILE = buildMetaCsv([{ Region: "Ohio", "Amount spent (USD)": 5 }]);

const buildFile = (...names) => buildMetaCsv(names.map((name) => buildMetaRow(name, 10)));

const chooseMatch = (name, campaign) => ({
    matches: [{ key: name.toLowerCase(), campaign_id: campaign?.id ?? null }],
});

const previewMatches = async (...args) => (await previewFile(...args)).ad_campaigns;

describe("matching by reference", () => {
    test("ignores letter case and underscores", async ({ staff, campaign }) => {
        const file = buildFile(`2026_${campaign.reference.toLowerCase()}_views`);

        expect(await previewMatches(staff, file)).toMatchObject([
            { status: "matched", source: "reference", campaign_id: campaign.id },
        ]);
    });

    test("names a reference that no campaign has", async ({ staff }) => {
        expect(await previewMatches(staff, buildFile("CB-22222"))).toMatchObject([
            { status: "unmatched", hint: "No campaign has the reference CB-22222." },
        ]);
    });

    test("does not choose between two references", async ({ staff, campaign }) => {
        const file = buildFile(`${campaign.reference} and CB-22222`);

        expect(await previewMatches(staff, file)).toMatchObject([{ status: "unmatched" }]);
    });

    test("saves nothing while an ad campaign is undecided", async ({ server, staff, campaign }) => {
        const { body } = await requestImport(staff, buildFile(campaign.reference, "Teaser"));

        expect(body.errors).toEqual({ matches: "Match or skip 1 ad campaign." });
        expect(await listStoredReports(server)).toEqual([]);
    });
});

describe("matching by hand", () => {
    test("remembers a match", async ({ staff, campaign }) => {
        await importFile(staff, buildFile("Teaser"), chooseMatch("Teaser", campaign));

        expect(await previewMatches(staff, buildFile("TEASER"))).toMatchObject([
            { source: "remembered", campaign_id: campaign.id },
        ]);
    });

    test("remembers a skip", async ({ staff, campaign }) => {
        await importFile(
            staff,
            buildFile(campaign.reference, "Teaser"),
            chooseMatch("Teaser", null),
        );

        expect(await previewMatches(staff, buildFile("Teaser"))).toMatchObject([
            { status: "skipped" },
        ]);
    });

    test("remembers nothing from a preview", async ({ staff, campaign }) => {
        await previewFile(staff, buildFile("Teaser"), chooseMatch("Teaser", campaign));

        expect(await previewMatches(staff, buildFile("Teaser"))).toMatchObject([{ source: null }]);
    });

    test("replaces a remembered match", async ({ staff, artist, campaign }) => {
        const otherCampaign = await createCampaign(artist);
        await importFile(staff, buildFile("Teaser"), chooseMatch("Teaser", campaign));
        await importFile(staff, buildFile("Teaser"), chooseMatch("Teaser", otherCampaign));

        expect(await previewMatches(staff, buildFile("Teaser"))).toMatchObject([
            { campaign_id: otherCampaign.id },
        ]);
    });

    test("warns that a moved ad campaign is in earlier reports", async ({
        staff,
        artist,
        campaign,
    }) => {
        const choices = chooseMatch("Teaser", await createCampaign(artist));
        await importFile(staff, buildFile("Teaser"), chooseMatch("Teaser", campaign));

        const { drafts } = await previewFile(staff, buildFile("Teaser"), choices);

        expect(drafts[0].warnings).toContainEqual(expect.stringContaining(campaign.reference));
    });

    test("skips a name with a valid reference only once", async ({ staff, artist, campaign }) => {
        const { reference } = await createCampaign(artist);
        await importFile(
            staff,
            buildFile(campaign.reference, reference),
            chooseMatch(reference, null),
        );

        expect(await previewMatches(staff, buildFile(reference))).toMatchObject([
            { status: "matched" },
        ]);
    });

    test("does not remember rows without a name", async ({ staff, campaign }) => {
        await importFile(staff, UNNAMED_FILE, chooseMatch("", campaign));

        expect(await previewMatches(staff, UNNAMED_FILE)).toMatchObject([{ status: "unmatched" }]);
    });

    test("stores a name that has a NUL byte", async ({ staff, campaign }) => {
        const result = await importFile(
            staff,
            buildFile("Teaser\0"),
            chooseMatch("Teaser", campaign),
        );

        expect(result.created_count).toBe(1);
    });

    test("answers 404 for an unknown campaign", async ({ staff }) => {
        const choices = chooseMatch("Teaser", { id: randomUUID() });

        expect((await requestImport(staff, buildFile("Teaser"), choices)).status).toBe(404);
    });
});

describe("importing for one campaign", () => {
    test("takes a file with no campaign column", async ({ server, staff, campaign }) => {
        await importFile(staff, UNNAMED_FILE, { campaign_id: campaign.id });

        expect(await listStoredReports(server)).toMatchObject([
            { campaign_id: campaign.id, spend_cents: 500 },
        ]);
    });

    test("leaves out another campaign's rows", async ({ server, staff, artist, campaign }) => {
        const { reference } = await createCampaign(artist);

        await importFile(staff, buildFile(campaign.reference, reference), {
            campaign_id: campaign.id,
        });

        expect(await listStoredReports(server)).toMatchObject([
            { campaign_id: campaign.id, spend_cents: 1_000 },
        ]);
    });

    test("asks about a name without a reference when others have one", async ({
        staff,
        campaign,
    }) => {
        const file = buildFile(campaign.reference, "Teaser");

        expect(await previewMatches(staff, file, { campaign_id: campaign.id })).toMatchObject([
            { status: "matched" },
            { status: "unmatched" },
        ]);
    });
});
