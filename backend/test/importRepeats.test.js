import { describe, expect } from "vitest";
import { test as baseTest } from "./support/fixtures.js";
import {
    buildExportRows,
    buildMetaCsv,
    buildMetaRow,
    importFile,
    listStoredReports,
    previewFile,
    writeCsv,
    writeXlsx,
} from "./support/imports.js";
import { activeCampaignFixture, createDraftReport, requestPublish } from "./support/reports.js";

const test = baseTest.extend(activeCampaignFixture);

const buildDayFile = ({ reference }, spend) =>
    buildMetaCsv(
        ["2026-03-01", "2026-03-07"].map((Day) => buildMetaRow(reference, spend / 2, { Day })),
    );

const buildRegionFile = ({ reference }, spend) =>
    buildMetaCsv([buildMetaRow(reference, spend, { Region: "Ohio" })]);

const publishOnlyDraft = async (server, staff) =>
    requestPublish(staff, (await listStoredReports(server))[0]).expect(200);

describe("the same data again", () => {
    test("changes nothing, in any format and row order", async ({ staff, campaign }) => {
        const [header, ...rows] = buildExportRows({
            references: [campaign.reference],
            rowCount: 30,
        });
        await importFile(staff, writeCsv([header, ...rows]));

        const result = await importFile(staff, await writeXlsx([header, ...rows.toReversed()]));

        expect(result).toEqual({ created_count: 0, updated_count: 0, unchanged_count: 1 });
    });

    test("makes one draft when confirmed concurrently", async ({ server, staff, campaign }) => {
        const files = [buildDayFile, buildDayFile, buildRegionFile].map((build) =>
            build(campaign, 40),
        );

        await Promise.all(files.map((file) => importFile(staff, file)));

        expect(await listStoredReports(server)).toHaveLength(1);
    });

    test("makes no draft once a report that it fed is published", async ({
        server,
        staff,
        campaign,
    }) => {
        await importFile(staff, buildDayFile(campaign, 40));
        await importFile(staff, buildRegionFile(campaign, 40));
        await publishOnlyDraft(server, staff);

        await importFile(staff, buildDayFile(campaign, 40));

        expect(await listStoredReports(server)).toHaveLength(1);
    });
});

describe("a newer export of the same period", () => {
    test("updates the draft and keeps its title and notes", async ({ server, staff, campaign }) => {
        const edits = { title: "First week", notes: "A strong start." };
        await importFile(staff, buildDayFile(campaign, 40));
        await server.db("reports").update(edits);

        await importFile(staff, buildDayFile(campaign, 50));

        expect(await listStoredReports(server)).toMatchObject([{ ...edits, spend_cents: 5_000 }]);
    });

    test("never changes a published report", async ({ server, staff, campaign }) => {
        await importFile(staff, buildDayFile(campaign, 40));
        await publishOnlyDraft(server, staff);

        await importFile(staff, buildDayFile(campaign, 50));

        expect(await listStoredReports(server)).toMatchObject([
            { status: "published", spend_cents: 4_000 },
            { status: "draft", spend_cents: 5_000 },
        ]);
    });

    test("never changes a typed draft", async ({ staff, campaign }) => {
        await createDraftReport(staff, campaign, { platform: "meta" });

        const result = await importFile(staff, buildDayFile(campaign, 50));

        expect(result).toMatchObject({ created_count: 1, updated_count: 0 });
    });

    test("drops a breakdown that no longer adds up", async ({ server, staff, campaign }) => {
        await importFile(staff, buildDayFile(campaign, 40));

        await importFile(staff, buildRegionFile(campaign, 50));

        expect(await listStoredReports(server)).toMatchObject([{ spend_cents: 5_000, by_day: [] }]);
    });

    test("is flagged if it has less spend than the draft", async ({ staff, campaign }) => {
        await importFile(staff, buildDayFile(campaign, 40));

        const { drafts } = await previewFile(staff, buildDayFile(campaign, 30));

        expect(drafts[0].warnings).toEqual([expect.stringContaining("more spend, $40.00")]);
    });
});

describe("two breakdowns of one period", () => {
    test.for([
        ["days first", [buildDayFile, buildRegionFile]],
        ["regions first", [buildRegionFile, buildDayFile]],
    ])("share one draft and one spend, %s", async ([, builders], { server, staff, campaign }) => {
        for (const buildFile of builders) await importFile(staff, buildFile(campaign, 40));

        expect(await listStoredReports(server)).toMatchObject([
            {
                spend_cents: 4_000,
                by_day: [{ date: "2026-03-01" }, { date: "2026-03-07" }],
                by_region: [{ name: "Ohio" }],
            },
        ]);
    });

    test("keep the full spend when the regions list only part", async ({
        server,
        staff,
        campaign,
    }) => {
        await importFile(staff, buildDayFile(campaign, 40));

        await importFile(staff, buildRegionFile(campaign, 25));

        expect(await listStoredReports(server)).toMatchObject([
            { spend_cents: 4_000, by_region: [{ spend_cents: 2_500 }] },
        ]);
    });
});
