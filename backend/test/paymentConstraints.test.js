// These write to the database directly, as a bug in a service would.
import { expect } from "vitest";
import { insertPayment, updatePayment } from "../models/payments.js";
import { test } from "./support/paymentFixtures.js";

const SUCCEEDED = { status: "succeeded", is_open: false, succeeded_at: new Date() };

const insertAttempt = ({ db }, { id, user_id, total_cents, currency }, fields) =>
    insertPayment(db, { campaign_id: id, user_id, amount_cents: total_cents, currency, ...fields });

const expectViolation = (query, constraint) => expect(query).rejects.toMatchObject({ constraint });

test.for([
    ["two open payments", { status: "failed" }, {}],
    ["two succeeded payments", SUCCEEDED, SUCCEEDED],
    ["an open payment beside a succeeded one", SUCCEEDED, {}],
])("a campaign cannot have %s", async ([, firstFields, secondFields], { server, campaign }) => {
    await insertAttempt(server, campaign, firstFields);

    await expectViolation(
        insertAttempt(server, campaign, secondFields),
        "one_open_or_charged_payment",
    );
});

test("an open payment must be for the campaign's total", async ({ server, campaign }) => {
    await expectViolation(
        insertAttempt(server, campaign, { amount_cents: 100 }),
        "open_for_current_total",
    );
});

test.for([
    ["repriced", { ad_budget_cents: 5_000, fee_cents: 1_000, total_cents: 6_000 }],
    ["cancelled", { status: "cancelled" }],
])("a campaign with an open payment cannot be %s", async ([, changes], { server, campaign }) => {
    await insertAttempt(server, campaign);

    await expectViolation(server.db("campaigns").update(changes), "open_for_current_total");
});

test("refunds cannot exceed the payment", async ({ server, payment }) => {
    await expectViolation(
        updatePayment(server.db, payment.id, { refunded_cents: 23_001 }),
        "refund_within_amount",
    );
});

test("a partly refunded payment cannot be marked refunded", async ({ server, payment }) => {
    await expectViolation(
        updatePayment(server.db, payment.id, { status: "refunded", refunded_cents: 100 }),
        "refunded_in_full",
    );
});
