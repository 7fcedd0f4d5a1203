import { StyleSheet, View } from "react-native";
import { colors, radii, spacing, tones } from "../../theme/tokens";
import Selectable from "../common/Selectable";

/** A radio button in the shape of a card. */
const OptionTile = ({ label, isSelected, onPress, style, contentStyle, children }) => (
    <Selectable
        aria-label={label}
        isSelected={isSelected}
        onPress={onPress}
        style={[styles.tile, isSelected && styles.selected, style]}
    >
        <View style={contentStyle}>{children}</View>
    </Selectable>
);

export default OptionTile;

const PADDING = spacing.sm + spacing.xs;

const styles = StyleSheet.create({
    tile: {
        padding: PADDING,
        borderRadius: radii.md,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    selected: {
        padding: PADDING - 1,
        borderWidth: 2,
        borderColor: colors.primary,
        backgroundColor: tones.primary.background,
    },
});
