import { describe, expect } from "vitest";
import {
    collectMail,
    fetchCampaign,
    payForCampaign,
    readData,
    startPayment,
} from "./support/factories.js";
import { test } from "./support/paymentFixtures.js";
import {
    chargeAlteredIntent,
    chargeWithoutDelivery,
    copyEvent,
    findLatestEvent,
} from "./support/payments.js";
import { fetchTimelineTexts } from "./support/timeline.js";

const expectUnpaid = async (artist, campaign) =>
    expect(await fetchCampaign(artist, campaign)).toMatchObject({ status: "awaiting_payment" });

const listAlerts = (staff) => readData(staff.get("/staff/accounting/alerts"));

describe("the webhook", () => {
    test("refuses an unsigned event", async ({ server, artist, guest, campaign }) => {
        const { event } = await chargeWithoutDelivery(server, artist, campaign);

        await guest.post("/webhooks/payments", event).expect(400);

        await expectUnpaid(artist, campaign);
    });

    test("refuses an event signed with another secret", async ({ server, artist, campaign }) => {
        const { event } = await chargeWithoutDelivery(server, artist, campaign);

        expect(await server.stripe.deliverEvent(event, { secret: "whsec_other" })).toBe(400);

        await expectUnpaid(artist, campaign);
    });

    test("refuses a signature older than 300 seconds", async ({ server, artist, campaign }) => {
        const { event } = await chargeWithoutDelivery(server, artist, campaign);
        const timestamp = event.created - 301;

        expect(await server.stripe.deliverEvent(event, { timestamp })).toBe(400);

        await expectUnpaid(artist, campaign);
    });

    test.for([
        ["from the other mode", { livemode: true }],
        ["of an unhandled type", { type: "customer.created" }],
        ["for an unknown intent", { data: { object: { id: "pi_other", currency: "usd" } } }],
        [
            "for a charge with no intent",
            { type: "charge.refunded", data: { object: { payment_intent: null } } },
        ],
    ])(
        "acknowledges and ignores an event %s",
        async ([, changes], { server, artist, campaign }) => {
            const { event } = await chargeWithoutDelivery(server, artist, campaign);

            expect(await server.stripe.deliverEvent(copyEvent(event, changes))).toBe(200);

            await expectUnpaid(artist, campaign);
        },
    );

    test("applies concurrent copies of an event once", async ({ server, artist, campaign }) => {
        const { event } = await chargeWithoutDelivery(server, artist, campaign);

        const statuses = await Promise.all(
            [event, event, copyEvent(event)].map((copy) => server.stripe.deliverEvent(copy)),
        );

        expect(statuses).toEqual([200, 200, 200]);
        expect(await fetchTimelineTexts(artist, campaign)).toEqual([
            "Payment of $230.00 received.",
        ]);
        expect(await collectMail(server, artist.user.email)).toHaveLength(1);
    });
});

describe("an unexpected charge", () => {
    test.for([
        ["amount", { amount: 100 }, { amount_cents: 100, currency: "USD" }],
        ["currency", { currency: "eur" }, { amount_cents: 23_000, currency: "EUR" }],
    ])(
        "with the wrong %s is flagged and moves no campaign",
        async ([, intentChanges, expectedAlert], { server, artist, staff, campaign }) => {
            await chargeAlteredIntent(server, artist, campaign, intentChanges);

            await expectUnpaid(artist, campaign);
            expect(await listAlerts(staff)).toMatchObject([
                { kind: "wrong_amount", ...expectedAlert },
            ]);
        },
    );

    test("for a cancelled campaign is flagged and does not revive it", async ({
        server,
        artist,
        staff,
        campaign,
    }) => {
        await startPayment(artist, campaign);
        await artist.post(`/campaigns/${campaign.id}/cancel`);
        const event = findLatestEvent(server, "payment_intent.canceled");
        const object = { ...event.data.object, status: "succeeded", amount_received: 23_000 };

        await server.stripe.deliverEvent(
            copyEvent(event, { type: "payment_intent.succeeded", data: { object } }),
        );

        expect(await fetchCampaign(artist, campaign)).toMatchObject({ status: "cancelled" });
        expect(await listAlerts(staff)).toMatchObject([{ kind: "closed_attempt" }]);
    });

    test("does not block the right payment", async ({ server, artist, campaign }) => {
        await chargeAlteredIntent(server, artist, campaign, { amount: 100 });

        await payForCampaign(server, artist, campaign);

        expect(await fetchCampaign(artist, campaign)).toMatchObject({ status: "paid" });
    });

    test("is no longer flagged once refunded", async ({ server, artist, staff, campaign }) => {
        const payment = await chargeAlteredIntent(server, artist, campaign, { amount: 100 });

        await server.stripe.createRefund(payment.provider_intent_id);

        expect(await listAlerts(staff)).toEqual([]);
    });

    test("is mailed to staff once", async ({ server, artist, staff, campaign }) => {
        const payment = await chargeAlteredIntent(server, artist, campaign, { amount: 100 });
        await server.stripe.createRefund(payment.provider_intent_id);

        expect(await collectMail(server, staff.user.email)).toMatchObject([
            { subject: "Unexpected charge: Glass Tide video" },
        ]);
    });
});
