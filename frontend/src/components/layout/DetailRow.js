import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import { spacing } from "../../theme/tokens";

/** A label and its value. `isStacked` suits long text. Renders nothing for an empty value. */
const DetailRow = ({ label, value, isStacked = false, isTotal = false }) => {
    if (!value && value !== 0) return null;
    const variant = isTotal ? "titleMedium" : "bodyMedium";

    return (
        <View style={isStacked ? styles.stacked : styles.row}>
            <Text
                variant={variant}
                style={[!isTotal && sharedStyles.mutedText, !isStacked && styles.label]}
            >
                {label}
            </Text>
            <Text selectable variant={variant} style={!isStacked && styles.value}>
                {value}
            </Text>
        </View>
    );
};

export default DetailRow;

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.md },
    stacked: { gap: 2 },
    label: { maxWidth: "62%" },
    value: { flex: 1, textAlign: "right" },
});
