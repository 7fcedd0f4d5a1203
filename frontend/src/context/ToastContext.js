import { createContext, use, useCallback, useState } from "react";
import { AccessibilityInfo, KeyboardAvoidingView, Platform, StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { radii, sizes } from "../theme/tokens";

const TOAST_DURATION_MS = 4_000;
// Clears the tab bar and screen footers.
const BOTTOM_OFFSET = 76;

const ToastContext = createContext(null);

export const ToastProvider = ({ children }) => {
    const [toast, setToast] = useState({ key: 0, message: "", isVisible: false });
    const showToast = useCallback((message) => {
        setToast(({ key }) => ({ key: key + 1, message, isVisible: true }));
        // Snackbar is a live region, which iOS does not support.
        if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
    }, []);

    return (
        <ToastContext value={showToast}>
            {children}
            <KeyboardAvoidingView behavior="padding" style={styles.container}>
                <Snackbar
                    key={toast.key}
                    visible={toast.isVisible}
                    duration={TOAST_DURATION_MS}
                    onDismiss={() => setToast({ ...toast, isVisible: false })}
                    wrapperStyle={styles.wrapper}
                    style={styles.snackbar}
                >
                    {toast.message}
                </Snackbar>
            </KeyboardAvoidingView>
        </ToastContext>
    );
};

/** Returns `showToast(message)`, for confirming an action whose result is not visible. */
export const useToast = () => use(ToastContext);

const styles = StyleSheet.create({
    container: { position: "absolute", bottom: 0, width: "100%", pointerEvents: "none" },
    wrapper: {
        position: "relative",
        marginBottom: BOTTOM_OFFSET,
        maxWidth: sizes.dialogWidth,
        alignSelf: "center",
        pointerEvents: "none",
    },
    snackbar: { borderRadius: radii.md },
});
