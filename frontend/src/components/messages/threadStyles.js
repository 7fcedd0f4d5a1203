import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme/tokens";

export const threadStyles = StyleSheet.create({
    // Each row is centred, and not the list's content: react-native-web reverses the mouse wheel
    // over the margins of an inverted list.
    row: {
        width: "100%",
        maxWidth: sizes.contentWidth,
        alignSelf: "center",
        gap: spacing.xs,
        paddingHorizontal: spacing.md,
        paddingTop: spacing.xs,
    },
    outgoingCaption: { textAlign: "right" },
});
