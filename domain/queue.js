import { millisecondsInMinute } from "date-fns/constants";
import { formatDay } from "./dates.js";
import { formatCount } from "./numbers.js";
import { getRunDay } from "./schedule.js";
import { isAwaitingPayment, LIVE_STATUSES } from "./statuses.js";

export const STARTING_SOON_DAYS = 7;
export const REPORT_INTERVAL_DAYS = 7;

export const QUEUE_VIEW_LABELS = {
    mine: "Mine",
    needs_reply: "Needs reply",
    requests: "Requests",
    report_due: "Report due",
    starting_soon: "Starting soon",
    past_end: "Past end date",
    refund_owed: "Refund owed",
};

export const QUEUE_VIEW_IDS = Object.keys(QUEUE_VIEW_LABELS);

/** Formats the time since `timestamp` in its largest whole unit: "5 min", "3 h" or "2 days". */
export const formatWait = (timestamp, now = Date.now()) => {
    const minuteCount = Math.max(1, Math.floor((now - new Date(timestamp)) / millisecondsInMinute));
    const hourCount = Math.floor(minuteCount / 60);
    if (hourCount === 0) return `${minuteCount} min`;
    return hourCount < 24 ? `${hourCount} h` : formatCount(Math.floor(hourCount / 24), "day");
};

/** Says how far a campaign is into its current status. */
export const describeStatusAge = (campaign, now = Date.now()) => {
    const { status, status_changed_at, duration_days } = campaign;
    if (status === "active") {
        const runDay = getRunDay(campaign, now);
        return runDay > duration_days
            ? `Day ${runDay}, planned ${duration_days}`
            : `Day ${runDay} of ${duration_days}`;
    }
    const wait = formatWait(status_changed_at, now);
    if (LIVE_STATUSES.includes(status)) return `Waiting ${wait}`;
    return `${isAwaitingPayment(campaign) ? "Created" : "Ended"} ${wait} ago`;
};

/**
 * Lists what staff must do for a queue `entry`, most urgent first, as `{ view, label }`.
 * A refund owed is absent, because it shows beside the status for both sides.
 */
export const listQueueFlags = (entry, now = Date.now()) => {
    const requestLabel = entry.has_stop_request ? "Stop requested" : "Change requested";
    const describersByView = {
        requests: (wait) => `${requestLabel} · ${wait}`,
        needs_reply: (wait) => `${QUEUE_VIEW_LABELS.needs_reply} · ${wait}`,
        past_end: (wait) => `${QUEUE_VIEW_LABELS.past_end} · ${wait}`,
        starting_soon: () => `Asked to start ${formatDay(entry.preferred_start_date)}`,
        report_due: (wait) => `${QUEUE_VIEW_LABELS.report_due} · ${wait}`,
    };
    return Object.entries(describersByView).flatMap(([view, describeFlag]) => {
        const since = entry[`${view}_since`];
        return since ? [{ view, label: describeFlag(formatWait(since, now)) }] : [];
    });
};
