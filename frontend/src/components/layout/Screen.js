import { useNavigation } from "@react-navigation/native";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { SafeAreaView, useSafeAreaInsets } from "react-native-safe-area-context";
import { useDocumentTitle } from "../../hooks/useDocumentTitle";
import { useGoBack } from "../../hooks/useGoBack";
import { sharedStyles } from "../../theme/sharedStyles";
import { colors, spacing } from "../../theme/tokens";
import ConnectionBanner from "../feedback/ConnectionBanner";
import ScreenHeader from "./ScreenHeader";

// The tab bar covers the bottom inset.
const TAB_SCREEN_EDGES = ["top", "left", "right"];

/**
 * The frame of every screen: header, connection banner, content, and a `footer` that stays above
 * the keyboard. `query` is the screen's main query, if it has one.
 */
const Screen = ({ title, subtitle, actions, query, footer, isWide, children }) => {
    const isTabScreen = useNavigation().getState().type === "tab";
    const insets = useSafeAreaInsets();
    const goBack = useGoBack();
    useDocumentTitle(title);

    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={isTabScreen ? 0 : -insets.bottom}
            style={styles.frame}
        >
            <SafeAreaView
                edges={isTabScreen ? TAB_SCREEN_EDGES : undefined}
                style={sharedStyles.fill}
            >
                <ScreenHeader
                    title={title}
                    subtitle={subtitle}
                    actions={actions}
                    isRefreshable={Boolean(query)}
                    onBack={isTabScreen ? undefined : goBack}
                />
                <ConnectionBanner query={query} />
                <View style={styles.body}>{children}</View>
                {footer && (
                    <View style={styles.footer}>
                        <View
                            style={[
                                sharedStyles.contentColumn,
                                styles.footerContent,
                                isWide && sharedStyles.wideContentColumn,
                            ]}
                        >
                            {footer}
                        </View>
                    </View>
                )}
            </SafeAreaView>
        </KeyboardAvoidingView>
    );
};

export default Screen;

const styles = StyleSheet.create({
    frame: { flex: 1, backgroundColor: colors.surface },
    body: { flex: 1, backgroundColor: colors.background },
    footer: { borderTopColor: colors.border, borderTopWidth: 1 },
    footerContent: { gap: spacing.sm, paddingVertical: spacing.sm + spacing.xs },
});
