import { expect, test } from "vitest";
import { buildMetrics } from "../figures.js";
import { formatUnitCost } from "../measures.js";
import {
    describeReplacement,
    describeSource,
    listHighlights,
    listMetricRows,
} from "../reportText.js";

const buildReport = (figures) => ({
    campaign: { goal: "link_traffic" },
    spend_cents: 5_000,
    metrics: buildMetrics(figures),
});

const formatRows = (rows) => rows.map(({ label, value }) => `${label}: ${value}`);

test.each([
    [0, "$0.00"],
    [0.004, "$0.000040"],
    [0.43, "$0.0043"],
    [1.86, "$0.019"],
    [35.4, "$0.35"],
    [125_000, "$1,250.00"],
])("formatUnitCost shows %d cents as %s", (cents, expectedText) => {
    expect(formatUnitCost(cents)).toBe(expectedText);
});

test("the cost per result follows the campaign's goal", () => {
    const highlights = listHighlights(buildReport({ views: 9_000, clicks: 200 }));

    expect(formatRows(highlights)).toEqual([
        "Link clicks: 200",
        "Ad spend: $50.00",
        "Cost per link click: $0.25",
    ]);
});

test("zero results have no cost per result", () => {
    expect(formatRows(listHighlights(buildReport({ clicks: 0 })))).toEqual([
        "Link clicks: 0",
        "Ad spend: $50.00",
    ]);
});

test("rates are computed from the figures that are stated", () => {
    expect(formatRows(listMetricRows(buildReport({ impressions: 24_000, clicks: 200 })))).toEqual([
        "Impressions: 24,000",
        "Link clicks: 200",
        "Click rate: 0.83%",
        "Cost per 1,000 impressions: $2.08",
    ]);
});

test("zero impressions have no rates", () => {
    expect(formatRows(listMetricRows(buildReport({ impressions: 0 })))).toEqual(["Impressions: 0"]);
});

test("an import in another currency states its original spend", () => {
    const report = {
        source: "imported",
        platform: "google",
        original_currency: "GBP",
        original_spend: 365.22,
    };

    expect(describeSource(report)).toContain("£365.22, was converted to US dollars");
});

test("a replacement names each replaced measure", () => {
    const replacement = { title: "Final", measures: ["spend_cents", "views", "clicks"] };

    expect(describeReplacement(replacement)).toContain("ad spend, views and link clicks");
});
