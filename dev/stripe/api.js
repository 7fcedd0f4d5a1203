import express from "express";
import { StripeApiError } from "./ledger.js";

const selectPage = (objects, { starting_after, limit = 10 }) => {
    const startIndex = objects.findIndex(({ id }) => id === starting_after) + 1;
    const endIndex = startIndex + Number(limit);
    const data = objects.slice(startIndex, endIndex);
    return { object: "list", data, has_more: endIndex < objects.length };
};

/** The part of Stripe's /v1 API that the server, a payment sheet and staff call. */
export const createStripeApi = (ledger, controls) => {
    const intentsByIdempotencyKey = new Map();
    const router = express.Router();

    router.use(express.urlencoded({ extended: true }), (_req, _res, next) => {
        if (controls.outage === "error") {
            throw new StripeApiError(500, { type: "api_error", message: "Simulated outage." });
        }
        if (controls.outage !== "timeout") next();
    });

    router.post("/payment_intents", (req, res) => {
        const key = req.get("Idempotency-Key");
        // Like Stripe, a repeated key replays the first response, not the intent's current state.
        const response = intentsByIdempotencyKey.get(key) ?? { ...ledger.createIntent(req.body) };
        if (key) intentsByIdempotencyKey.set(key, response);
        res.json(response);
    });

    router.get("/payment_intents/:id", (req, res) => res.json(ledger.getObject(req.params.id)));

    router.post("/payment_intents/:id/confirm", async (req, res) => {
        const intent = await ledger.confirmIntent(req.params.id, req.body.payment_method);
        if (intent.last_payment_error) {
            throw new StripeApiError(402, { ...intent.last_payment_error, payment_intent: intent });
        }
        res.json(intent);
    });

    router.post("/payment_intents/:id/cancel", async (req, res) => {
        res.json(await ledger.cancelIntent(req.params.id));
    });

    router.post("/refunds", async (req, res) => {
        res.json(await ledger.createRefund(req.body.payment_intent, req.body.amount));
    });

    for (const objectType of ["payment_intent", "refund", "dispute"]) {
        router.get(`/${objectType}s`, ({ query }, res) => {
            res.json(selectPage(ledger.listObjects(objectType, query.payment_intent), query));
        });
    }

    router.get("/events", ({ query }, res) => {
        const events = ledger
            .listObjects("event")
            .filter(({ created }) => created >= Number(query.created?.gte ?? 0))
            .filter(({ type }) => !query.types || query.types.includes(type));
        res.json(selectPage(events, query));
    });

    return router;
};
