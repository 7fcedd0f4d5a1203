// Each of these sequences has lost or doubled a payment in another product.
import { expect } from "vitest";
import { sweepPayments } from "../services/payments/sweep.js";
import {
    buildBrief,
    DECLINE_CARD,
    fetchCampaign,
    payForCampaign,
    readData,
    SUCCESS_CARD,
    startPayment,
} from "./support/factories.js";
import { test } from "./support/paymentFixtures.js";
import {
    chargeWithoutDelivery,
    fetchPayment,
    findLatestEvent,
    rejectReceiptInsert,
} from "./support/payments.js";

const expectPaid = async (artist, campaign, payment) => {
    expect(await fetchPayment(artist, payment)).toMatchObject({
        status: "succeeded",
        failure_reason: null,
    });
    expect(await fetchCampaign(artist, campaign)).toMatchObject({ status: "paid" });
};

test("Pay pressed at once on several devices makes one intent and one charge", async ({
    server,
    artist,
    campaign,
}) => {
    const payments = await Promise.all([1, 2, 3].map(() => startPayment(artist, campaign)));
    await server.stripe.confirmIntent(payments[0].provider_intent_id, SUCCESS_CARD);

    expect(new Set(payments.map(({ id }) => id)).size).toBe(1);
    expect(server.stripe.listObjects("payment_intent")).toMatchObject([
        { amount_received: 23_000 },
    ]);
    await expectPaid(artist, campaign, payments[0]);
});

test("decline, change package, pay charges the new total and cancels the old intent", async ({
    server,
    artist,
    campaign,
}) => {
    await payForCampaign(server, artist, campaign, DECLINE_CARD);
    await artist.put(`/campaigns/${campaign.id}`, buildBrief({ package_id: "youtube-500" }));

    const payment = await payForCampaign(server, artist, campaign);

    expect(server.stripe.listObjects("payment_intent")).toMatchObject([
        { status: "succeeded", amount_received: 57_500 },
        { status: "canceled", amount: 23_000 },
    ]);
    await expectPaid(artist, campaign, payment);
});

test("a failure event after the success leaves the campaign paid", async ({
    server,
    artist,
    campaign,
}) => {
    server.stripe.controls.isDelivering = false;
    const payment = await payForCampaign(server, artist, campaign, DECLINE_CARD);
    server.stripe.controls.isDelivering = true;
    await server.stripe.confirmIntent(payment.provider_intent_id, SUCCESS_CARD);

    await server.stripe.deliverEvent(findLatestEvent(server, "payment_intent.payment_failed"));

    await expectPaid(artist, campaign, payment);
});

test("a success event that is never delivered is applied by the next sweep", async ({
    server,
    artist,
    campaign,
}) => {
    const { payment } = await chargeWithoutDelivery(server, artist, campaign);
    expect(await fetchPayment(artist, payment)).toMatchObject({ status: "pending" });

    await sweepPayments(server.context);

    await expectPaid(artist, campaign, payment);
});

test("a decline and then a success in the same sheet pays the campaign", async ({
    server,
    artist,
    campaign,
}) => {
    const payment = await payForCampaign(server, artist, campaign, DECLINE_CARD);
    expect(payment).toMatchObject({ status: "failed", failure_reason: "Your card was declined." });

    await server.stripe.confirmIntent(payment.provider_intent_id, SUCCESS_CARD);

    await expectPaid(artist, campaign, payment);
});

test("an intent cancelled at the processor fails the payment and unlocks editing", async ({
    server,
    artist,
    campaign,
}) => {
    const payment = await startPayment(artist, campaign);
    await artist.put(`/campaigns/${campaign.id}`, buildBrief()).expect(409);

    await server.stripe.cancelIntent(payment.provider_intent_id);

    expect(await fetchPayment(artist, payment)).toMatchObject({ status: "failed" });
    await artist.put(`/campaigns/${campaign.id}`, buildBrief()).expect(200);
});

test("a success just before Cancel answers 409 and pays the campaign", async ({
    server,
    artist,
    campaign,
}) => {
    const { payment, event } = await chargeWithoutDelivery(server, artist, campaign);

    await artist.post(`/campaigns/${campaign.id}/cancel`).expect(409);
    await server.stripe.deliverEvent(event);

    await expectPaid(artist, campaign, payment);
});

test("a sheet that reports cancelled after a charge still pays the campaign", async ({
    server,
    artist,
    campaign,
}) => {
    const { payment, event } = await chargeWithoutDelivery(server, artist, campaign);

    const abandonedPayment = await readData(artist.post(`/payments/${payment.id}/abandon`));
    await server.stripe.deliverEvent(event);

    expect(abandonedPayment).toMatchObject({ status: "pending", is_open: true });
    await expectPaid(artist, campaign, payment);
});

test("an event whose first handling fails is applied when redelivered", async ({
    server,
    artist,
    campaign,
}) => {
    const { payment, event } = await chargeWithoutDelivery(server, artist, campaign);
    const removeFault = await rejectReceiptInsert(server, payment);
    expect(await server.stripe.deliverEvent(event)).toBe(500);
    expect(await fetchCampaign(artist, campaign)).toMatchObject({ status: "awaiting_payment" });
    await removeFault();

    expect(await server.stripe.deliverEvent(event)).toBe(200);

    await expectPaid(artist, campaign, payment);
});

test("a partial refund stays succeeded, and refunding the rest makes it refunded", async ({
    server,
    artist,
    payment,
}) => {
    await server.stripe.createRefund(payment.provider_intent_id, 5_000);
    const partlyRefunded = await fetchPayment(artist, payment);
    await server.stripe.createRefund(payment.provider_intent_id);
    const fullyRefunded = await fetchPayment(artist, payment);

    expect(partlyRefunded).toMatchObject({ status: "succeeded", refunded_cents: 5_000 });
    expect(fullyRefunded).toMatchObject({ status: "refunded", refunded_cents: 23_000 });
});

test("a refund event with no metadata is matched by its intent", async ({
    server,
    artist,
    payment,
}) => {
    server.stripe.controls.isDelivering = false;
    await server.stripe.createRefund(payment.provider_intent_id);
    const event = findLatestEvent(server, "charge.refunded");

    await server.stripe.deliverEvent(event);

    expect(event.data.object.metadata).toEqual({});
    expect(await fetchPayment(artist, payment)).toMatchObject({ status: "refunded" });
});
