import { getUnixTime } from "date-fns/getUnixTime";
import { subDays } from "date-fns/subDays";
import { subMinutes } from "date-fns/subMinutes";
import { expect, vi } from "vitest";
import { CRONTAB } from "../jobs/tasks.js";
import { findSweepCheckpoint, updateSweepCheckpoint } from "../models/sweepCheckpoint.js";
import { sweepPayments } from "../services/payments/sweep.js";
import { createCampaign, startPayment } from "./support/factories.js";
import { test } from "./support/paymentFixtures.js";
import {
    chargeWithoutDelivery,
    copyEvent,
    fetchPayment,
    findLatestEvent,
    rejectReceiptInsert,
} from "./support/payments.js";

/** Makes a charge from `daysAgo` days ago, on a server whose last sweep was a week ago. */
const chargeDuringDowntime = async (server, artist, daysAgo) => {
    const charge = await chargeWithoutDelivery(server, artist, await createCampaign(artist));
    charge.event.created = getUnixTime(subDays(new Date(), daysAgo));
    await updateSweepCheckpoint(server.db, subDays(new Date(), 7));
    return charge;
};

const setAttemptAge = (server, ageMinutes) =>
    server.db("payments").update({ attempted_at: subMinutes(new Date(), ageMinutes) });

test("the sweep is scheduled every minute", () => {
    expect(CRONTAB).toContain("\n* * * * * sweepPayments ");
});

test("the sweep finds an event behind two full pages", async ({ server, artist, campaign }) => {
    const { payment, event } = await chargeWithoutDelivery(server, artist, campaign);
    for (let index = 0; index < 200; index++) {
        const newerEvent = copyEvent(event, {
            data: { object: { id: "pi_other", currency: "usd" } },
        });
        server.stripe.objects.set(newerEvent.id, newerEvent);
    }

    await sweepPayments(server.context);

    expect(await fetchPayment(artist, payment)).toMatchObject({ status: "succeeded" });
});

test("after days of downtime, a payment is recorded with the time of its charge", async ({
    server,
    artist,
}) => {
    const { payment, event } = await chargeDuringDowntime(server, artist, 6);

    await sweepPayments(server.context);

    const { succeeded_at } = await fetchPayment(artist, payment);
    expect(getUnixTime(succeeded_at)).toBe(event.created);
});

test("after days of downtime, receipts are numbered in the order of their charges", async ({
    server,
    artist,
}) => {
    const earlier = await chargeDuringDowntime(server, artist, 6);
    const later = await chargeDuringDowntime(server, artist, 2);

    await sweepPayments(server.context);

    expect(await fetchPayment(artist, earlier.payment)).toMatchObject({ receipt_number: 1 });
    expect(await fetchPayment(artist, later.payment)).toMatchObject({ receipt_number: 2 });
});

test("an event that fails does not block later events", async ({ server, artist }) => {
    const failing = await chargeDuringDowntime(server, artist, 6);
    const later = await chargeDuringDowntime(server, artist, 2);
    await rejectReceiptInsert(server, failing.payment);

    await sweepPayments(server.context);

    expect(await fetchPayment(artist, later.payment)).toMatchObject({ status: "succeeded" });
});

test("an old event that failed is retried by the next sweep", async ({ server, artist }) => {
    const { payment } = await chargeDuringDowntime(server, artist, 6);
    const removeFault = await rejectReceiptInsert(server, payment);
    await sweepPayments(server.context);
    await removeFault();

    await sweepPayments(server.context);

    expect(await fetchPayment(artist, payment)).toMatchObject({ status: "succeeded" });
});

test("a sweep that times out leaves the remaining events to the next", async ({
    server,
    artist,
    payment,
}) => {
    server.stripe.controls.isDelivering = false;
    await server.stripe.createRefund(payment.provider_intent_id);
    const later = await chargeDuringDowntime(server, artist, 2);
    const { processor } = server.context;
    const { fetchSnapshot } = processor;
    vi.spyOn(processor, "fetchSnapshot").mockImplementationOnce((intentId) => {
        vi.spyOn(Date, "now").mockReturnValue(Date.now() + 60_000);
        return fetchSnapshot(intentId);
    });
    findLatestEvent(server, "charge.refunded").created = later.event.created;

    await sweepPayments(server.context);
    expect(await fetchPayment(artist, later.payment)).toMatchObject({ status: "pending" });

    await sweepPayments(server.context);
    expect(await fetchPayment(artist, later.payment)).toMatchObject({ status: "succeeded" });
});

test("a sweep during a processor outage keeps its checkpoint", async ({ server }) => {
    const checkpoint = await findSweepCheckpoint(server.db);
    server.stripe.controls.outage = "error";

    await expect(sweepPayments(server.context)).rejects.toThrow();

    expect(await findSweepCheckpoint(server.db)).toEqual(checkpoint);
});

test("the sweep closes an attempt after an hour", async ({ server, artist, campaign }) => {
    const payment = await startPayment(artist, campaign);
    await setAttemptAge(server, 61);

    await sweepPayments(server.context);

    expect(await fetchPayment(artist, payment)).toMatchObject({ status: "failed", is_open: false });
    expect(server.stripe.getObject(payment.provider_intent_id).status).toBe("canceled");
});

test("the sweep keeps an old attempt that was just resumed", async ({
    server,
    artist,
    campaign,
}) => {
    await startPayment(artist, campaign);
    await setAttemptAge(server, 61);
    const payment = await startPayment(artist, campaign);

    await sweepPayments(server.context);

    expect(await fetchPayment(artist, payment)).toMatchObject({ status: "pending" });
});
