import supertest from "supertest";
import { expect } from "vitest";
import { SUCCESS_CARD, startPayment } from "../../backend/test/support/factories.js";
import { test as baseTest } from "../../backend/test/support/paymentFixtures.js";
import { fetchPayment, requestPayment } from "../../backend/test/support/payments.js";
import { LOOPBACK } from "../fakeServices.js";

const test = baseTest.extend({
    stripeApi: ({ server }, provide) =>
        provide(supertest(`http://${LOOPBACK}:${server.stripe.port}`)),
});

const confirmPayment = (stripeApi, payment) =>
    stripeApi
        .post(`/v1/payment_intents/${payment.provider_intent_id}/confirm`)
        .send(`payment_method=${SUCCESS_CARD}`);

test("a cancelled intent cannot be confirmed", async ({ stripeApi, artist, campaign }) => {
    const payment = await startPayment(artist, campaign);
    await stripeApi.post(`/v1/payment_intents/${payment.provider_intent_id}/cancel`);

    const { body } = await confirmPayment(stripeApi, payment).expect(400);

    expect(body.error.code).toBe("payment_intent_unexpected_state");
});

test("a replay sends the events made while delivery was off", async ({
    stripeApi,
    artist,
    campaign,
}) => {
    const payment = await startPayment(artist, campaign);
    await stripeApi.post("/control/delivery").send({ on: false });
    await confirmPayment(stripeApi, payment);
    expect(await fetchPayment(artist, payment)).toMatchObject({ status: "pending" });

    await stripeApi.post("/control/replay");

    expect(await fetchPayment(artist, payment)).toMatchObject({ status: "succeeded" });
});

test("a refund can be made and failed", async ({ stripeApi, artist, payment }) => {
    const { body: refund } = await stripeApi
        .post("/v1/refunds")
        .send(`payment_intent=${payment.provider_intent_id}&amount=5000`);

    await stripeApi.post(`/control/refunds/${refund.id}/fail`);

    const { refunds } = await fetchPayment(artist, payment);
    expect(refunds).toMatchObject([{ amount_cents: 5_000, status: "failed" }]);
});

test("a dispute can be opened and closed", async ({ stripeApi, artist, payment }) => {
    const { body: dispute } = await stripeApi
        .post("/control/disputes")
        .send({ payment_intent: payment.provider_intent_id });

    await stripeApi.post(`/control/disputes/${dispute.id}/close`).send({ status: "lost" });

    expect(await fetchPayment(artist, payment)).toMatchObject({ disputes: [{ status: "lost" }] });
});

test("an outage makes Pay fail", async ({ stripeApi, artist, campaign }) => {
    await stripeApi.post("/control/outage").send({ mode: "error" });

    expect(await requestPayment(artist, campaign)).toMatchObject({ status: 503 });
});
