export const FEE_PERCENT = 15;
export const MIN_FEE_CENTS = 1_000;

export const calculatePrice = (budgetCents) => {
    const feeCents = Math.max(MIN_FEE_CENTS, Math.round((budgetCents * FEE_PERCENT) / 100));
    return {
        ad_budget_cents: budgetCents,
        fee_cents: feeCents,
        total_cents: budgetCents + feeCents,
    };
};
