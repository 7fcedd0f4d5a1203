// The model is the processor's ledger: after any sequence of steps, our records must equal it.

import fc from "fast-check";
import { expect } from "vitest";
import { findCampaign } from "../models/campaigns.js";
import { sweepPayments } from "../services/payments/sweep.js";
import { createArtist, createCampaign, fetchCampaign, readData } from "./support/factories.js";
import { test } from "./support/fixtures.js";
import { runStep, stepArbitrary } from "./support/paymentSimulation.js";
import { fetchTimeline } from "./support/timeline.js";

const RUN_COUNT = Number(process.env.PAYMENT_MODEL_RUNS ?? 40);
const SEED = Number(process.env.PAYMENT_MODEL_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 10_000;

const listIntents = ({ stripe }, status) =>
    stripe.listObjects("payment_intent").filter((intent) => intent.status === status);

/** Holds after every step, whichever events are still missing. */
const expectAtMostOneLiveIntent = async ({ server, campaign }) => {
    const { status, total_cents } = await findCampaign(server.db, campaign.id);
    const liveIntents = [
        ...listIntents(server, "requires_payment_method"),
        ...listIntents(server, "succeeded"),
    ];

    expect(liveIntents.length).toBeLessThanOrEqual(status === "cancelled" ? 0 : 1);
    for (const intent of liveIntents) expect(intent.amount).toBe(total_cents);
};

const buildExpectedPayment = (stripe, intent) => {
    const refunded_cents = stripe.sumRefunds(intent.id);
    const statusesByIntentStatus = {
        requires_payment_method: intent.last_payment_error ? "failed" : "pending",
        canceled: "failed",
        succeeded: refunded_cents === intent.amount ? "refunded" : "succeeded",
    };
    return {
        status: statusesByIntentStatus[intent.status],
        is_open: intent.status === "requires_payment_method",
        amount_cents: intent.amount,
        refunded_cents,
        receipt_number: intent.status === "succeeded" ? expect.any(Number) : null,
    };
};

const expectPaymentToEqualIntent = async ({ db, stripe }, payment) => {
    const intent = stripe.getObject(payment.provider_intent_id);
    const listRefundStates = (refunds) => refunds.map(({ id, status }) => `${id} ${status}`).sort();
    const { sum: netCents } = await db("accounting_entries")
        .where({ payment_id: payment.id })
        .sum("net_cents")
        .first();

    expect(payment).toMatchObject(buildExpectedPayment(stripe, intent));
    expect(listRefundStates(payment.refunds)).toEqual(
        listRefundStates(stripe.listObjects("refund", intent.id)),
    );
    expect(netCents ?? 0).toBe(intent.amount_received - stripe.sumRefunds(intent.id));
};

const expectRecordsToEqualProcessor = async ({ server, artist, campaign, isCancelled }) => {
    const payments = await readData(artist.get("/payments?limit=100"));
    for (const payment of payments) {
        if (payment.provider_intent_id) await expectPaymentToEqualIntent(server, payment);
        else expect(payment).toMatchObject({ status: "failed", is_open: false });
    }

    const [charge] = listIntents(server, "succeeded");
    const expectedTransitions = [charge && "paid", isCancelled && "cancelled"].filter(Boolean);
    const timeline = await fetchTimeline(artist, campaign);
    expect(timeline.map((event) => event.to_status).filter(Boolean)).toEqual(expectedTransitions);
    expect(await fetchCampaign(artist, campaign)).toMatchObject({
        status: expectedTransitions[0] ?? "awaiting_payment",
        refunded_cents: charge ? server.stripe.sumRefunds(charge.id) : 0,
    });
};

const checkSequence = async (server, steps) => {
    server.stripe.objects.clear();
    const artist = await createArtist(server);
    const campaign = await createCampaign(artist);
    const simulation = { server, artist, campaign, openedSheets: [], isCancelled: false };

    for (const step of steps) {
        await runStep(simulation, step);
        await expectAtMostOneLiveIntent(simulation);
    }
    await sweepPayments(server.context);

    await expectRecordsToEqualProcessor(simulation);
};

test("records equal the processor's after any sequence of actions and events", {
    timeout: RUN_COUNT * TIMEOUT_PER_RUN_MS,
}, async ({ server }) => {
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 4, maxLength: 14 });

    await fc.assert(
        fc.asyncProperty(stepsArbitrary, (steps) => checkSequence(server, steps)),
        { seed: SEED, numRuns: RUN_COUNT },
    );
});
