import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import { spacing } from "../../theme/tokens";
import Caption from "../common/Caption";

/** Tiles for `stats`, each `{ label, value, hint? }`. */
const StatGrid = ({ stats }) => (
    <View style={styles.grid}>
        {stats.map(({ label, value, hint }) => (
            <View
                key={label}
                role="group"
                aria-label={label}
                style={[sharedStyles.card, styles.tile]}
            >
                <Caption>{label}</Caption>
                <Text variant="titleLarge">{value}</Text>
                {Boolean(hint) && <Caption>{hint}</Caption>}
            </View>
        ))}
    </View>
);

export default StatGrid;

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    tile: { flexGrow: 1, flexBasis: 136, gap: spacing.xs },
});
