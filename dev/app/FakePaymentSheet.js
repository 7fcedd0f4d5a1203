import { formatCents } from "@cuebrief/domain/money";
import { SERVER_URL } from "@cuebrief/frontend/src/api/client";
import ActionButton from "@cuebrief/frontend/src/components/common/ActionButton";
import ModalDialog from "@cuebrief/frontend/src/components/dialogs/ModalDialog";
import Notice from "@cuebrief/frontend/src/components/feedback/Notice";
import ListRow from "@cuebrief/frontend/src/components/layout/ListRow";
import { useState } from "react";

const TEST_CARDS = [
    {
        paymentMethod: "pm_card_visa",
        title: "Test success card",
        description: "4242 4242 4242 4242",
        icon: "credit-card-check-outline",
        tone: "success",
    },
    {
        paymentMethod: "pm_card_chargeDeclined",
        title: "Test decline card",
        description: "4000 0000 0000 0002",
        icon: "close-circle-outline",
        tone: "danger",
    },
];

// The fake Stripe runs on the API's host. SERVER_URL is empty only in a page that the API served.
const getFakeStripeUrl = (publishableKey) => {
    const { hostname } = new URL(SERVER_URL || window.location.href);
    return `http://${hostname}:${publishableKey.replace("pk_test_", "")}`;
};

const confirmIntent = async ({ payment, publishable_key }, paymentMethod) => {
    const path = `/v1/payment_intents/${payment.provider_intent_id}/confirm`;
    const response = await fetch(getFakeStripeUrl(publishable_key) + path, {
        method: "POST",
        headers: { "Content-Type": "application/x-www-form-urlencoded" },
        body: `payment_method=${paymentMethod}`,
    });
    const { error } = await response.json();
    if (error) throw new Error(error.message);
};

const FakePaymentSheet = ({ attempt, onClose }) => {
    const [isConfirming, setIsConfirming] = useState(false);
    const cancelPayment = () => onClose({ outcome: "cancelled" });

    const payWithCard = (paymentMethod) => {
        setIsConfirming(true);
        confirmIntent(attempt, paymentMethod).then(
            () => onClose({ outcome: "succeeded" }),
            ({ message }) => onClose({ outcome: "failed", message }),
        );
    };

    return (
        <ModalDialog
            title={`Pay ${formatCents(attempt.payment.amount_cents)}`}
            isDismissable={!isConfirming}
            onClose={cancelPayment}
            actions={
                <ActionButton
                    mode="outlined"
                    label="Cancel"
                    disabled={isConfirming}
                    onPress={cancelPayment}
                />
            }
        >
            <Notice message="This is the development payment sheet. No real money moves." />
            {TEST_CARDS.map(({ paymentMethod, ...rowProps }) => (
                <ListRow
                    key={paymentMethod}
                    {...rowProps}
                    disabled={isConfirming}
                    onPress={() => payWithCard(paymentMethod)}
                />
            ))}
        </ModalDialog>
    );
};

export default FakePaymentSheet;
