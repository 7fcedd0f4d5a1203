import { describe, expect } from "vitest";
import { createCampaign, readData, SUCCESS_CARD, startPayment } from "./support/factories.js";
import { test } from "./support/paymentFixtures.js";
import {
    chargeWithoutDelivery,
    createSucceededPayment,
    fetchPayment,
    rejectReceiptInsert,
} from "./support/payments.js";
import { readPdfText } from "./support/pdf.js";

const PROFILE = { billing_name: "Quill Records", country: "DE", tax_id: "DE123456789" };

const fetchReceiptText = async (client, payment) => {
    const { body } = await client
        .get(`/payments/${payment.id}/receipt`)
        .expect("Content-Type", "application/pdf");
    return readPdfText(body);
};

describe("the billing profile", () => {
    test("is null until saved", async ({ artist }) => {
        expect(await readData(artist.get("/billing"))).toBeNull();
    });

    test("is replaced by each save, and its tax id is optional", async ({ artist }) => {
        await artist.put("/billing", PROFILE);

        await artist.put("/billing", { billing_name: "Nova Quill", country: "gb" });

        expect(await readData(artist.get("/billing"))).toMatchObject({
            billing_name: "Nova Quill",
            country: "GB",
            tax_id: null,
        });
    });

    test("answers 422 with each invalid field", async ({ artist }) => {
        const invalidProfile = { billing_name: " ", country: "XX", tax_id: "9".repeat(41) };

        const { body } = await artist.put("/billing", invalidProfile).expect(422);

        expect(Object.keys(body.errors)).toEqual(["billing_name", "country", "tax_id"]);
    });
});

describe("a receipt", () => {
    test("shows its number, the budget, the fee and the total", async ({ artist, payment }) => {
        const text = await fetchReceiptText(artist, payment);

        expect(text).toContain("Receipt R-000001");
        expect(text).toMatch(
            /Advertising budget.*\$200\.00 Management fee \$30\.00 Total paid \$230\.00/,
        );
    });

    test("shows the seller and the buyer as they were at payment", async ({ server, artist }) => {
        await server.db("business_details").update({ name: "Northline", address: "4 Quay Street" });
        await artist.put("/billing", PROFILE);
        const payment = await createSucceededPayment(server, artist);

        await server.db("business_details").update({ name: "Renamed", address: "" });
        await artist.put("/billing", { billing_name: "Renamed", country: "US" });

        const text = await fetchReceiptText(artist, payment);
        expect(text).toContain("From Northline 4 Quay Street");
        expect(text).toContain("Billed to Quill Records Germany Tax ID: DE123456789");
    });

    test("is made out to the display name without a billing profile", async ({
        artist,
        payment,
    }) => {
        expect(await fetchReceiptText(artist, payment)).toContain("Billed to Nova Quill");
    });

    test("prints accented, Greek and Cyrillic names", async ({ server, artist }) => {
        const billing_name = "Zoë Łukasz Nguyễn Ελένη Дмитрий";
        await artist.put("/billing", { ...PROFILE, billing_name });

        const payment = await createSucceededPayment(server, artist);

        expect(await fetchReceiptText(artist, payment)).toContain(billing_name);
    });

    test("omits emoji, which its font lacks", async ({ server, artist }) => {
        const payment = await createSucceededPayment(server, artist, { title: "Glass 🎸 Tide" });

        expect(await fetchReceiptText(artist, payment)).toContain("Glass Tide");
    });

    test("subtracts refunds, except failed ones", async ({ server, artist, payment }) => {
        await server.stripe.createRefund(payment.provider_intent_id, 5_000);
        const failedRefund = await server.stripe.createRefund(payment.provider_intent_id, 1_234);
        await server.stripe.failRefund(failedRefund.id);

        const text = await fetchReceiptText(artist, payment);

        expect(text).toContain("-$50.00 Paid after refunds $180.00");
        expect(text).not.toContain("12.34");
    });

    test("does not exist before the charge", async ({ artist, campaign }) => {
        const payment = await startPayment(artist, campaign);

        const { status } = await artist.get(`/payments/${payment.id}/receipt`);

        expect(status).toBe(404);
    });
});

describe("receipt numbers", () => {
    test("have no gap or repeat when payments succeed concurrently", async ({ server, artist }) => {
        const expectedNumbers = [1, 2, 3, 4, 5, 6, 7, 8];
        const payments = await Promise.all(
            expectedNumbers.map(async () => startPayment(artist, await createCampaign(artist))),
        );

        await Promise.all(
            payments.map((payment) =>
                server.stripe.confirmIntent(payment.provider_intent_id, SUCCESS_CARD),
            ),
        );

        expect(await server.db("receipts").orderBy("number").pluck("number")).toEqual(
            expectedNumbers,
        );
    });

    test("have no gap after a rollback", async ({ server, artist, campaign }) => {
        const { payment: delayedPayment, event } = await chargeWithoutDelivery(
            server,
            artist,
            campaign,
        );
        const removeFault = await rejectReceiptInsert(server, delayedPayment);
        await server.stripe.deliverEvent(event);
        await removeFault();

        const nextPayment = await createSucceededPayment(server, artist);
        await server.stripe.deliverEvent(event);

        expect(nextPayment.receipt_number).toBe(1);
        expect(await fetchPayment(artist, delayedPayment)).toMatchObject({ receipt_number: 2 });
    });
});
