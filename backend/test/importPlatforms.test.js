import { describe, expect, test } from "vitest";
import { parseExport } from "../services/imports/parser/parseExport.js";
import { parseLines, writeXlsx } from "./support/imports.js";

describe("a Meta export", () => {
    const HEADER =
        "Campaign name,Day,Reach,Impressions,Clicks (all),Link clicks,Amount spent (EUR),Reporting starts,Reporting ends";
    const TOTAL = ",,250,400,30,9,12.75,2026-03-01,2026-03-07";
    const ROWS = [
        "Tide,2026-03-02,90,100,10,,2.5,2026-03-02,2026-03-02",
        "Tide,2026-03-03,210,300,20,9,10.25,2026-03-03,2026-03-03",
    ];

    test("gives its platform, currency and the total row's period", async () => {
        expect(await parseLines([HEADER, TOTAL, ...ROWS])).toMatchObject({
            platform: "meta",
            currency: "EUR",
            period: { period_start: "2026-03-01", period_end: "2026-03-07" },
        });
    });

    test("sums only the columns that it has, without the unlabelled total row", async () => {
        const { sums } = await parseLines([HEADER, TOTAL, ...ROWS]);

        expect(sums).toEqual({ spend: 12.75, impressions: 400, clicks: 9 });
    });

    test.each([
        ["the total row", [TOTAL, ...ROWS], 250],
        ["its only row", [ROWS[0]], 90],
        ["nowhere without a total row", ROWS, null],
        ["nowhere if the total covers other rows", [TOTAL.replace("400", "900"), ...ROWS], null],
        ["nowhere if a spreadsheet summed it", [...ROWS, "Total,,300,400,30,9,12.75,,"], null],
    ])("takes reach from %s", async (_name, rows, expected) => {
        expect((await parseLines([HEADER, ...rows])).reach).toBe(expected);
    });

    test("finds the total row under a breakdown column that is not listed", async () => {
        const { sums } = await parseLines([
            "Time of day,Impressions,Amount spent (USD)",
            ",300,3",
            "Morning,100,1",
            "Evening,200,2",
        ]);

        expect(sums.spend).toBe(3);
    });

    test("keeps a data row that has no label", async () => {
        const { sums } = await parseLines([
            "Region,Impressions,Amount spent (USD)",
            ",5,1",
            "Ohio,200,20",
        ]);

        expect(sums.spend).toBe(21);
    });

    test("leaves out a pivot table's subtotals", async () => {
        const { sums } = await parseLines([
            "Campaign name,Gender,Amount spent (USD)",
            "Tide,All,3",
            "Tide,female,2",
            "Tide,male,1",
        ]);

        expect(sums.spend).toBe(3);
    });

    test("warns when the rows exceed their total", async () => {
        const { warnings } = await parseLines([HEADER, TOTAL, ...ROWS, ROWS[0]]);

        expect(warnings).toEqual([expect.stringContaining("more than the total in row 2")]);
    });

    test("with no data is refused as empty", async () => {
        await expect(parseLines([HEADER, '"No data available."'])).rejects.toThrow("is empty");
    });
});

describe("a Google Ads export", () => {
    const HEADER = "Campaign status,Campaign,Currency code,Impr.,Interactions,Currency code,Cost";
    const LINES = [
        "Campaign report",
        '"March 1, 2026 - March 7, 2026"',
        HEADER,
        'Enabled,Tide,GBP,"25,881",700,GBP,"1,040.10"',
        "Paused,Ember,GBP, --, --,GBP,0.00",
        'Total: Campaigns, --,GBP,"25,881",700,GBP,"1,040.10"',
        'Total: Account,,,"30,000",900,GBP,"1,100.10"',
    ];

    test("gives its platform, currency and the title's period", async () => {
        expect(await parseLines(LINES)).toMatchObject({
            platform: "google",
            currency: "GBP",
            period: { period_start: "2026-03-01", period_end: "2026-03-07" },
        });
    });

    test.each(["\t", ",", ";"])("in UTF-16 with %j sums no total or interaction", async (mark) => {
        const text = LINES.join("\r\n").replace(/"[^"]*"|,/g, (part) =>
            part === "," ? mark : part,
        );

        const { sums } = await parseExport(Buffer.from(`\uFEFF${text}`, "utf16le"));

        expect(sums).toEqual({ spend: 1_040.1, impressions: 25_881 });
    });

    test("lists what was left out", async () => {
        const { omissions } = await parseLines(LINES);

        expect(omissions.map(({ subject }) => subject)).toEqual([
            "Rows 6, 7",
            "£60.00 of spend",
            "Row 5",
            "The Interactions column",
        ]);
    });

    test("for all time has no period", async () => {
        expect((await parseLines(LINES.with(1, "All time"))).period).toBeNull();
    });

    test("finds a total's label in any column", async () => {
        const { sums } = await parseLines([
            "Day,Match type,Campaign,Impr.,Cost",
            "2026-03-01,Broad match,Tide,10,1.00",
            "2026-03-01,Total: Your keywords,,10,1.00",
        ]);

        expect(sums.spend).toBe(1);
    });

    test.each(["Total", "Total: Eclipse"])("keeps an ad campaign named %s", async (name) => {
        const { sums } = await parseLines([HEADER, `Enabled,${name},GBP,10,1,GBP,2.00`]);

        expect(sums.spend).toBe(2);
    });

    test("by asset warns that its rows repeat spend", async () => {
        const { warnings } = await parseLines([
            "Asset,Asset type,Impr.,Cost",
            "Listen,Sitelink,9,1",
        ]);

        expect(warnings).toEqual([expect.stringContaining("each asset repeats the spend")]);
    });

    test("in two currencies is refused", async () => {
        const lines = LINES.with(4, "Enabled,Ember,USD,5,1,USD,1.00");

        await expect(parseLines(lines)).rejects.toThrow(/Row 5 has "USD".*one currency at a time/);
    });
});

test("reads a TikTok workbook", async () => {
    const file = await writeXlsx([
        ["Campaign name", "By Day", "Cost", "Impression", "Clicks (destination)", "Currency"],
        ["Tide", new Date("2026-03-01"), 1.234, 100, 4, "USD"],
        ["Tide", "2026-03-04", "2.50", "300", "-", "USD"],
        ["Total of 2 results", "-", 3.734, 400, 4, "USD"],
    ]);

    expect(await parseExport(file)).toMatchObject({
        platform: "tiktok",
        period: { period_start: "2026-03-01", period_end: "2026-03-04" },
        sums: { spend: 3.734, impressions: 400, clicks: 4 },
    });
});
