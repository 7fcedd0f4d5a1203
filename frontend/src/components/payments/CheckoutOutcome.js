import ActionButton from "../common/ActionButton";
import EmptyState from "../feedback/EmptyState";

const PAID_OUTCOME = {
    icon: "check-circle-outline",
    tone: "success",
    title: "This campaign is paid",
    message: "There's nothing more to pay. Your receipt is in Billing.",
};

const UNPAID_OUTCOMES = {
    awaiting_payment: {
        icon: "credit-card-clock-outline",
        title: "Payment processing, we'll update this campaign",
        message: "Confirmation is taking longer than usual. You don't need to pay again.",
    },
    cancelled: {
        icon: "cancel",
        tone: "neutral",
        title: "This campaign was cancelled",
        message: "There's nothing to pay.",
    },
};

/** Replaces Checkout's form once confirmation has timed out or there is nothing to pay. */
const CheckoutOutcome = ({ campaign, onClose }) => (
    <EmptyState {...(UNPAID_OUTCOMES[campaign.status] ?? PAID_OUTCOME)}>
        <ActionButton label="Back to campaign" onPress={onClose} />
    </EmptyState>
);

export default CheckoutOutcome;
