import { enqueueJobPerUser } from "../../models/jobs.js";
import { listActiveStaff } from "../../models/users.js";

/** `kind` is a key of PAYMENT_ALERTS. */
export const enqueuePaymentAlerts = async (trx, payment, kind) => {
    const payload = { campaignId: payment.campaign_id, kind };
    await enqueueJobPerUser(trx, await listActiveStaff(trx), "sendPaymentAlert", payload);
};
