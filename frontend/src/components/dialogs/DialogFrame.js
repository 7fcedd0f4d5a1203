import { ScrollView, StyleSheet, View } from "react-native";
import { Dialog, Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import { radii, sizes, spacing } from "../../theme/tokens";
import ButtonRow from "../layout/ButtonRow";

// The title does not scroll, so at the largest text sizes it would leave no room for the content.
const MAX_TITLE_FONT_SCALE = 1.5;

/** Covers its parent with a dialog. `isScrollable={false}` is for content that has its own list. */
const DialogFrame = ({ title, actions, isDismissable, isScrollable = true, onClose, children }) => (
    <Dialog visible dismissable={isDismissable} onDismiss={onClose} style={styles.dialog}>
        <Text
            role="heading"
            aria-level={2}
            variant="titleLarge"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            style={styles.title}
        >
            {title}
        </Text>
        {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
            </ScrollView>
        ) : (
            <View style={[styles.content, sharedStyles.shrink]}>{children}</View>
        )}
        <View style={styles.actions}>
            <ButtonRow>{actions}</ButtonRow>
        </View>
    </Dialog>
);

export default DialogFrame;

const styles = StyleSheet.create({
    dialog: {
        width: "92%",
        maxWidth: sizes.dialogWidth,
        maxHeight: "92%",
        alignSelf: "center",
        marginHorizontal: 0,
        marginVertical: 0,
        borderRadius: radii.lg,
    },
    title: { paddingHorizontal: spacing.lg },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    actions: { padding: spacing.lg, paddingTop: spacing.sm },
});
