import fc from "fast-check";
import { expect, test } from "vitest";
import { calculatePrice } from "../pricing.js";

test.each([
    { budgetCents: 20_000, fee_cents: 3_000, total_cents: 23_000 },
    { budgetCents: 5_000, fee_cents: 1_000, total_cents: 6_000 },
    { budgetCents: 6_669, fee_cents: 1_000, total_cents: 7_669 },
    { budgetCents: 6_670, fee_cents: 1_001, total_cents: 7_671 },
])("a budget of $budgetCents cents has a fee of $fee_cents", ({ budgetCents, ...expected }) => {
    expect(calculatePrice(budgetCents)).toMatchObject(expected);
});

test("the fee equals exact integer arithmetic for every budget", () => {
    const property = fc.property(fc.integer({ min: 1, max: 99_999_999 }), (budgetCents) => {
        const exactFeeCents = Number((BigInt(budgetCents) * 15n + 50n) / 100n);

        expect(calculatePrice(budgetCents).fee_cents).toBe(Math.max(1_000, exactFeeCents));
    });
    fc.assert(property, { seed: 1 });
});
