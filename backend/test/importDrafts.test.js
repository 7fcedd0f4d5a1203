import { readFigures } from "@cuebrief/domain/figures";
import fc from "fast-check";
import { describe, expect } from "vitest";
import { allocateCents } from "../services/imports/conversion.js";
import { rejectWrites } from "./support/database.js";
import { createCampaign } from "./support/factories.js";
import { test as baseTest } from "./support/fixtures.js";
import {
    buildExportRows,
    buildMetaCsv,
    buildMetaRow,
    importFile,
    listStoredReports,
    requestImport,
    writeCsv,
    writeXlsx,
} from "./support/imports.js";
import { activeCampaignFixture } from "./support/reports.js";

const test = baseTest.extend({
    ...activeCampaignFixture,
    /** Imports a file for `campaign` alone, and returns the stored draft. */
    importDraft: ({ server, staff, campaign }, provide) =>
        provide(async (file, choices) => {
            await importFile(staff, file, { campaign_id: campaign.id, ...choices });
            return (await listStoredReports(server))[0];
        }),
});

describe("confirming", () => {
    test("makes a draft for each campaign", async ({ server, staff, artist, campaign }) => {
        const references = [campaign.reference, (await createCampaign(artist)).reference];

        await importFile(staff, await writeXlsx(buildExportRows({ references, rowCount: 14 })));

        const expected = {
            status: "draft",
            source: "imported",
            title: "Meta Ads results, Mar 1 – Mar 7",
        };
        expect(await listStoredReports(server)).toMatchObject([expected, expected]);
    });

    test("makes no draft if a later write fails", async ({ server, staff, campaign }) => {
        await rejectWrites(server, "ad_campaign_matches");
        const choices = { matches: [{ key: "teaser", campaign_id: campaign.id }] };

        const { status } = await requestImport(
            staff,
            buildMetaCsv([buildMetaRow("Teaser", 5)]),
            choices,
        );

        expect([status, await listStoredReports(server)]).toEqual([500, []]);
    });

    test("refuses spend that no report can hold", async ({ staff, campaign }) => {
        const file = buildMetaCsv([buildMetaRow(campaign.reference, 900_000_000)]);

        expect((await requestImport(staff, file)).body.message).toContain(
            "too large for one report",
        );
    });

    test("adds up several ad campaigns, except their reach", async ({ importDraft }) => {
        const rows = [
            buildMetaRow("A", 1.1, { Reach: 800 }),
            buildMetaRow("B", 2.2, { Reach: 700 }),
        ];

        const { spend_cents, metrics } = await importDraft(buildMetaCsv(rows));

        expect([spend_cents, readFigures(metrics)]).toEqual([330, { impressions: 2_000 }]);
    });

    test("gives a campaign its own row's reach, not the file's", async ({ importDraft }) => {
        const file = buildMetaCsv([
            buildMetaRow("", 3, { Reach: 1_200, Impressions: 2_000 }),
            buildMetaRow("A", 1, { Reach: 800 }),
            buildMetaRow("B", 2, { Reach: 700 }),
        ]);

        const { metrics } = await importDraft(file, { matches: [{ key: "b", campaign_id: null }] });

        expect(readFigures(metrics).reach).toBe(800);
    });
});

describe("breakdowns", () => {
    const ROWS = [
        buildMetaRow("A", 3, { Day: "2026-03-02", Country: "CA" }),
        buildMetaRow("A", 1, { Day: "2026-03-01", Country: "gb" }),
        buildMetaRow("B", 2, { Day: "2026-03-01", Country: "CA" }),
    ];

    test("by day are summed, oldest first", async ({ importDraft }) => {
        expect((await importDraft(buildMetaCsv(ROWS))).by_day).toEqual([
            { date: "2026-03-01", spend_cents: 300, impressions: 2_000 },
            { date: "2026-03-02", spend_cents: 300, impressions: 1_000 },
        ]);
    });

    test("by country use names, not codes", async ({ importDraft }) => {
        expect((await importDraft(buildMetaCsv(ROWS))).by_region).toEqual([
            { name: "Canada", spend_cents: 500, impressions: 2_000 },
            { name: "United Kingdom", spend_cents: 100, impressions: 1_000 },
        ]);
    });

    test("keep the 250 largest regions", async ({ importDraft }) => {
        const rows = Array.from({ length: 260 }, (_, index) =>
            buildMetaRow("A", index + 1, { Region: `District ${index + 1}` }),
        );

        const { by_region } = await importDraft(buildMetaCsv(rows));

        expect([by_region.length, by_region.at(-1).name]).toEqual([250, "District 11"]);
    });

    test("keep the last 366 days", async ({ importDraft, campaign }) => {
        const rows = buildExportRows({
            references: [campaign.reference],
            rowCount: 400,
            dayCount: 400,
        });

        const { by_day, period_end } = await importDraft(writeCsv(rows));

        expect([by_day.length, by_day.at(-1).date]).toEqual([366, period_end]);
    });
});

describe("a file in another currency", () => {
    const buildFile = (names) =>
        buildMetaCsv(names.map((name) => ({ "Campaign name": name, "Amount spent (EUR)": 30 })));

    test("is converted at the given rate, and keeps its own amount", async ({ importDraft }) => {
        expect(await importDraft(buildFile(["A"]), { rate: 1.085 })).toMatchObject({
            spend_cents: 3_255,
            original_currency: "EUR",
            original_spend: 30,
        });
    });

    test("shares the given dollar amount to the cent", async ({ server, staff, artist }) => {
        const campaigns = await Promise.all([1, 2, 3].map(() => createCampaign(artist)));
        const file = buildFile(campaigns.map(({ reference }) => reference));

        await importFile(staff, file, { spend_cents: 10_000 });

        const reports = await listStoredReports(server);
        expect(reports.map(({ spend_cents }) => spend_cents).sort()).toEqual([3_333, 3_333, 3_334]);
    });

    test("does not give a skipped ad campaign's share to the others", async ({ importDraft }) => {
        const choices = { spend_cents: 7_000, matches: [{ key: "b", campaign_id: null }] };

        expect((await importDraft(buildFile(["A", "B"]), choices)).spend_cents).toBe(3_500);
    });

    test("has shares that add up to any total", () => {
        const itemArbitrary = fc
            .integer({ min: 1 })
            .map((units) => ({ figures: { spend: units / 100 } }));
        const itemsArbitrary = fc.array(itemArbitrary, { minLength: 1, maxLength: 200 });
        const property = fc.property(fc.nat(99_999_999), itemsArbitrary, (totalCents, items) => {
            const shares = allocateCents(totalCents, items);

            expect(shares.reduce((sum, { spendCents }) => sum + spendCents, 0)).toBe(totalCents);
        });
        fc.assert(property, { seed: 1 });
    });
});
