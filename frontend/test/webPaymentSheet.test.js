// Stripe.js loads only from Stripe's servers, so the browser tests cannot cover this sheet.
import { loadStripe } from "@stripe/stripe-js/pure";
import { fireEvent, screen } from "@testing-library/react-native";
import StripePaymentSheet from "../src/components/payments/StripePaymentSheet.web";
import { CHECKOUT_RESPONSES } from "./support/payments";
import { ARTIST } from "./support/records";
import { pressControl, renderApp } from "./support/renderApp";

const mockStripe = { confirmPayment: jest.fn() };
const mockElements = {};

jest.mock("@stripe/stripe-js/pure");
jest.mock("@stripe/react-stripe-js", () => ({
    Elements: ({ children }) => children,
    PaymentElement: (props) => <mock-payment-element testID="card-form" {...props} />,
    useStripe: () => mockStripe,
    useElements: () => mockElements,
}));

const openSheet = async () => {
    await renderApp({
        user: ARTIST,
        path: "campaigns/campaign-1/checkout",
        responses: CHECKOUT_RESPONSES,
        PaymentSheet: StripePaymentSheet,
    });
    await pressControl("Pay $230.00");
};

const submitCard = async (confirmResult) => {
    loadStripe.mockResolvedValue(mockStripe);
    mockStripe.confirmPayment.mockResolvedValue(confirmResult);
    await openSheet();
    fireEvent(await screen.findByTestId("card-form"), "ready");
    await pressControl("Pay $230.00 now");
};

test("an accepted card leads to confirmation without a redirect", async () => {
    await submitCard({ paymentIntent: { status: "succeeded" } });

    expect(await screen.findByText("Confirming payment…")).toBeVisible();
    expect(mockStripe.confirmPayment).toHaveBeenCalledWith({
        elements: mockElements,
        redirect: "if_required",
    });
});

test("a declined card stays in the dialog for another try", async () => {
    await submitCard({ error: { type: "card_error", message: "Insufficient funds." } });

    expect(await screen.findByText("Insufficient funds.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Pay $230.00 now" })).toBeEnabled();
});

test("a failure to load Stripe.js returns to Checkout with the reason", async () => {
    loadStripe.mockRejectedValue(new Error("Failed to load Stripe.js"));

    await openSheet();

    expect(await screen.findByText(/The secure card form didn't load/)).toBeVisible();
});
