import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { addCalendarDays } from "../dates.js";
import { buildMetrics } from "../figures.js";
import { calculateTotals, findPublishError, findReplacements, summarizeBudget } from "../spend.js";

const CAMPAIGN = {
    status: "active",
    goal: "views",
    ad_budget_cents: 20_000,
    refunded_cents: 0,
    charged_back_cents: 0,
};

/** Builds reports in order of publication. `days` are the first and last day of March 2026. */
const buildReports = (...reports) =>
    reports.map(({ days: [firstDay, lastDay], ...fields }, index) => ({
        id: `report-${index}`,
        title: `Report ${index}`,
        status: "published",
        platform: "meta",
        period_start: addCalendarDays("2026-02-28", firstDay),
        period_end: addCalendarDays("2026-02-28", lastDay),
        spend_cents: null,
        metrics: buildMetrics(fields.figures ?? {}),
        created_at: new Date(0),
        published_at: new Date(index),
        ...fields,
    }));

const sumReports = (...reports) => calculateTotals(CAMPAIGN, buildReports(...reports));

const WEEK_1 = { days: [1, 7], spend_cents: 100, figures: { views: 10 } };
const WEEK_2 = { days: [8, 14], spend_cents: 200, figures: { views: 30 } };

describe("calculateTotals", () => {
    test.each([
        ["separate periods add up", [WEEK_1, WEEK_2], 300],
        ["platforms add up", [WEEK_1, { ...WEEK_1, platform: "google" }], 200],
        [
            "a containing report replaces others",
            [{ days: [1, 14], spend_cents: 290 }, WEEK_1, WEEK_2],
            290,
        ],
        ["the later of two equal periods counts", [WEEK_1, { ...WEEK_1, spend_cents: 90 }], 90],
        ["a report without spend replaces none", [WEEK_1, WEEK_2, { days: [1, 14] }], 300],
        ["a stated zero replaces spend", [WEEK_1, { days: [1, 14], spend_cents: 0 }], 0],
        ["a draft does not count", [{ ...WEEK_1, status: "draft" }], null],
    ])("%s", (_name, reports, expectedCents) => {
        expect(sumReports(...reports).spent_cents).toBe(expectedCents);
    });

    test("a containing report keeps the figures that it does not state", () => {
        const final = { days: [1, 14], figures: { clicks: 4 } };

        expect(sumReports(WEEK_1, WEEK_2, final).figures).toEqual({ views: 40, clicks: 4 });
    });

    test("of two partly overlapping reports, the longer one counts", () => {
        const longerReport = { days: [5, 14], figures: { views: 25 } };

        expect(sumReports(longerReport, WEEK_1).figures).toEqual({ views: 25 });
    });

    test("cost per result uses only reports that state both terms", () => {
        const totals = sumReports(WEEK_1, { days: [8, 14], spend_cents: 900 });

        expect(totals).toMatchObject({ result_spend_cents: 100, result_count: 10 });
    });

    test("no day counts twice, whatever the periods", () => {
        const day = fc.integer({ min: 1, max: 12 });
        const period = fc.tuple(day, day).map((days) => days.toSorted((a, b) => a - b));
        // Day n has 10 ** (n - 1) views, so each digit of the total says how often its day counted.
        const buildReport = (days) => ({
            days,
            figures: { views: (10 ** days[1] - 10 ** (days[0] - 1)) / 9 },
        });

        fc.assert(
            fc.property(fc.array(period, { minLength: 1, maxLength: 9 }), (periods) => {
                const { figures } = sumReports(...periods.map(buildReport));
                expect(String(figures.views)).toMatch(/^1[01]*$/);
            }),
            { seed: 1, numRuns: 300 },
        );
    });
});

describe("summarizeBudget", () => {
    test("spend is unknown until a report states it", () => {
        const budget = summarizeBudget(CAMPAIGN, buildReports({ days: [1, 7] }));

        expect(budget).toMatchObject({ spent_cents: null, as_of: null });
    });

    test("as_of is the last day with reported spend", () => {
        const reports = buildReports(WEEK_2, WEEK_1, { days: [15, 21] });

        expect(summarizeBudget(CAMPAIGN, reports).as_of).toBe("2026-03-14");
    });

    test("refunds and chargebacks reduce what remains", () => {
        const campaign = { ...CAMPAIGN, refunded_cents: 9_000, charged_back_cents: 900 };

        expect(summarizeBudget(campaign, buildReports(WEEK_1)).remaining_cents).toBe(10_000);
    });

    test("an overspend leaves zero remaining", () => {
        const budget = summarizeBudget(CAMPAIGN, buildReports({ ...WEEK_1, spend_cents: 20_450 }));

        expect(budget).toMatchObject({ spent_cents: 20_450, remaining_cents: 0 });
    });
});

test("findReplacements lists only the measures that were replaced", () => {
    const replacements = findReplacements(
        buildReports(WEEK_1, { days: [1, 14], spend_cents: 290 }),
    );

    expect([...replacements]).toEqual([
        ["report-0", { id: "report-1", title: "Report 1", measures: ["spend_cents"] }],
    ]);
});

describe("findPublishError", () => {
    const OVERLAP = { days: [7, 10], spend_cents: 50 };

    const findError = (existing, candidate) => {
        const reports = buildReports(existing, candidate);
        return findPublishError(CAMPAIGN, reports[1], reports);
    };

    test("names the report that shares a day", () => {
        expect(findError(WEEK_1, OVERLAP)).toContain(
            "“Report 0” (Mar 1, 2026 – Mar 7, 2026) on Meta Ads",
        );
    });

    test.each([
        ["the next period", WEEK_1, WEEK_2],
        ["a containing period", WEEK_1, { ...OVERLAP, days: [1, 10] }],
        ["a contained period", WEEK_1, { ...OVERLAP, days: [2, 7] }],
        ["an overlap on another platform", WEEK_1, { ...OVERLAP, platform: "tiktok" }],
        ["an overlap that states no spend", WEEK_1, { ...OVERLAP, spend_cents: null }],
        ["an overlap with a report without spend", { days: [1, 7] }, OVERLAP],
        ["an overlap with a draft", { ...WEEK_1, status: "draft" }, OVERLAP],
    ])("allows %s", (_name, existing, candidate) => {
        expect(findError(existing, candidate)).toBeNull();
    });
});
