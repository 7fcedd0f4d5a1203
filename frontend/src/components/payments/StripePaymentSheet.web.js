import { formatCents } from "@cuebrief/domain/money";
import { Elements, PaymentElement, useElements, useStripe } from "@stripe/react-stripe-js";
// The pure entry point downloads Stripe.js when loadStripe is called, not on import.
import { loadStripe } from "@stripe/stripe-js/pure";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../theme/tokens";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import DialogFrame from "../dialogs/DialogFrame";
import ErrorNotice from "../feedback/ErrorNotice";
import OfflineHint from "../feedback/OfflineHint";
import Spinner from "../feedback/Spinner";
import { LOAD_FAILURE } from "./sheetResults";

const APPEARANCE = {
    variables: {
        colorPrimary: colors.primary,
        colorText: colors.text,
        colorTextSecondary: colors.textMuted,
        colorDanger: colors.error,
        borderRadius: `${radii.md}px`,
    },
};

// After these the dialog stays open, so that the artist can correct the card or try another.
const CORRECTABLE_ERROR_TYPES = ["card_error", "validation_error"];

const CardDialog = ({ amountCents, merchantName, onClose }) => {
    const stripe = useStripe();
    const elements = useElements();
    const [isReady, setIsReady] = useState(false);

    const confirmation = useMutation({
        // Stripe shows 3-D Secure for a card over this page, so nothing redirects.
        mutationFn: () => stripe.confirmPayment({ elements, redirect: "if_required" }),
        onSuccess: ({ error }) => {
            if (CORRECTABLE_ERROR_TYPES.includes(error?.type)) return;
            onClose(
                error ? { outcome: "failed", message: error.message } : { outcome: "succeeded" },
            );
        },
        onError: () => onClose({ outcome: "failed" }),
    });

    return (
        <DialogFrame
            title="Pay by card"
            isDismissable={false}
            actions={[
                <ActionButton
                    key="cancel"
                    mode="outlined"
                    label="Cancel"
                    disabled={confirmation.isPending}
                    onPress={() => onClose({ outcome: "cancelled" })}
                />,
                <ActionButton
                    key="pay"
                    label={`Pay ${formatCents(amountCents)} now`}
                    needsConnection
                    disabled={!isReady}
                    isBusy={confirmation.isPending}
                    onPress={confirmation.mutate}
                />,
            ]}
        >
            {!isReady && <Spinner />}
            <PaymentElement
                onReady={() => setIsReady(true)}
                onLoadError={() => onClose(LOAD_FAILURE)}
            />
            <ErrorNotice error={confirmation.data?.error} />
            <Caption>
                Your card details go straight to Stripe. {merchantName} never sees them.
            </Caption>
            <OfflineHint action="pay" />
        </DialogFrame>
    );
};

/** Stripe's Payment Element in a dialog. PaymentSheetContext describes the props. */
const StripePaymentSheet = ({ attempt, merchantName, onClose }) => {
    const { payment, client_secret, publishable_key } = attempt;
    const [stripe, setStripe] = useState(null);
    const reportLoadFailure = useEffectEvent(() => onClose(LOAD_FAILURE));

    useEffect(() => {
        let isMounted = true;
        loadStripe(publishable_key).then(setStripe, () => isMounted && reportLoadFailure());
        return () => {
            isMounted = false;
        };
    }, [publishable_key]);

    return (
        <Elements
            stripe={stripe}
            options={{ clientSecret: client_secret, locale: "en", appearance: APPEARANCE }}
        >
            {/* Not a ModalDialog: its focus trap would take focus from Stripe's 3-D Secure frame. */}
            <View role="dialog" aria-label="Pay by card" style={StyleSheet.absoluteFill}>
                <CardDialog
                    amountCents={payment.amount_cents}
                    merchantName={merchantName}
                    onClose={onClose}
                />
            </View>
        </Elements>
    );
};

export default StripePaymentSheet;
