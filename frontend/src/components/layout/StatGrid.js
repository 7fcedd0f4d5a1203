import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import { spacing } from "../../theme/tokens";
import Caption from "../common/Caption";

const MIN_VALUE_LENGTH = 7;
// An upper bound on a formatted number's width per character, in the titleLarge font.
const CHARACTER_WIDTH = 13.5;
const TILE_INSET = 2 * (spacing.md + 1);

/** Tiles for `stats`, each `{ label, value, hint? }`. They widen so that no number wraps. */
const StatGrid = ({ stats }) => {
    const { fontScale } = useWindowDimensions();
    const words = stats.flatMap(({ value }) => String(value).split(" "));
    const valueLength = Math.max(MIN_VALUE_LENGTH, ...words.map((word) => word.length));
    const flexBasis = valueLength * CHARACTER_WIDTH * fontScale + TILE_INSET;

    return (
        <View style={styles.grid}>
            {stats.map(({ label, value, hint }) => (
                <View
                    key={label}
                    role="group"
                    aria-label={label}
                    style={[sharedStyles.card, styles.tile, { flexBasis }]}
                >
                    <Caption>{label}</Caption>
                    <Text variant="titleLarge">{value}</Text>
                    {Boolean(hint) && <Caption>{hint}</Caption>}
                </View>
            ))}
        </View>
    );
};

export default StatGrid;

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    tile: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
});
