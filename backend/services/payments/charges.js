import { formatCents } from "@cuebrief/domain/money";
import { isCharged } from "@cuebrief/domain/payments";
import { insertAccountingEntry } from "../../models/accountingEntries.js";
import { enqueueJob, enqueueJobPerUser } from "../../models/jobs.js";
import { updatePayment } from "../../models/payments.js";
import { insertUnexpectedCharge } from "../../models/unexpectedCharges.js";
import { listActiveStaff } from "../../models/users.js";
import { changeCampaignStatus } from "../timeline.js";
import { enqueuePaymentAlerts } from "./alerts.js";
import { recordClosedAttempt } from "./attempts.js";
import { issueReceipt } from "./receipts.js";

const findMismatchReason = (payment, intent) => {
    if (intent.receivedCents !== payment.amount_cents || intent.currency !== payment.currency) {
        return "wrong_amount";
    }
    return payment.is_open ? null : "closed_attempt";
};

const recordUnexpectedCharge = async (trx, payment, intent, reason) => {
    const isInserted = await insertUnexpectedCharge(trx, {
        payment_id: payment.id,
        amount_cents: intent.receivedCents,
        currency: intent.currency,
        reason,
    });
    if (!isInserted) return;

    await enqueuePaymentAlerts(trx, payment, reason);
    // The intent cannot be charged again, so closing the attempt unblocks the correct payment.
    await recordClosedAttempt(
        trx,
        { id: payment.id },
        "The amount charged didn't match the total. The team has been alerted to refund it.",
    );
};

/**
 * Records a succeeded `intent`. This is the only code that marks a payment succeeded.
 * `campaign` must be locked in `trx`. Returns false if the charge was unexpected.
 */
export const recordCharge = async (trx, { campaign, payment, intent, occurredAt }) => {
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
        succeeded_at: occurredAt,
    });
    await changeCampaignStatus(trx, campaign, {
        toStatus: "paid",
        actor: "processor",
        text: `Payment of ${formatCents(payment.amount_cents)} received.`,
    });
    await insertAccountingEntry(trx, {
        payment_id: payment.id,
        kind: "payment",
        processor_id: intent.id,
        budget_cents: campaign.ad_budget_cents,
        fee_cents: campaign.fee_cents,
        occurred_at: occurredAt,
    });
    await enqueueJob(trx, "sendReceiptNotice", { paymentId: payment.id });
    const staff = await listActiveStaff(trx);
    await enqueueJobPerUser(trx, staff, "sendPaidCampaignNotice", { campaignId: campaign.id });
    // Last, because numbering a receipt holds a global lock until the transaction ends.
    await issueReceipt(trx, campaign, payment.id);
    return true;
};
