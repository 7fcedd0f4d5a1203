export const STATUS_LABELS = {
    awaiting_payment: "Awaiting payment",
    paid: "Paid",
    in_review: "In review",
    active: "Active",
    completed: "Completed",
    cancelled: "Cancelled",
    rejected: "Rejected",
};

export const STATUS_IDS = Object.keys(STATUS_LABELS);

export const UNPAID_STATUSES = ["awaiting_payment", "cancelled"];

/** Paid for and not finished. */
export const LIVE_STATUSES = ["paid", "in_review", "active"];

// from status -> to status -> the actor that may make the transition
const TRANSITIONS = {
    awaiting_payment: { paid: "processor", cancelled: "artist" },
    paid: { in_review: "staff" },
    in_review: { active: "staff", rejected: "staff" },
    active: { completed: "staff" },
};

export const listNextStatuses = (status, actor) =>
    STATUS_IDS.filter((nextStatus) => TRANSITIONS[status]?.[nextStatus] === actor);

export const isAwaitingPayment = (campaign) =>
    campaign.status === "awaiting_payment" && !campaign.work_started;

/** Returns the cents that have gone back to the card, by refund or chargeback. */
export const getReturnedTotal = (campaign) => campaign.refunded_cents + campaign.charged_back_cents;

export const isFullyRefunded = (campaign) => getReturnedTotal(campaign) >= campaign.total_cents;
