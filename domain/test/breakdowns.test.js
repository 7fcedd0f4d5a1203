import { expect, test } from "vitest";
import {
    buildDailySeries,
    listBreakdownMeasures,
    rankRegions,
    reconcileBreakdowns,
} from "../breakdowns.js";
import { buildMetrics } from "../figures.js";

const REPORT = {
    period_start: "2026-03-01",
    period_end: "2026-03-07",
    spend_cents: 900,
    metrics: buildMetrics({ clicks: 100 }),
    by_day: [
        { date: "2026-03-01", spend_cents: 300, clicks: 40, views: 0 },
        { date: "2026-03-03", spend_cents: 600, clicks: 60, views: 0 },
    ],
    by_region: [
        { name: "Canada", clicks: 20 },
        { name: "Brazil", clicks: 70 },
    ],
};

test("the goal's result is offered first, and an all-zero measure never", () => {
    expect(listBreakdownMeasures(REPORT.by_day, "link_traffic")).toEqual(["clicks", "spend_cents"]);
});

test("a day that the file omitted is a gap in the series", () => {
    expect(buildDailySeries(REPORT.by_day, "clicks")).toEqual([
        { date: "2026-03-01", value: 40 },
        { date: "2026-03-02", value: null },
        { date: "2026-03-03", value: 60 },
    ]);
});

test("regions are ranked by their share of the report's total", () => {
    expect(rankRegions(REPORT, "clicks")).toEqual([
        { name: "Brazil", value: 70, share: 0.7 },
        { name: "Canada", value: 20, share: 0.2 },
    ]);
});

test("a breakdown is dropped when its only measure is revised", () => {
    const revision = { ...REPORT, metrics: buildMetrics({ clicks: 80 }) };

    expect(reconcileBreakdowns(REPORT, revision).by_region).toEqual([]);
});

test("the days are dropped when the revised period excludes one", () => {
    const revision = { ...REPORT, period_start: "2026-03-02" };

    expect(reconcileBreakdowns(REPORT, revision).by_day).toEqual([]);
});
