import { formatDate } from "./dates.js";
import { formatCents } from "./money.js";
import { getPlannedEndDate, getRunDay } from "./schedule.js";
import { getReturnedTotal, isFullyRefunded, LIVE_STATUSES } from "./statuses.js";

const UNPAID_STEP = {
    actor: "artist",
    title: "Pay to send it to the team",
    detail: "The team reviews your brief once it's paid. Until then you can edit or cancel it.",
};

// The server cannot tell a sheet that is still open from a charge that is not confirmed yet.
const PENDING_PAYMENT_STEP = {
    actor: "artist",
    title: "Payment not confirmed yet",
    detail: "If you finished paying, this updates by itself. If not, resume the payment, or discard it to edit your brief. You're never charged twice.",
};

export const hasOpenRequest = (requests, kind) =>
    requests.some((request) => request.kind === kind && request.status === "open");

const describePreferredStart = ({ preferred_start_date }) =>
    preferred_start_date ? ` You asked to start on ${formatDate(preferred_start_date)}.` : "";

const describeReview = (campaign, title, detail) => ({
    actor: "staff",
    title,
    detail: isFullyRefunded(campaign)
        ? "Your payment was returned in full, so no ads will run. The team will close this campaign."
        : detail + describePreferredStart(campaign),
});

const describeRun = (campaign, { now }) => {
    const { duration_days } = campaign;
    const runDay = getRunDay(campaign, now);
    const endDate = formatDate(getPlannedEndDate(campaign));
    const isOverdue = runDay > duration_days;
    return {
        actor: "staff",
        title: isOverdue ? "Wrapping up" : `Day ${runDay} of ${duration_days}`,
        progress: runDay / duration_days,
        detail: isOverdue
            ? `The planned run ended on ${endDate}. The team will report and close the campaign.`
            : `The team is running your ads until about ${endDate}, and publishes reports here.`,
    };
};

const describeRefund = (campaign) => {
    const returnedCents = getReturnedTotal(campaign);
    const owedCents = campaign.refund_owed_cents;
    const returned =
        returnedCents > 0 ? ` ${formatCents(returnedCents)} was sent back to your card.` : "";
    const owed =
        owedCents > 0
            ? ` The team owes you a refund of ${formatCents(owedCents)}, and will send it to the card that paid.`
            : "";
    return returned + owed;
};

const describeOutcome = (campaign, title, detail) => ({
    actor: campaign.refund_owed_cents > 0 ? "staff" : null,
    title: campaign.stopped_by_request ? "Stopped at your request" : title,
    detail: detail + describeRefund(campaign),
});

const DESCRIBERS_BY_STATUS = {
    awaiting_payment: (_campaign, { payments }) =>
        payments.some(({ status }) => status === "pending") ? PENDING_PAYMENT_STEP : UNPAID_STEP,
    paid: (campaign) =>
        describeReview(
            campaign,
            "Waiting for review",
            "We have your payment. A person checks your brief next.",
        ),
    in_review: (campaign) =>
        describeReview(
            campaign,
            "The team is checking your brief",
            "They'll launch your ads, or explain why they can't and refund you.",
        ),
    active: describeRun,
    completed: (campaign) => describeOutcome(campaign, "Campaign finished", "Your ads have ended."),
    rejected: (campaign) =>
        describeOutcome(
            campaign,
            "The team couldn't run this",
            "No ads ran. The team's note is on the timeline.",
        ),
    cancelled: (campaign) =>
        describeOutcome(
            campaign,
            "You cancelled this campaign",
            "No ads ran, and you weren't charged.",
        ),
};

const listNotes = (campaign, { payments, requests }) => {
    const disputes = payments.flatMap((payment) => payment.disputes);
    return [
        hasOpenRequest(requests, "change") &&
            "Your change request is waiting for the team's answer",
        disputes.some(({ status }) => status === "open") &&
            "The card's bank has an open dispute over this payment",
        !campaign.work_started && "Created does not mean advertising has started",
    ].filter(Boolean);
};

/**
 * Returns `{ actor, title, detail, notes, progress? }` for the artist. `actor` is null once all is
 * done. `payments` and `requests` are those of `campaign`.
 */
export const describeNextStep = (
    campaign,
    { payments = [], requests = [], now = Date.now() } = {},
) => {
    const nextStep = {
        ...DESCRIBERS_BY_STATUS[campaign.status](campaign, { payments, now }),
        notes: listNotes(campaign, { payments, requests }),
    };
    if (!LIVE_STATUSES.includes(campaign.status) || !hasOpenRequest(requests, "stop"))
        return nextStep;

    return {
        ...nextStep,
        detail: "You asked to stop. The campaign carries on until the team accepts and confirms any refund.",
    };
};
