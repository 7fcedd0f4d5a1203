import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "./tokens";

export const sharedStyles = StyleSheet.create({
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    spacedRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    wrappingRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
    stack: { gap: spacing.md },
    tightStack: { gap: spacing.sm },
    mutedText: { color: colors.textMuted },
    errorText: { color: colors.error },
    onGradientText: { color: colors.onPrimary },
    centeredText: { textAlign: "center" },
    contentColumn: {
        width: "100%",
        maxWidth: sizes.contentWidth,
        alignSelf: "center",
        padding: spacing.md,
        gap: spacing.md,
    },
    wideContentColumn: { maxWidth: sizes.wideContentWidth },
    inputOutline: {
        minHeight: spacing.xxl,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        paddingLeft: spacing.md,
        borderRadius: radii.md,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.surface,
    },
    invalidOutline: { borderColor: colors.error, outlineColor: colors.error },
    card: {
        backgroundColor: colors.surface,
        borderColor: colors.border,
        borderWidth: 1,
        borderRadius: radii.lg,
        padding: spacing.md,
    },
});
