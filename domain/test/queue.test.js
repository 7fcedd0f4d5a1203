import fc from "fast-check";
import { expect, test } from "vitest";
import { describeStatusAge, formatWait, listQueueFlags } from "../queue.js";
import { getDefaultRefundDue } from "../refundDue.js";

const NOW = Date.parse("2027-03-10T12:00:00Z");

const getTimeMinutesAgo = (minuteCount) => new Date(NOW - minuteCount * 60_000).toISOString();

test.for([
    [-5, "1 min"],
    [59, "59 min"],
    [60, "1 h"],
    [1_439, "23 h"],
    [1_440, "1 day"],
    [4_400, "3 days"],
])("a wait of %i minutes reads “%s”", ([minuteCount, expectedText]) => {
    expect(formatWait(getTimeMinutesAgo(minuteCount), NOW)).toBe(expectedText);
});

test.for([
    ["paid", "Waiting 3 days"],
    ["active", "Day 4 of 14"],
    ["completed", "Ended 3 days ago"],
])("three days after becoming %s, a campaign reads “%s”", ([status, expectedText]) => {
    const time = getTimeMinutesAgo(4_400);
    const campaign = { status, status_changed_at: time, started_at: time, duration_days: 14 };

    expect(describeStatusAge(campaign, NOW)).toBe(expectedText);
});

test("a stop request is flagged before anything else", () => {
    const entry = {
        report_due_since: getTimeMinutesAgo(3_000),
        needs_reply_since: null,
        requests_since: getTimeMinutesAgo(20),
        has_stop_request: true,
    };

    expect(listQueueFlags(entry, NOW).map(({ label }) => label)).toEqual([
        "Stop requested · 20 min",
        "Report due · 2 days",
    ]);
});

test("the default refund after launch stays within the budget, also after an overspend", () => {
    const budgets = fc.record({ budget_cents: fc.nat(), spent_cents: fc.option(fc.nat()) });

    fc.assert(
        fc.property(budgets, (budget) => {
            const dueCents = getDefaultRefundDue({ work_started: true }, budget);
            expect(dueCents).toBeGreaterThanOrEqual(0);
            expect(dueCents).toBeLessThanOrEqual(budget.budget_cents);
        }),
        { seed: 1 },
    );
});
