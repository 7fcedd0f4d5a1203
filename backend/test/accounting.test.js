import { AMOUNT_LABELS } from "@cuebrief/domain/accounting";
import { parse } from "csv-parse/sync";
import { getUnixTime } from "date-fns/getUnixTime";
import { describe, expect } from "vitest";
import { createCampaign, DECLINE_CARD, payForCampaign, readData } from "./support/factories.js";
import { test } from "./support/paymentFixtures.js";
import {
    chargeWithoutDelivery,
    createSucceededPayment,
    findLatestEvent,
} from "./support/payments.js";

const ALL_TIME = { period_start: "2000-01-01", period_end: "2099-12-31" };
const MARCH = { period_start: "2021-03-01", period_end: "2021-03-31" };
const AFTER_MARCH = { ...ALL_TIME, period_start: "2021-04-01" };

const fetchTotals = (staff, period) =>
    readData(staff.get("/staff/accounting/totals").query(period));

const fetchCsvRows = async (staff, period) => {
    const { text } = await staff
        .get("/staff/accounting/export")
        .query(period)
        .expect("Content-Type", /text\/csv/);
    return parse(text, { bom: true, columns: true });
};

const createPaymentAt = async (server, artist, timestamp) => {
    const { payment, event } = await chargeWithoutDelivery(
        server,
        artist,
        await createCampaign(artist),
    );
    await server.stripe.deliverEvent({ ...event, created: getUnixTime(timestamp) });
    return payment;
};

/** Pays $230.00 and refunds $50.00 of it, then pays $60.00 and loses it in a dispute. */
const createMixedEntries = async (server, artist) => {
    const refunded = await createSucceededPayment(server, artist);
    await server.stripe.createRefund(refunded.provider_intent_id, 5_000);
    const disputed = await createSucceededPayment(server, artist, { package_id: "youtube-50" });
    const dispute = await server.stripe.openDispute(disputed.provider_intent_id);
    await server.stripe.closeDispute(dispute.id, "lost");
};

describe("a period's totals", () => {
    test("add up budgets, fees, refunds and chargebacks", async ({ server, artist, staff }) => {
        await createMixedEntries(server, artist);

        expect(await fetchTotals(staff, ALL_TIME)).toEqual({
            ...ALL_TIME,
            time_zone: "UTC",
            payment_count: 2,
            budget_cents: 25_000,
            fee_cents: 4_000,
            refund_cents: -5_000,
            chargeback_cents: -6_000,
            net_cents: 18_000,
        });
    });

    test("ignore a declined payment", async ({ server, artist, staff, campaign }) => {
        await payForCampaign(server, artist, campaign, DECLINE_CARD);

        expect(await fetchTotals(staff, ALL_TIME)).toMatchObject({
            payment_count: 0,
            net_cents: 0,
        });
    });

    test("count a refund in its own period, not its payment's", async ({
        server,
        artist,
        staff,
    }) => {
        const payment = await createPaymentAt(server, artist, "2021-03-10T12:00:00Z");

        await server.stripe.createRefund(payment.provider_intent_id);

        expect(await fetchTotals(staff, MARCH)).toMatchObject({ net_cents: 23_000 });
        expect(await fetchTotals(staff, AFTER_MARCH)).toMatchObject({ net_cents: -23_000 });
    });

    test("stay the same when one of their refunds fails later", async ({
        server,
        artist,
        staff,
    }) => {
        const payment = await createPaymentAt(server, artist, "2021-03-10T12:00:00Z");
        server.stripe.controls.isDelivering = false;
        const refund = await server.stripe.createRefund(payment.provider_intent_id, 5_000);
        refund.created = getUnixTime("2021-03-20T12:00:00Z");
        await server.stripe.deliverEvent(findLatestEvent(server, "refund.created"));
        server.stripe.controls.isDelivering = true;

        await server.stripe.failRefund(refund.id);

        expect(await fetchTotals(staff, MARCH)).toMatchObject({ refund_cents: -5_000 });
        expect(await fetchTotals(staff, AFTER_MARCH)).toMatchObject({ refund_cents: 5_000 });
    });

    test("restore a lost dispute that is later won", async ({ server, staff, payment }) => {
        const dispute = await server.stripe.openDispute(payment.provider_intent_id);
        await server.stripe.closeDispute(dispute.id, "lost");

        await server.stripe.closeDispute(dispute.id, "won");

        expect(await fetchTotals(staff, ALL_TIME)).toMatchObject({ net_cents: 23_000 });
    });

    test("end at midnight in the given time zone", async ({ server, artist, staff }) => {
        await createPaymentAt(server, artist, "2021-04-01T03:59:59Z");
        await createPaymentAt(server, artist, "2021-04-01T04:00:00Z");

        const totals = await fetchTotals(staff, { ...MARCH, time_zone: "America/New_York" });

        expect(totals.payment_count).toBe(1);
    });

    test.for([
        ["period_start", "2021-02-30"],
        ["period_end", "2021-02-28"],
        ["time_zone", "Mars/Olympus"],
    ])("answer 422 for %s=%s", async ([name, value], { staff }) => {
        const { body } = await staff
            .get("/staff/accounting/totals")
            .query({ ...MARCH, [name]: value })
            .expect(422);

        expect(Object.keys(body.errors)).toEqual([name]);
    });
});

test("entries are paged, newest first", async ({ server, artist, staff }) => {
    await createMixedEntries(server, artist);
    const fetchPage = (cursor) =>
        staff.get("/staff/accounting/entries").query({ ...ALL_TIME, limit: 3, cursor });

    const { body: firstPage } = await fetchPage();
    const { body: lastPage } = await fetchPage(firstPage.next_cursor);

    expect(firstPage.data.map(({ kind }) => kind)).toEqual(["chargeback", "payment", "refund"]);
    expect(lastPage).toMatchObject({ data: [{ kind: "payment" }], next_cursor: null });
});

describe("the CSV export", () => {
    test("describes an entry in the given time zone", async ({ server, artist, staff }) => {
        await artist.put("/billing", {
            billing_name: 'Zoë "Z", Ltd',
            country: "IE",
            tax_id: "IE1",
        });
        const payment = await createPaymentAt(server, artist, "2021-03-10T20:30:00Z");

        expect(await fetchCsvRows(staff, { ...MARCH, time_zone: "Asia/Tokyo" })).toEqual([
            {
                "Date (Asia/Tokyo)": "2021-03-11 05:30:00",
                Type: "Payment",
                Receipt: "R-000001",
                "Campaign reference": payment.campaign_reference,
                Campaign: "Glass Tide video",
                "Billing name": 'Zoë "Z", Ltd',
                Country: "IE",
                "Tax ID": "IE1",
                Budgets: "200.00",
                Fees: "30.00",
                Refunds: "0.00",
                Chargebacks: "0.00",
                Net: "230.00",
                Currency: "USD",
                "Stripe ID": payment.provider_intent_id,
            },
        ]);
    });

    test("has rows that add up to the totals, across batches", async ({
        server,
        artist,
        staff,
    }) => {
        await createMixedEntries(server, artist);
        await server.db.raw(`
            insert into accounting_entries (payment_id, kind, processor_id, refund_cents, occurred_at)
            select id, 'refund', 're_' || cents, -cents, now()
            from payments, generate_series(1, 600) as cents`);

        const rows = await fetchCsvRows(staff, ALL_TIME);

        const totals = await fetchTotals(staff, ALL_TIME);
        expect(rows).toHaveLength(1_204);
        for (const [field, label] of Object.entries(AMOUNT_LABELS)) {
            const columnCents = rows.reduce((sum, row) => sum + Math.round(row[label] * 100), 0);
            expect(columnCents, label).toBe(totals[field]);
        }
    });

    test("keeps users' text from becoming a formula", async ({ server, artist, staff }) => {
        await artist.put("/billing", { billing_name: "@SUM(A1)", country: "US", tax_id: "-2+3" });
        await createSucceededPayment(server, artist, { title: "=1+1;=2+2" });

        expect(await fetchCsvRows(staff, ALL_TIME)).toMatchObject([
            { Campaign: "'=1+1;'=2+2", "Billing name": "'@SUM(A1)", "Tax ID": "'-2+3" },
        ]);
    });

    test("has only its header for an empty period", async ({ staff }) => {
        const { text } = await staff.get("/staff/accounting/export").query(MARCH);

        expect(text).toMatch(/^\uFEFFDate \(UTC\),.*,Stripe ID\n$/);
    });
});
