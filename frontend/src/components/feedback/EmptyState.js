import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import { spacing } from "../../theme/tokens";
import Caption from "../common/Caption";
import IconTile from "../common/IconTile";

/** Fills an area that has no content. `children` are its buttons. */
const EmptyState = ({ icon, tone, title, message, children }) => (
    <View style={styles.container}>
        <IconTile icon={icon} tone={tone} size={72} />
        <View style={styles.text}>
            <Text
                role="heading"
                aria-level={2}
                variant="titleLarge"
                style={sharedStyles.centeredText}
            >
                {title}
            </Text>
            <Caption variant="bodyMedium" style={sharedStyles.centeredText}>
                {message}
            </Caption>
        </View>
        {children}
    </View>
);

export default EmptyState;

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.md,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xl,
    },
    text: { width: "100%", maxWidth: 360, gap: spacing.sm },
});
