import { useIsFocused, useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";
import { useDocumentTitle } from "../../hooks/useDocumentTitle";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useIsWide } from "../../hooks/useIsWide";
import { colors, gradient, sizes, spacing } from "../../theme/tokens";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import OfflineState from "../feedback/OfflineState";
import ProductIntro from "./ProductIntro";

/** The frame of the signed-out forms. Offline, it shows a full-screen notice instead. */
const AuthScreen = ({ title, description, children }) => {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const isOnline = useIsOnline();
    const isWide = useIsWide();
    useDocumentTitle(title);

    if (!isOnline)
        return <OfflineState message="Cuebrief needs an internet connection to sign in." />;

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.frame}>
            {isFocused && <StatusBar style="light" />}
            <SafeAreaView edges={["top"]} style={styles.statusBar} />
            <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, isWide && styles.wideContent]}
            >
                <LinearGradient {...gradient} style={isWide && styles.widePanel}>
                    <View style={styles.column}>
                        <ProductIntro />
                    </View>
                </LinearGradient>
                <SafeAreaView edges={["bottom"]} style={isWide && styles.widePanel}>
                    <View style={styles.column}>
                        <Text role="heading" variant="headlineSmall">
                            {title}
                        </Text>
                        {description && <Caption variant="bodyMedium">{description}</Caption>}
                        {children}
                        <View style={styles.legalLinks}>
                            {["Privacy", "Terms"].map((screenName) => (
                                <ActionButton
                                    key={screenName}
                                    mode="text"
                                    label={screenName}
                                    textColor={colors.textMuted}
                                    onPress={() => navigation.navigate(screenName)}
                                />
                            ))}
                        </View>
                    </View>
                </SafeAreaView>
            </ScrollView>
        </KeyboardAvoidingView>
    );
};

export default AuthScreen;

const styles = StyleSheet.create({
    frame: { flex: 1, backgroundColor: colors.surface },
    statusBar: { backgroundColor: colors.primary },
    content: { flexGrow: 1 },
    wideContent: { flexDirection: "row" },
    widePanel: { flex: 1, justifyContent: "center" },
    column: {
        width: "100%",
        maxWidth: sizes.dialogWidth,
        alignSelf: "center",
        gap: spacing.md,
        padding: spacing.lg,
    },
    legalLinks: { flexDirection: "row", justifyContent: "center" },
});
