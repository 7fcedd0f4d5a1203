// The refund due is the total that the artist is to get back, so earlier refunds count toward it.
// The refund owed is the part of it that has not been sent yet.

export const getReturnedCents = (campaign) => campaign.refunded_cents + campaign.charged_back_cents;

/** The total before launch, and the unspent budget after. `budget` is a budget summary. */
export const getDefaultRefundDue = (campaign, budget) =>
    campaign.work_started
        ? Math.max(0, budget.budget_cents - (budget.spent_cents ?? 0))
        : campaign.total_cents;

/** Staff enter the amount when they complete or stop a campaign. A rejection owes the total. */
export const isRefundDueEditable = (campaign) =>
    campaign.status === "completed" || campaign.stopped_by_request;
