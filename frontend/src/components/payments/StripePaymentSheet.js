import {
    handleURLCallback,
    initPaymentSheet,
    initStripe,
    presentPaymentSheet,
} from "@stripe/stripe-react-native";
import { createURL } from "expo-linking";
import { useEffect, useEffectEvent } from "react";
import { Linking } from "react-native";
import { colors, radii } from "../../theme/tokens";
import { LOAD_FAILURE } from "./sheetResults";

const APPEARANCE = {
    colors: {
        primary: colors.primary,
        primaryText: colors.text,
        secondaryText: colors.textMuted,
        componentBorder: colors.outline,
        error: colors.error,
    },
    shapes: { borderRadius: radii.md },
};

const collectPayment = async ({ client_secret, publishable_key }, merchantName) => {
    const returnURL = createURL("stripe-redirect");
    await initStripe({ publishableKey: publishable_key, urlScheme: returnURL.split(":")[0] });
    const { error: setupError } = await initPaymentSheet({
        paymentIntentClientSecret: client_secret,
        merchantDisplayName: merchantName,
        returnURL,
        style: "alwaysLight",
        appearance: APPEARANCE,
    });
    if (setupError) return LOAD_FAILURE;

    const { error } = await presentPaymentSheet();
    if (!error) return { outcome: "succeeded" };
    // A decline stays inside the sheet, so closing it afterwards reports only "Canceled".
    if (error.code === "Canceled") return { outcome: "cancelled" };
    return { outcome: "failed", message: error.localizedMessage ?? error.message };
};

/** Presents Stripe's native sheet when it mounts. PaymentSheetContext describes the props. */
const StripePaymentSheet = ({ attempt, merchantName, onClose }) => {
    const presentSheet = useEffectEvent(async () => {
        onClose(await collectPayment(attempt, merchantName).catch(() => LOAD_FAILURE));
    });

    useEffect(() => {
        // A bank's 3-D Secure page returns by link, and iOS closes it only if Stripe gets that link.
        const listener = Linking.addEventListener("url", ({ url }) => handleURLCallback(url));
        presentSheet();
        return () => listener.remove();
    }, []);

    return null;
};

export default StripePaymentSheet;
