import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import { spacing } from "../../theme/tokens";
import Caption from "../common/Caption";

/** A list item with an emphasized value. `hint` and `children` go below it. */
const FigureRow = ({ label, value, hint, children }) => (
    <View role="listitem" style={styles.item}>
        <View style={sharedStyles.spacedRow}>
            <Text variant="bodyMedium" style={sharedStyles.fill}>
                {label}
            </Text>
            <Text selectable variant="labelLarge" style={styles.value}>
                {value}
            </Text>
        </View>
        {hint && <Caption>{hint}</Caption>}
        {children}
    </View>
);

export default FigureRow;

const styles = StyleSheet.create({
    item: { gap: spacing.xs },
    value: { maxWidth: "55%", textAlign: "right" },
});
