import { formatDate } from "./dates.js";
import { formatCents } from "./money.js";
import { getPlannedEndDate, getRunDay } from "./schedule.js";
import { isFullyRefunded } from "./statuses.js";

const describePreferredStart = ({ preferred_start_date }) =>
    preferred_start_date ? ` You asked to start on ${formatDate(preferred_start_date)}.` : "";

const describeReview = (campaign, title, detail) => ({
    actor: "staff",
    title,
    detail: isFullyRefunded(campaign)
        ? "Your payment was returned in full, so no ads will run. The team will close this campaign."
        : detail + describePreferredStart(campaign),
});

const describeRun = (campaign, now) => {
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

const describeOutcome = (campaign, title, detail) => {
    const isRefundOwed = campaign.refund_owed_cents > 0;
    const refund = ` The team owes you a refund of ${formatCents(campaign.refund_owed_cents)}.`;
    return {
        actor: isRefundOwed ? "staff" : null,
        title: campaign.stopped_by_request ? "Stopped at your request" : title,
        detail: isRefundOwed ? detail + refund : detail,
    };
};

const DESCRIBERS_BY_STATUS = {
    awaiting_payment: () => ({
        actor: "artist",
        title: "Pay to send it to the team",
        detail: "The team reviews your brief once it's paid. You can edit or cancel it before you pay.",
    }),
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

/** Returns `{ actor, title, detail, progress? }` for the artist. `actor` is null once all is done. */
export const describeNextStep = (campaign, now = Date.now()) =>
    DESCRIBERS_BY_STATUS[campaign.status](campaign, now);
