import { sweepPayments } from "../services/payments/sweep.js";
import * as accountMail from "./accountMail.js";
import * as campaignNotices from "./campaignNotices.js";
import { deleteExpiredRecords } from "./cleanup.js";
import * as messageNotices from "./messageNotices.js";
import * as paymentNotices from "./paymentNotices.js";
import { unlockAbandonedJobs } from "./recovery.js";
import * as reportNotices from "./reportNotices.js";

/** Each task is called as `task(context, payload)` and is enqueued by its exported name. */
export const TASKS = {
    ...accountMail,
    ...campaignNotices,
    ...messageNotices,
    ...paymentNotices,
    ...reportNotices,
    deleteExpiredRecords,
    sweepPayments,
    unlockAbandonedJobs,
};

// A recurring job is not retried, because its next run does the same work.
export const CRONTAB = `
* * * * * sweepPayments ?max=1&jobKey=sweepPayments
* * * * * unlockAbandonedJobs ?max=1&jobKey=unlockAbandonedJobs
0 * * * * deleteExpiredRecords ?max=1&jobKey=deleteExpiredRecords
`;
