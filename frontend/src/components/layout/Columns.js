import { StyleSheet, View } from "react-native";
import { useIsWide } from "../../hooks/useIsWide";
import { sharedStyles } from "../../theme/sharedStyles";
import { spacing } from "../../theme/tokens";

/** Two stacks of cards: side by side on a wide screen, one after the other on a phone. */
const Columns = ({ left, right }) => {
    const isWide = useIsWide();
    const columnStyle = [sharedStyles.stack, isWide && sharedStyles.fill];

    return (
        <View style={isWide ? styles.columns : sharedStyles.stack}>
            <View style={columnStyle}>{left}</View>
            <View style={columnStyle}>{right}</View>
        </View>
    );
};

export default Columns;

const styles = StyleSheet.create({
    columns: { flexDirection: "row", gap: spacing.md },
});
