import { convertToDate } from "@cuebrief/domain/dates";
import { format } from "date-fns/format";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { parseExport } from "../services/imports/parser/parseExport.js";
import { parseLines, writeCsv } from "./support/imports.js";

describe("numbers", () => {
    const parseRows = (...rows) => parseLines(["Campaign;Cost;Impr.;CTR", ...rows]);

    test.each([
        ["1.234,50", 1_234.5],
        ["1\u00A0234,5", 1_234.5],
        ["1'234.50", 1_234.5],
        ["1,23,456.70", 123_456.7],
        ["$1,234.50", 1_234.5],
        ["12,50 €", 12.5],
        ["1.25E+02", 125],
        ["0,125", 0.125],
    ])("reads spend of %s", async (cell, expected) => {
        expect((await parseRows(`Tide;${cell};10;`)).sums.spend).toBe(expected);
    });

    test.each([
        ["its column", ["A;1.234;10;", "B;0,50;10;"], 1_234.5],
        ["a count", ["A;1.234;25.881;"], 1_234],
        ["a column that is not imported", ["A;1.234;10;2.81%"], 1.234],
    ])("resolves 1.234 from %s", async (_name, rows, expected) => {
        expect((await parseRows(...rows)).sums.spend).toBe(expected);
    });

    test("reads a count of 12.000 as twelve thousand", async () => {
        expect((await parseRows("Tide;5;12.000;")).sums.impressions).toBe(12_000);
    });

    test("refuses 1.234 when nothing else decides it", async () => {
        await expect(parseRows("A;5;10;", "B;1.234;10;")).rejects.toThrow(
            'Row 3 has "1.234" under Cost, which could mean 1234 or about 1.23. Format the column',
        );
    });

    test.each(["#REF!", "NaN", "about 5", "-5", "1e99", "1,2,3"])("refuses %s", async (cell) => {
        await expect(parseRows(`Tide;${cell};10;`)).rejects.toThrow(
            `Row 2 has "${cell}" under Cost`,
        );
    });

    test("treats an emptied spend column as absent", async () => {
        expect((await parseRows("Tide;;10;")).sums).toEqual({ impressions: 10 });
    });
});

describe("dates", () => {
    const buildLines = (days) => ["Campaign;Day;Cost", ...days.map((day) => `Tide;${day};1`)];

    test.each([
        "2026/9/25",
        "20260925",
        "25.09.26",
        "9/25/2026 12:00 AM",
        "25-Sep-26",
        "Fri, Sept. 25th, 2026",
        "2026-09-25 00:00:00",
        "46290",
    ])("reads %s", async (day) => {
        expect((await parseLines(buildLines([day]))).period.period_start).toBe("2026-09-25");
    });

    test("resolves 02/03/2026 from another row", async () => {
        const { period } = await parseLines(buildLines(["02/03/2026", "13/03/2026"]));

        expect(period.period_start).toBe("2026-03-02");
    });

    test("resolves 02/03/2026 from the title's period", async () => {
        const lines = ["1 March 2026 - 7 March 2026", ...buildLines(["02/03/2026"])];

        expect((await parseLines(lines)).adCampaigns[0].days[0].key).toBe("2026-03-02");
    });

    test("reads a labelled period above a wide row of group names", async () => {
        const titles = ["Date range:;2026-03-01 to 2026-03-07", "Delivery;".repeat(50)];

        const { period } = await parseLines([...titles, "Campaign;Cost", "Tide;1"]);

        expect(period).toEqual({ period_start: "2026-03-01", period_end: "2026-03-07" });
    });

    test("refuses 02/03/2026 when nothing else decides it", async () => {
        await expect(parseLines(buildLines(["02/03/2026"]))).rejects.toThrow(
            'Row 2 has "02/03/2026" under Day, which could be day first or month first. Write dates',
        );
    });

    test("refuses a file that mixes both orders", async () => {
        const lines = buildLines(["13/03/2026", "14/03/2026", "03/15/2026"]);

        await expect(parseLines(lines)).rejects.toThrow('Row 4 has "03/15/2026"');
    });

    test.each(["01/02/2026 - 05/02/2026", "Exported;2026-04-01"])(
        "takes no period from the title %s",
        async (title) => {
            expect((await parseLines([title, "Campaign;Cost", "Tide;1"])).period).toBeNull();
        },
    );
});

describe("a file saved again from a spreadsheet", () => {
    const HEADER = ["Campaign name", "Day", "Amount spent (USD)", "Impressions", "Link clicks"];

    const recordArbitrary = fc.record({
        name: fc.constantFrom("Tide", 'The 12" mix; live, loud', "Total Eclipse", "Noël\n夜 🎧"),
        day: fc
            .integer({ min: 1, max: 28 })
            .map((day) => `2026-03-${String(day).padStart(2, "0")}`),
        cents: fc.integer({ min: 1, max: 99_999_999 }),
        impressions: fc.oneof(fc.nat(9_999_999), fc.constant(12_000)),
        clicks: fc.nat(2_000),
    });

    const styleArbitrary = fc.record({
        locale: fc.constantFrom("en-US", "de-DE", "fr-FR", "de-CH", "en-IN"),
        useGrouping: fc.boolean(),
        dateFormat: fc.constantFrom("yyyy-MM-dd", "M/d/yy", "dd/MM/yyyy", "d.M.yyyy", "d MMM yyyy"),
        delimiter: fc.constantFrom(",", ";", "\t"),
        lineEnd: fc.constantFrom("\n", "\r\n", "\r"),
        encoding: fc.constantFrom("utf8", "utf16le"),
        titleRows: fc.constantFrom([], [["Weekly report"], []]),
        totalRow: fc.constantFrom("none", "first", "last"),
        isUpperCase: fc.boolean(),
        isReversed: fc.boolean(),
    });

    const sumRecords = (records) => {
        const sumField = (field) => records.reduce((sum, record) => sum + record[field], 0);
        return {
            cents: sumField("cents"),
            impressions: sumField("impressions"),
            clicks: sumField("clicks"),
        };
    };

    const writeStyledFile = (records, style) => {
        const formatValue = (value, minimumFractionDigits) =>
            value.toLocaleString(style.locale, {
                useGrouping: style.useGrouping,
                minimumFractionDigits,
            });
        const buildRow = ({ name, day, cents, impressions, clicks }) => [
            name,
            day && format(convertToDate(day), style.dateFormat),
            formatValue(cents / 100, 2),
            formatValue(impressions),
            clicks === 0 ? "" : formatValue(clicks),
        ];
        const table = [
            HEADER.map((name) => (style.isUpperCase ? name.toUpperCase() : name)),
            style.totalRow === "first" ? buildRow(sumRecords(records)) : [],
            ...records.map(buildRow),
            style.totalRow === "last" ? buildRow({ name: "Total", ...sumRecords(records) }) : [],
        ].map((cells) => (style.isReversed ? cells.toReversed() : cells));
        const text = writeCsv([...style.titleRows, ...table], {
            bom: true,
            delimiter: style.delimiter,
            record_delimiter: style.lineEnd,
            quoted_match: "\n",
        }).toString();
        return Buffer.from(text, style.encoding);
    };

    test("gives the same figures in any style", async () => {
        const recordsArbitrary = fc
            .array(recordArbitrary, { minLength: 1 })
            // A day above 12 makes the order of day and month decidable.
            .map(([first, ...others]) => [...others, { ...first, day: "2026-03-29" }]);

        const property = fc.asyncProperty(
            recordsArbitrary,
            styleArbitrary,
            async (records, style) => {
                const { cents, impressions, clicks } = sumRecords(records);
                const [firstDay] = records.map(({ day }) => day).sort();

                expect(await parseExport(writeStyledFile(records, style))).toMatchObject({
                    dataRowCount: records.length,
                    sums: { spend: cents / 100, impressions, clicks },
                    period: { period_start: firstDay, period_end: "2026-03-29" },
                    warnings: [],
                });
            },
        );
        await fc.assert(property, { seed: 1, numRuns: 300 });
    });
});
