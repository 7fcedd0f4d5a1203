import { describe, expect, vi } from "vitest";
import { fetchCampaign, readData, requestTransition } from "./support/factories.js";
import { test } from "./support/paymentFixtures.js";
import {
    chargeWithoutDelivery,
    copyEvent,
    fetchPayment,
    findLatestEvent,
} from "./support/payments.js";
import { fetchTimelineTexts } from "./support/timeline.js";

const rejectCampaign = async (staff, campaign) => {
    await requestTransition(staff, campaign, "in_review");
    await requestTransition(staff, campaign, "rejected");
};

describe("a refund", () => {
    test("has one record and one timeline note", async ({ server, artist, campaign, payment }) => {
        await server.stripe.createRefund(payment.provider_intent_id, 5_000);

        const { refunds } = await fetchPayment(artist, payment);
        expect(refunds).toMatchObject([{ amount_cents: 5_000, status: "succeeded" }]);
        expect(await fetchTimelineTexts(artist, campaign)).toEqual([
            "Payment of $230.00 received.",
            expect.stringContaining("A refund of $50.00 was sent"),
        ]);
    });

    test("that was pending is not announced again when it succeeds", async ({
        server,
        artist,
        campaign,
        payment,
    }) => {
        server.stripe.controls.isDelivering = false;
        const refund = await server.stripe.createRefund(payment.provider_intent_id);
        const event = findLatestEvent(server, "refund.created");
        refund.status = "pending";
        await server.stripe.deliverEvent(event);

        refund.status = "succeeded";
        await server.stripe.deliverEvent(copyEvent(event, { type: "refund.updated" }));

        expect(await fetchPayment(artist, payment)).toMatchObject({
            refunds: [{ status: "succeeded" }],
        });
        expect(await fetchTimelineTexts(artist, campaign)).toHaveLength(2);
    });

    test("that fails restores the payment, and says so", async ({
        server,
        artist,
        campaign,
        payment,
    }) => {
        const refund = await server.stripe.createRefund(payment.provider_intent_id);

        await server.stripe.failRefund(refund.id);

        expect(await fetchPayment(artist, payment)).toMatchObject({
            status: "succeeded",
            refunded_cents: 0,
            refunds: [{ status: "failed" }],
        });
        expect(await fetchTimelineTexts(artist, campaign)).toContainEqual(
            expect.stringContaining("didn't reach the card"),
        );
    });

    test("whose event precedes the charge's event records both", async ({
        server,
        artist,
        campaign,
    }) => {
        const { payment, event } = await chargeWithoutDelivery(server, artist, campaign);

        await server.stripe.createRefund(payment.provider_intent_id);
        await server.stripe.deliverEvent(event);

        expect(await fetchPayment(artist, payment)).toMatchObject({
            status: "refunded",
            receipt_number: 1,
        });
    });

    test("is not undone by a slow read of an earlier state", async ({
        server,
        artist,
        payment,
    }) => {
        const { processor } = server.context;
        const { fetchSnapshot } = processor;
        vi.spyOn(processor, "fetchSnapshot").mockImplementationOnce(async (intentId) => {
            const staleSnapshot = await fetchSnapshot(intentId);
            await server.stripe.createRefund(intentId, 2_000);
            return staleSnapshot;
        });
        server.stripe.controls.isDelivering = false;
        await server.stripe.createRefund(payment.provider_intent_id, 1_000);
        server.stripe.controls.isDelivering = true;

        await server.stripe.deliverEvent(findLatestEvent(server, "refund.created"));

        expect(await fetchPayment(artist, payment)).toMatchObject({ refunded_cents: 3_000 });
    });

    test("in full keeps the campaign from going live", async ({
        server,
        staff,
        campaign,
        payment,
    }) => {
        await requestTransition(staff, campaign, "in_review");
        await server.stripe.createRefund(payment.provider_intent_id);

        const { status } = await requestTransition(staff, campaign, "active");

        expect(status).toBe(409);
    });
});

describe("a rejected campaign", () => {
    test("gets a timeline note about its refund", async ({ artist, staff, campaign, payment }) => {
        await rejectCampaign(staff, { id: payment.campaign_id });

        expect(await fetchTimelineTexts(artist, campaign)).toContainEqual(
            expect.stringContaining("A refund of $230.00 is owed"),
        );
    });

    test("shows a refund owed until refunds reach the total", async ({
        server,
        artist,
        staff,
        campaign,
        payment,
    }) => {
        await rejectCampaign(staff, campaign);

        await server.stripe.createRefund(payment.provider_intent_id, 3_000);
        expect(await fetchCampaign(artist, campaign)).toMatchObject({ refund_owed_cents: 20_000 });
        await server.stripe.createRefund(payment.provider_intent_id);
        expect(await fetchCampaign(artist, campaign)).toMatchObject({ refund_owed_cents: 0 });
    });

    test("is owed its refund again if the refund fails", async ({
        server,
        staff,
        campaign,
        payment,
    }) => {
        await rejectCampaign(staff, campaign);
        const refund = await server.stripe.createRefund(payment.provider_intent_id);

        await server.stripe.failRefund(refund.id);

        expect(await fetchCampaign(staff, campaign)).toMatchObject({ refund_owed_cents: 23_000 });
    });

    test("is owed nothing after the bank returns the payment", async ({
        server,
        staff,
        campaign,
        payment,
    }) => {
        await rejectCampaign(staff, campaign);
        const dispute = await server.stripe.openDispute(payment.provider_intent_id);

        await server.stripe.closeDispute(dispute.id, "lost");

        expect(await fetchCampaign(staff, campaign)).toMatchObject({ refund_owed_cents: 0 });
    });
});

describe("a dispute", () => {
    test("shows on the payment and the timeline", async ({ server, artist, campaign, payment }) => {
        await server.stripe.openDispute(payment.provider_intent_id);

        expect(await fetchPayment(artist, payment)).toMatchObject({
            status: "succeeded",
            disputes: [{ status: "open", amount_cents: 23_000 }],
        });
        expect(await fetchTimelineTexts(artist, campaign)).toContainEqual(
            expect.stringContaining("opened a dispute"),
        );
    });

    test("is flagged to staff until it closes", async ({ server, staff, payment }) => {
        const dispute = await server.stripe.openDispute(payment.provider_intent_id);
        const openAlerts = await readData(staff.get("/staff/accounting/alerts"));

        await server.stripe.closeDispute(dispute.id, "won");

        expect(openAlerts).toMatchObject([
            { kind: "open_dispute", campaign_id: payment.campaign_id },
        ]);
        expect(await readData(staff.get("/staff/accounting/alerts"))).toEqual([]);
    });

    test.for([
        ["won", 0],
        ["warning_closed", 0],
        ["lost", 23_000],
    ])(
        "closed as %s charges back %i cents",
        async ([status, expectedCents], { server, artist, campaign, payment }) => {
            const dispute = await server.stripe.openDispute(payment.provider_intent_id);

            await server.stripe.closeDispute(dispute.id, status);

            expect(await fetchCampaign(artist, campaign)).toMatchObject({
                charged_back_cents: expectedCents,
            });
        },
    );
});
