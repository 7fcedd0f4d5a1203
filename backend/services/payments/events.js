import { lockCampaign } from "../../models/campaigns.js";
import {
    allocateSnapshotVersion,
    findPayment,
    findPaymentByIntent,
    updateOpenPayment,
} from "../../models/payments.js";
import { findProcessorEvent, insertProcessorEvent } from "../../models/processorEvents.js";
import { recordAdjustments } from "./adjustments.js";
import { recordClosedAttempt } from "./attempts.js";
import { recordCharge } from "./charges.js";

// The payment stays open, because a declined intent can still succeed with another card.
const recordDecline = (trx, { payment, intent }) =>
    updateOpenPayment(
        trx,
        { id: payment.id },
        { status: "failed", failure_reason: intent.declineReason ?? "The card was declined." },
    );

const recordCancellation = (trx, { payment, intent }) =>
    recordClosedAttempt(trx, { id: payment.id }, intent.declineReason);

const RECORDERS_BY_KIND = {
    succeeded: recordCharge,
    declined: recordDecline,
    cancelled: recordCancellation,
    adjusted: recordAdjustments,
};

// The version is allocated before the read, so that a slow read never overwrites a later one.
const fetchVersionedSnapshot = async ({ db, processor }, intentId) => {
    const version = await allocateSnapshotVersion(db);
    return { ...(await processor.fetchSnapshot(intentId)), version };
};

/** Applies a verified event exactly once, whether the webhook or the sweep received it. */
export const applyProcessorEvent = async (context, { id, kind, createdAt, intentId, intent }) => {
    const { db } = context;
    const matchedPayment = intentId && (await findPaymentByIntent(db, intentId));
    if (!matchedPayment || (await findProcessorEvent(db, id))) return;

    const snapshot = kind === "adjusted" ? await fetchVersionedSnapshot(context, intentId) : null;
    await db.transaction(async (trx) => {
        const campaign = await lockCampaign(trx, matchedPayment.campaign_id);
        if (!(await insertProcessorEvent(trx, id))) return;
        const payment = await findPayment(trx, matchedPayment.id);
        const details = { campaign, payment, intent, snapshot, occurredAt: createdAt };
        await RECORDERS_BY_KIND[kind](trx, details);
    });
};
