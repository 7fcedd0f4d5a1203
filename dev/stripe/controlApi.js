import express from "express";

/** Triggers what only Stripe, a bank or a network would cause. */
export const createControlApi = (ledger, controls, deliverEvent) => {
    const router = express.Router();
    router.use(express.json());

    router.post("/delivery", (req, res) => {
        controls.isDelivering = req.body.on;
        res.json({ on: controls.isDelivering });
    });

    router.post("/outage", (req, res) => {
        controls.outage = req.body.mode;
        res.json({ mode: controls.outage });
    });

    router.post("/replay", async (_req, res) => {
        const events = ledger.listObjects("event");
        for (const event of events) await deliverEvent(event);
        res.json({ event_count: events.length });
    });

    router.post("/refunds/:id/fail", async (req, res) => {
        res.json(await ledger.failRefund(req.params.id));
    });

    router.post("/disputes", async (req, res) => {
        res.json(await ledger.openDispute(req.body.payment_intent));
    });

    router.post("/disputes/:id/close", async (req, res) => {
        res.json(await ledger.closeDispute(req.params.id, req.body.status));
    });

    return router;
};
