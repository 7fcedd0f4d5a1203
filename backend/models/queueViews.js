// The SQL of each queue view, over campaigns left-joined to conversations. `condition` serves the
// view's filter, its count and the flag on each row. `since` is when the campaign entered the view.
import { REPORT_INTERVAL_DAYS, STARTING_SOON_DAYS } from "@cuebrief/domain/queue";
import { LIVE_STATUSES } from "@cuebrief/domain/statuses";

/** Compares ranks, because only queue_rank is indexed. `statuses` must be from STATUS_IDS. */
export const buildStatusCondition = (...statuses) =>
    `queue_rank in (${statuses.map((status) => `get_queue_rank('${status}')`).join()})`;

const createDeadlineView = (condition, deadline) => ({
    condition: `${condition} and ${deadline} <= now()`,
    since: deadline,
});

// Run days are 24-hour periods, as in getRunDay. A '1 day' interval would follow daylight saving.
const RUN_DAY = "interval '24 hours'";
const PLANNED_END = `(started_at + duration_days * ${RUN_DAY})`;

const LAST_REPORT_TIME = "(select max(published_at) from reports where campaign_id = campaigns.id)";

// A report is due after each interval without one, and at the planned end.
const NEXT_REPORT_DEADLINE = `(
    select least(
        reported_at + ${REPORT_INTERVAL_DAYS} * ${RUN_DAY},
        case when reported_at < ${PLANNED_END} then ${PLANNED_END} end
    )
    from greatest(started_at, ${LAST_REPORT_TIME}) as reported_at
)`;

export const OPEN_REQUESTS =
    "campaign_requests where campaign_id = campaigns.id and status = 'open'";

export const QUEUE_VIEWS = {
    mine: { condition: `${buildStatusCondition(...LIVE_STATUSES)} and assignee_id = :staffId` },
    needs_reply: { condition: "awaiting_reply_since is not null", since: "awaiting_reply_since" },
    requests: {
        condition: `exists (select from ${OPEN_REQUESTS})`,
        since: `(select min(created_at) from ${OPEN_REQUESTS})`,
    },
    report_due: createDeadlineView(buildStatusCondition("active"), NEXT_REPORT_DEADLINE),
    starting_soon: createDeadlineView(
        buildStatusCondition("paid", "in_review"),
        `((preferred_start_date - ${STARTING_SOON_DAYS})::timestamp at time zone 'UTC')`,
    ),
    past_end: createDeadlineView(buildStatusCondition("active"), PLANNED_END),
    refund_owed: { condition: "refund_owed_cents > 0", since: "status_changed_at" },
};
