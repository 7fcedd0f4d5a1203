import { ALREADY_CHARGED_MESSAGE, isClosedUnpaid } from "@cuebrief/domain/payments";
import { useQueryClient } from "@tanstack/react-query";
import * as Haptics from "expo-haptics";
import { useState } from "react";
import { useAbandonPayment, useStartPayment } from "./payments";

const UNKNOWN_RESULT_NOTICE = {
    tone: "warning",
    title: "We couldn't check this payment",
    message: "It's safe to try again: a campaign is never charged twice.",
};

const describeStartError = ({ status, message }) => ({
    tone: status === 409 ? "warning" : "danger",
    message,
});

/**
 * Checkout's state machine. `phase` runs from "review" through "collecting" (the sheet is open) to
 * "confirming", and becomes "processing" if confirmation times out. A sheet that reports anything
 * but success leads to "abandoning", and from there back to "review" or on to "confirming".
 */
export const useCheckout = ({ onPaid }) => {
    const queryClient = useQueryClient();
    const [{ phase, attempt, notice }, setState] = useState({ phase: "review" });
    const setPhase = (nextPhase) => setState({ phase: nextPhase, attempt });

    const showErrorNotice = (nextNotice) => {
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
        setState({ phase: "review", notice: nextNotice });
    };

    const showFailure = (message) =>
        showErrorNotice({ tone: "danger", title: "Payment not completed", message });

    const startMutation = useStartPayment({
        onMutate: () => setState({ phase: "review" }),
        onSuccess: (nextAttempt) => setState({ phase: "collecting", attempt: nextAttempt }),
        onError: (error) => {
            if (error.message === ALREADY_CHARGED_MESSAGE) setPhase("processing");
            else showErrorNotice(describeStartError(error));
        },
    });
    const abandonMutation = useAbandonPayment(attempt?.payment.id);

    const handleSheetClose = ({ outcome, message }) => {
        if (outcome === "succeeded") return setPhase("confirming");

        // A sheet can report a cancellation after a charge, so the server decides what happened.
        setPhase("abandoning");
        abandonMutation.mutate(undefined, {
            onSuccess: (payment) => {
                if (isClosedUnpaid(payment)) showFailure(message ?? payment.failure_reason);
                else setPhase("confirming");
            },
            onError: () => showErrorNotice(UNKNOWN_RESULT_NOTICE),
        });
    };

    const handleSuccess = async () => {
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
        // Reloads the campaign first, so that Detail never reappears as unpaid.
        await queryClient.invalidateQueries();
        onPaid();
    };

    return {
        phase,
        attempt,
        notice,
        isBusy: startMutation.isPending || phase !== "review",
        startPayment: startMutation.mutate,
        handleSheetClose,
        handleSuccess,
        handleFailure: showFailure,
        handleTimeout: () => setPhase("processing"),
    };
};
