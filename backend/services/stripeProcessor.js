import { fromUnixTime } from "date-fns/fromUnixTime";
import { getUnixTime } from "date-fns/getUnixTime";
import Stripe from "stripe";
import { isLiveKey } from "../config/settings.js";
import { HttpError, UnavailableError } from "../errors.js";

// With one retry, a caller waits about 8 s at most. The client's defaults allow 240 s.
const REQUEST_TIMEOUT_MS = 4_000;
const PAGE_SIZE = 100;
const MAX_RECORDS_PER_INTENT = 10_000;

const EVENT_KINDS = new Map([
    ["payment_intent.succeeded", "succeeded"],
    ["payment_intent.payment_failed", "declined"],
    ["payment_intent.canceled", "cancelled"],
    ["charge.refunded", "adjusted"],
    ["refund.created", "adjusted"],
    ["refund.updated", "adjusted"],
    ["refund.failed", "adjusted"],
    ["charge.dispute.created", "adjusted"],
    ["charge.dispute.updated", "adjusted"],
    ["charge.dispute.closed", "adjusted"],
]);

const FINAL_REFUND_STATUSES = { succeeded: "succeeded", failed: "failed", canceled: "failed" };
const FINAL_DISPUTE_STATUSES = {
    won: "won",
    warning_closed: "won",
    prevented: "won",
    lost: "lost",
};

const convertIntent = (intent) => ({
    id: intent.id,
    clientSecret: intent.client_secret,
    isCancelled: intent.status === "canceled",
    isSucceeded: intent.status === "succeeded",
    receivedCents: intent.amount_received,
    currency: intent.currency.toUpperCase(),
    declineReason: intent.last_payment_error?.message,
});

const convertAdjustment = ({ id, amount, created }, status) => ({
    id,
    amount_cents: amount,
    status,
    created_at: fromUnixTime(created),
});

const convertRefund = (refund) =>
    convertAdjustment(refund, FINAL_REFUND_STATUSES[refund.status] ?? "pending");

const convertDispute = (dispute) =>
    convertAdjustment(dispute, FINAL_DISPUTE_STATUSES[dispute.status] ?? "open");

const convertEvent = ({ id, type, created, data: { object } }) => {
    const event = { id, kind: EVENT_KINDS.get(type), createdAt: fromUnixTime(created) };
    return event.kind === "adjusted"
        ? { ...event, intentId: object.payment_intent }
        : { ...event, intentId: object.id, intent: convertIntent(object) };
};

const throwUnavailable = (cause) => {
    const message = "We couldn't reach the card processor, so nothing changed. Try again shortly.";
    throw new UnavailableError(message, cause);
};

// After a switch from test to live keys, an open attempt's intent no longer exists. It cannot be
// charged, so it counts as cancelled; otherwise it would lock its campaign forever.
const recoverMissingIntent = (error) =>
    error.code === "resource_missing" ? { isCancelled: true } : throwUnavailable(error);

/** The card processor interface, on Stripe. `clientOptions` go to the Stripe client. */
export const createStripeProcessor = (settings, clientOptions = {}) => {
    const stripe = new Stripe(settings.STRIPE_SECRET_KEY, {
        timeout: REQUEST_TIMEOUT_MS,
        maxNetworkRetries: 1,
        telemetry: false,
        ...clientOptions,
    });

    const isRelevantEvent = (event) =>
        EVENT_KINDS.has(event.type) && event.livemode === isLiveKey(settings.STRIPE_SECRET_KEY);

    const listForIntent = (resource, intentId) =>
        resource
            .list({ payment_intent: intentId, limit: PAGE_SIZE })
            .autoPagingToArray({ limit: MAX_RECORDS_PER_INTENT })
            .catch(throwUnavailable);

    const createIntent = (payment, reference) =>
        stripe.paymentIntents
            .create(
                {
                    amount: payment.amount_cents,
                    currency: payment.currency.toLowerCase(),
                    allowed_payment_method_types: ["card"],
                    description: `Campaign ${reference}`,
                    metadata: { payment_id: payment.id, campaign_id: payment.campaign_id },
                },
                { idempotencyKey: payment.id },
            )
            .then(convertIntent, throwUnavailable);

    const fetchIntent = (intentId) =>
        stripe.paymentIntents.retrieve(intentId).then(convertIntent, recoverMissingIntent);

    /** Returns the intent's resulting state, which is not cancelled if it was charged first. */
    const cancelIntent = (intentId) =>
        stripe.paymentIntents
            .cancel(intentId)
            .then(convertIntent, (error) =>
                error.code === "payment_intent_unexpected_state"
                    ? fetchIntent(intentId)
                    : recoverMissingIntent(error),
            );

    /** Returns the current state of an intent, with its refunds and disputes. */
    const fetchSnapshot = async (intentId) => {
        const [intent, refunds, disputes] = await Promise.all([
            fetchIntent(intentId),
            listForIntent(stripe.refunds, intentId),
            listForIntent(stripe.disputes, intentId),
        ]);
        // Stripe lists newest first.
        return {
            intent,
            refunds: refunds.map(convertRefund).reverse(),
            disputes: disputes.map(convertDispute).reverse(),
        };
    };

    /** Throws a 400 unless the signature is valid and recent. Returns null for an irrelevant event. */
    const verifyEvent = (rawBody, headers) => {
        const signature = headers["stripe-signature"];
        let event;
        try {
            event = stripe.webhooks.constructEvent(
                rawBody,
                signature,
                settings.STRIPE_WEBHOOK_SECRET,
            );
        } catch {
            throw new HttpError(400, "The Stripe-Signature header is missing, invalid or expired.");
        }
        return isRelevantEvent(event) ? convertEvent(event) : null;
    };

    /** Follows every page, and returns the events oldest first. */
    const listEventsSince = async (startTime) => {
        const newestFirst = stripe.events.list({
            created: { gte: getUnixTime(startTime) },
            types: [...EVENT_KINDS.keys()],
            limit: PAGE_SIZE,
        });
        const events = [];
        for await (const event of newestFirst) {
            if (isRelevantEvent(event)) events.push(convertEvent(event));
        }
        return events.reverse();
    };

    return { createIntent, fetchIntent, cancelIntent, fetchSnapshot, verifyEvent, listEventsSince };
};
