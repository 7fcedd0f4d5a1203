import { formatCents } from "@cuebrief/domain/money";
import { isCharged } from "@cuebrief/domain/payments";
import { enqueueJob } from "../../models/jobs.js";
import { updatePayment } from "../../models/payments.js";
import { insertUnexpectedCharge } from "../../models/unexpectedCharges.js";
import { listActiveStaff } from "../../models/users.js";
import { issueReceipt } from "../receipts.js";
import { changeCampaignStatus } from "../timeline.js";
import { recordClosedAttempt } from "./attempts.js";

const findMismatchReason = (payment, intent) => {
    if (intent.receivedCents !== payment.amount_cents || intent.currency !== payment.currency) {
        return "wrong_amount";
    }
    return payment.is_open ? null : "closed_attempt";
};

const recordUnexpectedCharge = async (trx, payment, intent, reason) => {
    await insertUnexpectedCharge(trx, {
        payment_id: payment.id,
        amount_cents: intent.receivedCents,
        currency: intent.currency,
        reason,
    });
    // The intent cannot be charged again, so closing the attempt unblocks the correct payment.
    await recordClosedAttempt(
        trx,
        { id: payment.id },
        "The amount charged didn't match the total. The team has been alerted to refund it.",
    );
};

const enqueuePaymentNotices = async (trx, payment) => {
    await enqueueJob(trx, "sendReceiptNotice", { paymentId: payment.id });
    for (const { id: userId } of await listActiveStaff(trx)) {
        await enqueueJob(trx, "sendPaidCampaignNotice", {
            campaignId: payment.campaign_id,
            userId,
        });
    }
};

/**
 * Records a succeeded `intent`. This is the only code that marks a payment succeeded.
 * `campaign` must be locked in `trx`. Returns false if the charge was unexpected.
 */
export const recordCharge = async (trx, { campaign, payment, intent }) => {
    if (isCharged(payment)) return true;

    const mismatchReason = findMismatchReason(payment, intent);
    if (mismatchReason) {
        await recordUnexpectedCharge(trx, payment, intent, mismatchReason);
        return false;
    }

    await updatePayment(trx, payment.id, {
        status: "succeeded",
        is_open: false,
        failure_reason: null,
        succeeded_at: trx.fn.now(),
    });
    await changeCampaignStatus(trx, campaign, {
        toStatus: "paid",
        actor: "processor",
        text: `Payment of ${formatCents(payment.amount_cents)} received.`,
    });
    await enqueuePaymentNotices(trx, payment);
    await issueReceipt(trx, campaign, payment.id);
    return true;
};
