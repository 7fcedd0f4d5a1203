import fc from "fast-check";
import { expect, test } from "vitest";
import { COUNTRY_CODES } from "../countries.js";
import {
    COUNTRY_PRESETS,
    describeShortNotice,
    describeThinBudget,
    getDailyBudgetCents,
    isPastDate,
} from "../guidance.js";
import { MAX_COUNTRY_COUNT } from "../schemas/campaigns.js";

const TODAY = "2027-03-12";

const plans = fc.record({
    budgetCents: fc.integer({ min: 100, max: 200_000 }),
    durationDays: fc.integer({ min: 1, max: 60 }),
    countryCount: fc.integer({ min: 1, max: MAX_COUNTRY_COUNT }),
});

test("the daily budgets add up to the budget, less under a cent a day", () => {
    const property = fc.property(plans, ({ budgetCents, durationDays }) => {
        const plannedCents = getDailyBudgetCents(budgetCents, durationDays) * durationDays;
        expect(plannedCents).toBeLessThanOrEqual(budgetCents);
        expect(plannedCents).toBeGreaterThan(budgetCents - durationDays);
    });
    fc.assert(property, { seed: 1 });
});

test("a budget is thin exactly when it is under $2 a day per country", () => {
    const property = fc.property(plans, (plan) => {
        const budgetCents = 200 * plan.durationDays * plan.countryCount;
        expect(describeThinBudget({ ...plan, budgetCents })).toBeNull();
        expect(describeThinBudget({ ...plan, budgetCents: budgetCents - 1 })).toContain("$1.99");
    });
    fc.assert(property, { seed: 1 });
});

test("a budget is not thin before a country is chosen", () => {
    expect(describeThinBudget({ budgetCents: 100, durationDays: 60, countryCount: 0 })).toBeNull();
});

test.each([
    [null, false],
    ["2027-03-11", false],
    ["2027-03-12", true],
    ["2027-03-14", true],
    ["2027-03-15", false],
])("a start date of %s is short notice: %s", (startDate, isShort) => {
    expect(describeShortNotice(startDate, TODAY) !== null).toBe(isShort);
});

test("yesterday is a past date, and today is not", () => {
    expect([isPastDate("2027-03-11", TODAY), isPastDate(TODAY, TODAY)]).toEqual([true, false]);
});

test("the presets hold known countries, and fit in one campaign together", () => {
    const codes = COUNTRY_PRESETS.flatMap((preset) => preset.codes);

    expect(COUNTRY_CODES).toEqual(expect.arrayContaining(codes));
    expect(codes.length).toBeLessThanOrEqual(MAX_COUNTRY_COUNT);
});
