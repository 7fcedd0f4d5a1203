import { ALREADY_CHARGED_MESSAGE } from "@cuebrief/domain/payments";
import * as Stripe from "@stripe/stripe-react-native";
import { act, screen, waitFor } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { Linking } from "react-native";
import StripePaymentSheet from "../src/components/payments/StripePaymentSheet";
import { Refusal, requests } from "./support/mockApi";
import {
    CHECKOUT_RESPONSES,
    CLOSED_PAYMENT,
    DECLINED_PAYMENT,
    PENDING_PAYMENT,
    SUCCEEDED_PAYMENT,
} from "./support/payments";
import { ARTIST, CAMPAIGN } from "./support/records";
import { advanceTime, pressControl, renderApp } from "./support/renderApp";

jest.mock("expo-haptics");

const POLL_ROUTE = "GET /payments/payment-1";
const ABANDON_ROUTE = "POST /payments/payment-1/abandon";
const CANCELLED_RESULT = { error: { code: "Canceled", message: "The payment has been canceled" } };

const renderCheckout = (responses) =>
    renderApp({
        user: ARTIST,
        path: "campaigns/campaign-1/checkout",
        responses: { ...CHECKOUT_RESPONSES, ...responses },
        PaymentSheet: StripePaymentSheet,
    });

const payWithSheetResult = async (sheetResult, responses) => {
    Stripe.presentPaymentSheet.mockResolvedValue(sheetResult);
    await renderCheckout(responses);
    await pressControl("Pay $230.00");
};

const countPolls = () => requests.filter(({ route }) => route === POLL_ROUTE).length;

const findDetail = () => screen.findByText("Timeline");

beforeEach(() => jest.clearAllMocks());

test("Checkout states the one-time payment, the budget policy and the receipt's name", async () => {
    await renderCheckout();

    expect(await screen.findByText("This is a one-time payment")).toBeVisible();
    expect(await screen.findByText("We refund what we don't spend.")).toBeVisible();
    expect(await screen.findByText("Nova Quill")).toBeVisible();
});

test("Checkout for a paid campaign offers no payment", async () => {
    await renderCheckout({ "GET /campaigns/campaign-1": { ...CAMPAIGN, status: "paid" } });

    expect(await screen.findByText("This campaign is paid")).toBeVisible();
    expect(screen.queryByText("Pay $230.00")).toBeNull();
});

test("Checkout stops offering Pay once the server reports an earlier charge", async () => {
    await renderCheckout({
        "POST /campaigns/campaign-1/pay": new Refusal(409, ALREADY_CHARGED_MESSAGE),
    });

    await pressControl("Pay $230.00");

    expect(await screen.findByText(/^Payment processing/)).toBeVisible();
    expect(screen.queryByText("Pay $230.00")).toBeNull();
});

test("Stripe's sheet gets the attempt's keys and a return link", async () => {
    await payWithSheetResult({});
    await screen.findByText("Confirming payment…");

    expect(Stripe.initStripe).toHaveBeenCalledWith({
        publishableKey: "pk_test_1",
        urlScheme: "cuebrief",
    });
    expect(Stripe.initPaymentSheet.mock.calls).toMatchObject([
        [
            {
                paymentIntentClientSecret: "pi_1_secret_1",
                merchantDisplayName: "Northline",
                returnURL: "cuebrief://stripe-redirect",
            },
        ],
    ]);
});

test("the 3-D Secure return link goes to Stripe and leaves Checkout open", async () => {
    await payWithSheetResult(new Promise(() => {}));
    await waitFor(() => expect(Stripe.presentPaymentSheet).toHaveBeenCalled());
    const url = "cuebrief://stripe-redirect?payment_intent=pi_1";

    await act(async () => {
        for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url });
    });

    expect(Stripe.handleURLCallback).toHaveBeenCalledWith(url);
    expect(screen.getByText("Before you pay")).toBeVisible();
});

test("a confirmed payment gives a success haptic and opens Detail", async () => {
    await payWithSheetResult({}, { [POLL_ROUTE]: SUCCEEDED_PAYMENT });

    expect(await findDetail()).toBeVisible();
    expect(Haptics.notificationAsync.mock.calls).toEqual([["success"]]);
});

test("a failed sheet gives an error haptic and shows its reason", async () => {
    await payWithSheetResult({
        error: { code: "Failed", localizedMessage: "Your card has expired." },
    });

    expect(await screen.findByText("Your card has expired.")).toBeVisible();
    expect(Haptics.notificationAsync.mock.calls).toEqual([["error"]]);
});

test("a sheet that cannot be set up says so", async () => {
    Stripe.initPaymentSheet.mockResolvedValueOnce({ error: { code: "Failed" } });

    await payWithSheetResult({});

    expect(await screen.findByText(/The secure card form didn't load/)).toBeVisible();
});

test("a sheet closed after a decline shows the server's reason", async () => {
    await payWithSheetResult(CANCELLED_RESULT);

    expect(await screen.findByText("Your card was declined.")).toBeVisible();
});

test("a sheet that reports cancelled after a charge is confirmed", async () => {
    await payWithSheetResult(CANCELLED_RESULT, {
        [ABANDON_ROUTE]: PENDING_PAYMENT,
        [POLL_ROUTE]: SUCCEEDED_PAYMENT,
    });

    expect(await findDetail()).toBeVisible();
});

test("a result that the server cannot check is not called a failure", async () => {
    await payWithSheetResult(CANCELLED_RESULT, {
        [ABANDON_ROUTE]: new Refusal(503, "Unavailable"),
    });

    expect(await screen.findByText("We couldn't check this payment")).toBeVisible();
});

test("after a successful sheet, polling continues through a decline and an error", async () => {
    const responses = [DECLINED_PAYMENT, new Refusal(503, "Unavailable")];

    await payWithSheetResult({}, { [POLL_ROUTE]: () => responses.shift() ?? SUCCEEDED_PAYMENT });

    expect(await findDetail()).toBeVisible();
});

test("after a successful sheet, a payment that can no longer succeed shows its reason", async () => {
    await payWithSheetResult({}, { [POLL_ROUTE]: CLOSED_PAYMENT });

    expect(await screen.findByText(CLOSED_PAYMENT.failure_reason)).toBeVisible();
});

test("confirmation polls every 2 seconds", async () => {
    await payWithSheetResult({});
    await screen.findByText("Confirming payment…");
    const initialPollCount = countPolls();

    await advanceTime(10_000);

    expect(countPolls() - initialPollCount).toBe(5);
});

test("after 60 seconds, polling ends with the processing message", async () => {
    await payWithSheetResult({});
    await screen.findByText("Confirming payment…");
    await advanceTime(58_000);
    expect(screen.getByText("Confirming payment…")).toBeVisible();

    await advanceTime(2_000);
    const finalPollCount = countPolls();
    await advanceTime(10_000);

    expect(screen.getByText("Payment processing, we'll update this campaign")).toBeVisible();
    expect(countPolls()).toBe(finalPollCount);
});
