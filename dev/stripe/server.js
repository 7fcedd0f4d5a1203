import cors from "cors";
import express from "express";
import Stripe from "stripe";
import { startHttpServer } from "../../backend/httpServer.js";
import { createStripeApi } from "./api.js";
import { createControlApi } from "./controlApi.js";
import { createLedger, StripeApiError } from "./ledger.js";

const sendStripeError = (error, _req, res, next) => {
    if (!(error instanceof StripeApiError)) return next(error);
    res.status(error.status).json({ error: error.fields });
};

/**
 * Starts a fake Stripe that the real client can call and that signs its events as Stripe does.
 * Returns the ledger's functions, plus `objects`, `controls`, `deliverEvent`, `port` and `stop`.
 */
export const startFakeStripe = async ({ host, port, webhookSecret, objects = new Map() }) => {
    // `outage` is null, "error" (answers 500) or "timeout" (never answers).
    const controls = { webhookUrl: null, isDelivering: true, outage: null };

    /** Returns the webhook's HTTP status, or null if it could not be reached. */
    const deliverEvent = async (event, signatureOptions = {}) => {
        const payload = JSON.stringify(event);
        const signature = Stripe.webhooks.generateTestHeaderString({
            payload,
            secret: webhookSecret,
            ...signatureOptions,
        });
        try {
            const response = await fetch(controls.webhookUrl, {
                method: "POST",
                headers: { "Content-Type": "application/json", "Stripe-Signature": signature },
                body: payload,
            });
            await response.text();
            return response.status;
        } catch {
            return null;
        }
    };

    const ledger = createLedger(objects, (event) => controls.isDelivering && deliverEvent(event));
    const app = express()
        .set("query parser", "extended")
        .use(cors())
        .use("/v1", createStripeApi(ledger, controls))
        .use("/control", createControlApi(ledger, controls, deliverEvent))
        .use(sendStripeError);
    const httpServer = await startHttpServer(app, { host, port });
    return { ...ledger, ...httpServer, objects, controls, deliverEvent };
};
