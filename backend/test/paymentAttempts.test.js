import { describe, expect, vi } from "vitest";
import {
    buildBrief,
    createArtist,
    createCampaign,
    DECLINE_CARD,
    fetchCampaign,
    payForCampaign,
    readData,
    startPayment,
} from "./support/factories.js";
import { test } from "./support/paymentFixtures.js";
import {
    chargeWithoutDelivery,
    createSucceededPayment,
    fetchPayment,
    requestPayment,
} from "./support/payments.js";

describe("Pay", () => {
    test("creates a card-only intent for the campaign's total", async ({
        server,
        artist,
        campaign,
    }) => {
        const { payment, client_secret } = await readData(requestPayment(artist, campaign));

        expect(payment).toMatchObject({ status: "pending", amount_cents: 23_000, currency: "USD" });
        expect(server.stripe.getObject(payment.provider_intent_id)).toMatchObject({
            amount: 23_000,
            currency: "usd",
            allowed_payment_method_types: ["card"],
            client_secret,
        });
    });

    test("resumes a pending attempt", async ({ artist, campaign }) => {
        const firstAttempt = await readData(requestPayment(artist, campaign));

        expect(await readData(requestPayment(artist, campaign))).toEqual(firstAttempt);
    });

    test("after a decline keeps both attempts in the history", async ({
        server,
        artist,
        campaign,
    }) => {
        await payForCampaign(server, artist, campaign, DECLINE_CARD);

        await payForCampaign(server, artist, campaign);

        expect(await readData(artist.get("/payments"))).toMatchObject([
            { status: "succeeded" },
            { status: "failed", failure_reason: "Your card was declined." },
        ]);
    });

    test("answers 409 with the new total if Checkout showed another", async ({
        artist,
        campaign,
    }) => {
        await artist.put(`/campaigns/${campaign.id}`, buildBrief({ package_id: "youtube-500" }));

        const { status, body } = await requestPayment(artist, campaign, {
            expected_total_cents: 23_000,
        });

        expect(status).toBe(409);
        expect(body.message).toContain("$575.00");
        expect(await readData(artist.get("/payments"))).toEqual([]);
    });

    test("charges the saved total after the package is repriced and retired", async ({
        server,
        artist,
        campaign,
    }) => {
        await server.db("packages").update({ ad_budget_cents: 90_000, active: false });

        expect(await startPayment(artist, campaign)).toMatchObject({ amount_cents: 23_000 });
    });

    test("answers 409 for a paid campaign", async ({ artist, campaign, payment }) => {
        await requestPayment(artist, campaign).expect(409);

        expect(await readData(artist.get("/payments"))).toEqual([payment]);
    });

    test("answers 409 while a charge awaits its event", async ({ server, artist, campaign }) => {
        await chargeWithoutDelivery(server, artist, campaign);

        const { body } = await requestPayment(artist, campaign).expect(409);

        expect(body.message).toContain("Your payment went through");
    });

    test("cancels an intent whose campaign was cancelled during its creation", async ({
        server,
        artist,
        campaign,
    }) => {
        const { processor } = server.context;
        const { createIntent } = processor;
        vi.spyOn(processor, "createIntent").mockImplementation(async (...args) => {
            await artist.post(`/campaigns/${campaign.id}/cancel`);
            return createIntent(...args);
        });

        await requestPayment(artist, campaign).expect(409);

        expect(server.stripe.listObjects("payment_intent")).toMatchObject([{ status: "canceled" }]);
    });

    test("replaces an attempt whose intent the processor does not have", async ({
        server,
        artist,
        campaign,
    }) => {
        await startPayment(artist, campaign);
        server.stripe.objects.clear();

        expect(await payForCampaign(server, artist, campaign)).toMatchObject({
            status: "succeeded",
        });
    });
});

describe("Abandon", () => {
    test("cancels the intent and records a failed payment", async ({
        server,
        artist,
        campaign,
    }) => {
        const { id, provider_intent_id } = await startPayment(artist, campaign);

        const payment = await readData(artist.post(`/payments/${id}/abandon`));

        expect(payment.status).toBe("failed");
        expect(payment.failure_reason).toContain("cancelled");
        expect(server.stripe.getObject(provider_intent_id).status).toBe("canceled");
    });

    test("leaves a succeeded payment unchanged", async ({ artist, payment }) => {
        expect(await readData(artist.post(`/payments/${payment.id}/abandon`))).toEqual(payment);
    });
});

describe("the payment list", () => {
    test("hides another artist's payments", async ({ server, payment }) => {
        const otherArtist = await createArtist(server);

        const path = `/payments?campaign_id=${payment.campaign_id}`;
        expect(await readData(otherArtist.get(path))).toEqual([]);
    });

    test("filters by campaign for staff", async ({ server, artist, staff, payment }) => {
        await createSucceededPayment(server, artist);

        const path = `/payments?campaign_id=${payment.campaign_id}`;
        expect(await readData(staff.get(path))).toEqual([payment]);
    });
});

describe("during a processor outage", () => {
    test("a failed Pay answers 503 and blocks neither Edit nor the next Pay", async ({
        server,
        artist,
        campaign,
    }) => {
        server.stripe.controls.outage = "error";
        const { body } = await requestPayment(artist, campaign).expect(503);
        await artist.put(`/campaigns/${campaign.id}`, buildBrief()).expect(200);
        server.stripe.controls.outage = null;

        await payForCampaign(server, artist, campaign);

        expect(body.message).toContain("couldn't reach the card processor");
        expect(await readData(artist.get("/payments"))).toMatchObject([
            { status: "succeeded" },
            { status: "failed" },
        ]);
    });

    test("nothing changes while an open intent cannot be cancelled", async ({
        server,
        artist,
        campaign,
    }) => {
        const payment = await payForCampaign(server, artist, campaign, DECLINE_CARD);
        server.stripe.controls.outage = "error";

        await Promise.all([
            artist.post(`/payments/${payment.id}/abandon`).expect(503),
            artist.post(`/campaigns/${campaign.id}/cancel`).expect(503),
            artist.put(`/campaigns/${campaign.id}`, buildBrief({ title: "New" })).expect(503),
            requestPayment(artist, campaign).expect(503),
        ]);

        expect(await fetchPayment(artist, payment)).toEqual(payment);
        expect(await fetchCampaign(artist, campaign)).toEqual(campaign);
    });

    test("requests hold no database connection while they wait, then time out", async ({
        server,
        artist,
    }) => {
        const requestCount = server.context.settings.DATABASE_POOL_SIZE * 2;
        const campaigns = await Promise.all(
            Array.from({ length: requestCount }, () => createCampaign(artist)),
        );
        const createIntent = vi.spyOn(server.context.processor, "createIntent");
        server.stripe.controls.outage = "timeout";

        const responses = Promise.all(
            campaigns.map((campaign) => requestPayment(artist, campaign).expect(503)),
        );
        await vi.waitUntil(() => createIntent.mock.calls.length === requestCount, 60_000);

        const { idleCount, totalCount } = server.db.userParams.pool;
        expect(idleCount).toBe(totalCount);
        await artist.get("/campaigns").expect(200);
        await responses;
    });
});
