// An adjustment is a refund or a dispute: money that moves after the charge.
import { formatCents } from "@cuebrief/domain/money";
import { getReturnedCents, sumReturnedCents } from "@cuebrief/domain/payments";
import { insertAccountingEntry } from "../../models/accountingEntries.js";
import { updateCampaign } from "../../models/campaigns.js";
import { findDispute, upsertDispute } from "../../models/disputes.js";
import { enqueueJob } from "../../models/jobs.js";
import { updatePayment } from "../../models/payments.js";
import { findRefund, upsertRefund } from "../../models/refunds.js";
import { updateUnexpectedCharge } from "../../models/unexpectedCharges.js";
import { addTimelineNote } from "../timeline.js";
import { enqueuePaymentAlerts } from "./alerts.js";
import { recordCharge } from "./charges.js";

const describeRefund = ({ amount_cents, status }) => {
    const amount = formatCents(amount_cents);
    return status === "failed"
        ? `A refund of ${amount} didn't reach the card. The team will arrange it again.`
        : `A refund of ${amount} was sent to the card that paid. Banks take 5 to 10 business days to show it.`;
};

const describeDispute = ({ amount_cents, status }) => {
    const amount = formatCents(amount_cents);
    return {
        open: `The card's bank opened a dispute over ${amount} of the payment.`,
        won: `The dispute over ${amount} is closed, and the payment stands.`,
        lost: `The dispute is closed, and the bank returned ${amount} to the card.`,
    }[status];
};

/** Returns what the agency gains, or as a negative loses, when `stored` becomes `current`. */
const calculateBalanceChange = (stored, current) =>
    (stored ? getReturnedCents(stored) : 0) - getReturnedCents(current);

const recordRefund = async (trx, payment, refund) => {
    const storedRefund = await findRefund(trx, refund.id);
    if (storedRefund?.status === refund.status) return;

    const hasFailed = refund.status === "failed";
    await upsertRefund(trx, {
        ...refund,
        payment_id: payment.id,
        failed_at: hasFailed ? trx.fn.now() : null,
    });
    const changeCents = calculateBalanceChange(storedRefund, refund);
    if (changeCents !== 0) {
        await insertAccountingEntry(trx, {
            payment_id: payment.id,
            kind: hasFailed ? "refund_reversal" : "refund",
            processor_id: refund.id,
            refund_cents: changeCents,
            occurred_at: hasFailed ? trx.fn.now() : refund.created_at,
        });
    }
    // A pending refund was already announced, so its success needs no second note.
    if (storedRefund && !hasFailed) return;

    const text = describeRefund(refund);
    await addTimelineNote(trx, payment.campaign_id, { text });
    await enqueueJob(trx, "sendRefundNotice", { campaignId: payment.campaign_id, hasFailed, text });
    if (hasFailed) await enqueuePaymentAlerts(trx, payment, "failed_refund");
};

const recordDispute = async (trx, payment, dispute) => {
    const storedDispute = await findDispute(trx, dispute.id);
    if (storedDispute?.status === dispute.status) return;

    const isOpen = dispute.status === "open";
    await upsertDispute(trx, {
        ...dispute,
        payment_id: payment.id,
        closed_at: isOpen ? null : trx.fn.now(),
    });
    const changeCents = calculateBalanceChange(storedDispute, dispute);
    if (changeCents !== 0) {
        await insertAccountingEntry(trx, {
            payment_id: payment.id,
            kind: changeCents < 0 ? "chargeback" : "chargeback_reversal",
            processor_id: dispute.id,
            chargeback_cents: changeCents,
            occurred_at: trx.fn.now(),
        });
    }
    await addTimelineNote(trx, payment.campaign_id, { text: describeDispute(dispute) });
    if (isOpen) await enqueuePaymentAlerts(trx, payment, "open_dispute");
};

/** Makes our records equal the processor's `snapshot`. `campaign` must be locked in `trx`. */
export const recordAdjustments = async (trx, { campaign, payment, snapshot }) => {
    const { intent, refunds, disputes, version } = snapshot;
    if (version < payment.snapshot_version || !intent.isSucceeded) return;
    await updatePayment(trx, payment.id, { snapshot_version: version });

    const refundedCents = sumReturnedCents(refunds);
    const chargedBackCents = sumReturnedCents(disputes);
    // A refund's event can arrive before the event of its charge. An intent has no time of charge,
    // so the time of the last Pay request is used.
    const charge = { campaign, payment, intent, occurredAt: payment.attempted_at };
    if (!(await recordCharge(trx, charge))) {
        const changes = { returned_cents: refundedCents + chargedBackCents };
        await updateUnexpectedCharge(trx, payment.id, changes);
        return;
    }

    for (const refund of refunds) await recordRefund(trx, payment, refund);
    for (const dispute of disputes) await recordDispute(trx, payment, dispute);
    await updatePayment(trx, payment.id, {
        refunded_cents: refundedCents,
        status: refundedCents === payment.amount_cents ? "refunded" : "succeeded",
    });
    await updateCampaign(trx, campaign.id, {
        refunded_cents: refundedCents,
        charged_back_cents: chargedBackCents,
    });
};
