import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { buildMetricRow, buildReportFormValues, reportFormSchema } from "../schemas/reportForm.js";
import { parseTypedNumber } from "../typedNumbers.js";

const REPORT = {
    title: "Week 1",
    period_start: "2026-03-01",
    period_end: "2026-03-07",
    platform: "meta",
    spend_cents: 115_005,
    metrics: [
        { label: "Views", value: 12_400 },
        { label: "Frequency", value: 1.234, unit: "per person" },
    ],
    notes: "",
};

const parseForm = (fields) =>
    reportFormSchema.safeParse({ ...buildReportFormValues(REPORT), ...fields });

const parseRow = (row) => parseForm({ metrics: [buildMetricRow(row)] });

describe("parseTypedNumber", () => {
    test.each([
        ["12,400", 12_400],
        ["1.005k", 1_005],
        ["1,2 M", 1_200_000],
        ["1.234,5", 1_234.5],
        ["0,125", 0.125],
        [".5", 0.5],
        ["-3.5", -3.5],
        ["", null],
        [".", null],
        ["1,23,4", null],
        ["many", null],
    ])("reads %j as %s", (text, expectedNumber) => {
        expect(parseTypedNumber(text)).toBe(expectedNumber);
    });

    test("reads a count in US, German and French grouping", () => {
        fc.assert(
            fc.property(
                fc.nat(5_000_000),
                fc.constantFrom("en-US", "de-DE", "fr-FR"),
                (count, locale) => {
                    expect(parseTypedNumber(count.toLocaleString(locale), { isCount: true })).toBe(
                        count,
                    );
                },
            ),
            { seed: 1 },
        );
    });
});

describe("reportFormSchema", () => {
    test("an untouched form yields the report that it was built from", () => {
        expect(parseForm().data).toEqual({ ...REPORT, correction_note: "" });
    });

    test("a blank spend is absent, not zero", () => {
        expect(parseForm({ spend_cents: " " }).data.spend_cents).toBeNull();
    });

    test.each([
        [{ label: "Views", value: "" }, []],
        [{ label: "Views", value: "12.000" }, [{ label: "Views", value: 12_000 }]],
        [{ label: "Watched", value: "31.5%" }, [{ label: "Watched", value: 31.5, unit: "%" }]],
    ])("converts the row %j", (row, expectedMetrics) => {
        expect(parseRow(row).data.metrics).toEqual(expectedMetrics);
    });

    test.each([
        [{ label: "Views", value: "1.5" }, "value"],
        [{ label: "Views", value: "-1" }, "value"],
        [{ label: "Saves", value: "" }, "value"],
        [{ label: "", value: "7" }, "label"],
        [{ label: "Amount spent", value: "70" }, "label"],
    ])("refuses the row %j at its %s", (row, field) => {
        expect(parseRow(row).error.issues[0].path).toEqual(["metrics", 0, field]);
    });

    test("refuses a period that ends before it starts", () => {
        expect(parseForm({ period_end: "2026-02-28" }).error.issues[0].path).toEqual([
            "period_end",
        ]);
    });
});
