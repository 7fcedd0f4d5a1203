// The refund due is the total that the artist is to get back, so earlier refunds count toward it.
// The refund owed is the part of it that has not been sent yet.

/** Unlike a budget summary's `remaining_cents`, this does not subtract earlier refunds. */
export const getUnspentCents = ({ budget_cents, spent_cents }) =>
    Math.max(0, budget_cents - (spent_cents ?? 0));

/** The refund due for a stop. `budget`, a budget summary, is needed only after launch. */
export const getDefaultRefundDue = (campaign, budget) =>
    campaign.work_started ? getUnspentCents(budget) : campaign.total_cents;

/** Staff enter the amount when they complete or stop a campaign. A rejection owes the total. */
export const isRefundDueEditable = (campaign) =>
    campaign.status === "completed" || campaign.stopped_by_request;
