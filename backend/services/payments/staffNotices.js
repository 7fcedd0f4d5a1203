import { enqueueJob } from "../../models/jobs.js";
import { listActiveStaff } from "../../models/users.js";

/** Enqueues one job per staff member, so that a retry repeats no colleague's mail. */
export const enqueueStaffNotices = async (trx, taskName, payload) => {
    for (const { id: userId } of await listActiveStaff(trx)) {
        await enqueueJob(trx, taskName, { ...payload, userId });
    }
};

/** `kind` is a key of PAYMENT_ALERTS. */
export const enqueuePaymentAlerts = (trx, payment, kind) =>
    enqueueStaffNotices(trx, "sendPaymentAlert", { campaignId: payment.campaign_id, kind });
