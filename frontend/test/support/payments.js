import { CAMPAIGN } from "./records";

export const PENDING_PAYMENT = {
    id: "payment-1",
    campaign_id: CAMPAIGN.id,
    campaign_title: CAMPAIGN.title,
    campaign_reference: CAMPAIGN.reference,
    provider_intent_id: "pi_1",
    amount_cents: 23_000,
    status: "pending",
    is_open: true,
    failure_reason: null,
    receipt_number: null,
    refunds: [],
    disputes: [],
    created_at: "2027-01-03T12:00:00.000Z",
};

export const SUCCEEDED_PAYMENT = {
    ...PENDING_PAYMENT,
    status: "succeeded",
    is_open: false,
    receipt_number: 7,
};

export const DECLINED_PAYMENT = {
    ...PENDING_PAYMENT,
    status: "failed",
    failure_reason: "Your card was declined.",
};

export const CLOSED_PAYMENT = { ...DECLINED_PAYMENT, is_open: false };

/** The API as Checkout sees it while a payment stays pending. */
export const CHECKOUT_RESPONSES = {
    "GET /billing": null,
    "GET /business": { name: "Northline", unspent_budget_policy: "We refund what we don't spend." },
    "GET /campaigns/campaign-1": CAMPAIGN,
    "POST /campaigns/campaign-1/pay": {
        payment: PENDING_PAYMENT,
        client_secret: "pi_1_secret_1",
        publishable_key: "pk_test_1",
    },
    "GET /payments/payment-1": PENDING_PAYMENT,
    "POST /payments/payment-1/abandon": CLOSED_PAYMENT,
};
