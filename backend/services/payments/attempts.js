// No function here holds a database connection while it waits for the processor.
import { formatCents } from "@cuebrief/domain/money";
import { ALREADY_CHARGED_MESSAGE, isCharged } from "@cuebrief/domain/payments";
import { ConflictError } from "../../errors.js";
import { lockCampaign } from "../../models/campaigns.js";
import {
    findOpenPayment,
    findPayment,
    insertPayment,
    updateOpenPayment,
} from "../../models/payments.js";
import { assertAwaitingPayment } from "../timeline.js";

const CANCELLED_REASON = "The payment was cancelled before the card was charged.";

/**
 * Records that the open payment matching `conditions` can no longer be charged.
 * Without a `reason`, the reason of an earlier decline is kept.
 */
export const recordClosedAttempt = (db, conditions, reason) =>
    updateOpenPayment(db, conditions, {
        status: "failed",
        is_open: false,
        failure_reason: reason ?? db.raw("coalesce(failure_reason, ?)", [CANCELLED_REASON]),
    });

/**
 * Makes a payment's intent unchargeable, and only then records the payment as failed.
 * Returns false, and changes nothing, if the card was charged first.
 */
export const closeAttempt = async ({ db, processor }, paymentId) => {
    // A client secret is sent only after its intent is stored, so nothing can charge this one.
    if (await recordClosedAttempt(db, { id: paymentId, provider_intent_id: null })) return true;

    const payment = await findPayment(db, paymentId);
    if (!payment.is_open) return !isCharged(payment);

    const intent = await processor.cancelIntent(payment.provider_intent_id);
    if (intent.isCancelled) await recordClosedAttempt(db, { id: paymentId }, intent.declineReason);
    return intent.isCancelled;
};

export const closeAttemptOrThrow = async (context, paymentId) => {
    if (!(await closeAttempt(context, paymentId))) throw new ConflictError(ALREADY_CHARGED_MESSAGE);
};

/** Returns the campaign with its open payment, which is recorded first if there is none. */
const reservePayment = (db, campaignId, expectedTotalCents) =>
    db.transaction(async (trx) => {
        const campaign = await lockCampaign(trx, campaignId);
        assertAwaitingPayment(campaign, "charged");
        if (expectedTotalCents !== undefined && expectedTotalCents !== campaign.total_cents) {
            const total = formatCents(campaign.total_cents);
            throw new ConflictError(`This campaign was changed. Its total is now ${total}.`);
        }
        const payment =
            (await findOpenPayment(trx, campaignId)) ??
            (await insertPayment(trx, {
                campaign_id: campaignId,
                user_id: campaign.user_id,
                amount_cents: campaign.total_cents,
                currency: campaign.currency,
            }));
        return { campaign, payment };
    });

const fetchOrCreateIntent = async ({ db, processor }, campaign, payment) => {
    if (payment.provider_intent_id) return processor.fetchIntent(payment.provider_intent_id);
    try {
        return await processor.createIntent(payment, campaign.reference);
    } catch (error) {
        // The processor replays an error for the same idempotency key, so a retry needs a new one.
        await recordClosedAttempt(
            db,
            { id: payment.id, provider_intent_id: null },
            "The card processor couldn't be reached. The card was not charged.",
        );
        throw error;
    }
};

/** Resumes the pending attempt or starts a new one. Returns `{ paymentId, clientSecret }`. */
export const startAttempt = async (context, campaignId, expectedTotalCents) => {
    const { campaign, payment } = await reservePayment(context.db, campaignId, expectedTotalCents);
    const isDeclined = payment.status === "failed";
    const intent = isDeclined ? null : await fetchOrCreateIntent(context, campaign, payment);
    if (isDeclined || intent.isCancelled) {
        await closeAttemptOrThrow(context, payment.id);
        return startAttempt(context, campaignId, expectedTotalCents);
    }
    if (intent.isSucceeded) throw new ConflictError(ALREADY_CHARGED_MESSAGE);

    const changes = { provider_intent_id: intent.id, attempted_at: new Date() };
    if (!(await updateOpenPayment(context.db, { id: payment.id }, changes))) {
        // The attempt was closed while its intent was being created, so nothing has cancelled it.
        await context.processor.cancelIntent(intent.id);
        throw new ConflictError("This payment was finished or discarded on another device.");
    }
    return { paymentId: payment.id, clientSecret: intent.clientSecret };
};
