import { randomBytes } from "node:crypto";
import { getUnixTime } from "date-fns/getUnixTime";

const DECLINE_ERROR = {
    type: "card_error",
    code: "card_declined",
    decline_code: "generic_decline",
    message: "Your card was declined.",
};

export class StripeApiError extends Error {
    constructor(status, fields) {
        super(fields.message);
        this.status = status;
        this.fields = { type: "invalid_request_error", ...fields };
    }
}

const createId = (prefix) => `${prefix}_${randomBytes(12).toString("hex")}`;

/**
 * The fake processor's objects and state transitions. `objects` maps id to Stripe object, oldest
 * first. `onEvent(event)` is awaited for each event.
 */
export const createLedger = (objects, onEvent) => {
    const insertObject = (prefix, fields) => {
        const id = createId(prefix);
        objects.set(id, { id, created: getUnixTime(new Date()), livemode: false, ...fields });
        return objects.get(id);
    };

    const getObject = (id) => {
        if (objects.has(id)) return objects.get(id);
        throw new StripeApiError(404, {
            code: "resource_missing",
            message: `No such object: ${id}`,
        });
    };

    /** Newest first, as Stripe lists. */
    const listObjects = (objectType, intentId) =>
        [...objects.values()]
            .filter(({ object }) => object === objectType)
            .filter(({ payment_intent }) => !intentId || payment_intent === intentId)
            .reverse();

    const emitEvent = (type, object) =>
        onEvent(insertObject("evt", { object: "event", type, data: { object: { ...object } } }));

    const getIntentInStatus = (intentId, expectedStatus) => {
        const intent = getObject(intentId);
        if (intent.status === expectedStatus) return intent;
        throw new StripeApiError(400, {
            code: "payment_intent_unexpected_state",
            message: `PaymentIntent ${intentId} has status ${intent.status}, not ${expectedStatus}.`,
        });
    };

    const sumRefunds = (intentId) =>
        listObjects("refund", intentId)
            .filter(({ status }) => status !== "failed")
            .reduce((total, { amount }) => total + amount, 0);

    const createIntent = ({ amount, ...fields }) => {
        const intent = insertObject("pi", {
            ...fields,
            object: "payment_intent",
            amount: Number(amount),
            amount_received: 0,
            status: "requires_payment_method",
            last_payment_error: null,
            latest_charge: null,
        });
        return Object.assign(intent, { client_secret: createId(`${intent.id}_secret`) });
    };

    /** Any `paymentMethod` but pm_card_visa is declined, and the intent stays chargeable. */
    const confirmIntent = async (intentId, paymentMethod) => {
        const intent = getIntentInStatus(intentId, "requires_payment_method");
        intent.latest_charge = createId("ch");
        if (paymentMethod === "pm_card_visa") {
            intent.status = "succeeded";
            intent.amount_received = intent.amount;
            intent.last_payment_error = null;
            await emitEvent("payment_intent.succeeded", intent);
        } else {
            intent.last_payment_error = DECLINE_ERROR;
            await emitEvent("payment_intent.payment_failed", intent);
        }
        return intent;
    };

    const cancelIntent = async (intentId) => {
        const intent = getIntentInStatus(intentId, "requires_payment_method");
        Object.assign(intent, { status: "canceled", last_payment_error: null });
        await emitEvent("payment_intent.canceled", intent);
        return intent;
    };

    const createRefund = async (intentId, requestedAmount) => {
        const intent = getIntentInStatus(intentId, "succeeded");
        const refundableAmount = intent.amount_received - sumRefunds(intentId);
        const amount = Number(requestedAmount ?? refundableAmount);
        if (!Number.isInteger(amount) || amount < 1 || amount > refundableAmount) {
            const message = `amount must be an integer from 1 to ${refundableAmount}, not ${amount}.`;
            throw new StripeApiError(400, { param: "amount", message });
        }
        const fields = { payment_intent: intentId, currency: intent.currency, metadata: {} };
        const refund = insertObject("re", {
            ...fields,
            object: "refund",
            charge: intent.latest_charge,
            amount,
            status: "succeeded",
        });
        await emitEvent("refund.created", refund);
        await emitEvent("charge.refunded", {
            ...fields,
            object: "charge",
            id: intent.latest_charge,
            amount: intent.amount_received,
            amount_refunded: sumRefunds(intentId),
            refunded: amount === refundableAmount,
        });
        return refund;
    };

    const failRefund = async (refundId) => {
        const refund = Object.assign(getObject(refundId), { status: "failed" });
        await emitEvent("refund.failed", refund);
        return refund;
    };

    const openDispute = async (intentId) => {
        const intent = getIntentInStatus(intentId, "succeeded");
        const dispute = insertObject("dp", {
            object: "dispute",
            payment_intent: intentId,
            charge: intent.latest_charge,
            amount: intent.amount_received - sumRefunds(intentId),
            currency: intent.currency,
            status: "needs_response",
        });
        await emitEvent("charge.dispute.created", dispute);
        return dispute;
    };

    /** `status` is "won" or "lost". */
    const closeDispute = async (disputeId, status) => {
        const dispute = Object.assign(getObject(disputeId), { status });
        await emitEvent("charge.dispute.closed", dispute);
        return dispute;
    };

    return {
        getObject,
        listObjects,
        sumRefunds,
        createIntent,
        confirmIntent,
        cancelIntent,
        createRefund,
        failRefund,
        openDispute,
        closeDispute,
    };
};
