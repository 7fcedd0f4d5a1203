import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/tokens";

/** Sets inputs side by side, and stacks them when each would be narrower than `minFieldWidth`. */
const FieldRow = ({ minFieldWidth, children }) => (
    <View style={styles.row}>
        {Children.map(children, (field) => (
            <View style={[styles.cell, { flexBasis: minFieldWidth }]}>{field}</View>
        ))}
    </View>
);

export default FieldRow;

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
    cell: { flexGrow: 1 },
});
