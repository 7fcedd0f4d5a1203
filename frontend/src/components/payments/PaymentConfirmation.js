import { isCharged, isClosedUnpaid } from "@cuebrief/domain/payments";
import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import { usePolledPayment } from "../../hooks/payments";
import EmptyState from "../feedback/EmptyState";
import Spinner from "../feedback/Spinner";

const CONFIRMATION_TIMEOUT_MS = 60_000;

/** Polls a payment while mounted, until the server settles it or the timeout passes. */
const PaymentConfirmation = ({ paymentId, onSuccess, onFailure, onTimeout }) => {
    const { data: payment } = usePolledPayment(paymentId);

    // A failed payment that is still open only reflects an earlier decline, so polling continues.
    const handlePayment = useEffectEvent((polledPayment) => {
        if (isCharged(polledPayment)) onSuccess();
        if (isClosedUnpaid(polledPayment)) onFailure(polledPayment.failure_reason);
    });
    const handleTimeout = useEffectEvent(onTimeout);

    useEffect(() => {
        if (payment) handlePayment(payment);
    }, [payment]);

    useEffect(() => {
        const timer = setTimeout(() => handleTimeout(), CONFIRMATION_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <EmptyState
            icon="shield-check-outline"
            title="Confirming payment…"
            message="We're waiting for the card processor. This usually takes a few seconds."
        >
            <View>
                <Spinner />
            </View>
        </EmptyState>
    );
};

export default PaymentConfirmation;
