import { formatNumber } from "@cuebrief/domain/numbers";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useIsWide } from "../../hooks/useIsWide";
import { sharedStyles } from "../../theme/sharedStyles";
import { colors, radii, sizes, spacing } from "../../theme/tokens";
import Selectable from "../common/Selectable";

/** A queue view and its `count`, which is undefined until it loads. */
const ViewTile = ({ label, count, isSelected, onPress }) => {
    const isWide = useIsWide();
    const hasCount = count !== undefined;
    const selectedText = isSelected && styles.selectedText;

    return (
        <Selectable
            aria-label={hasCount ? `${label}, ${count}` : label}
            isSelected={isSelected}
            onPress={onPress}
            style={[sharedStyles.card, styles.tile, isSelected && styles.selected]}
        >
            <View style={isWide ? sharedStyles.row : styles.stacked}>
                <Text
                    variant="titleMedium"
                    style={[count > 0 ? styles.count : sharedStyles.mutedText, selectedText]}
                >
                    {hasCount ? formatNumber(count) : "–"}
                </Text>
                <Text variant="bodySmall" style={selectedText}>
                    {label}
                </Text>
            </View>
        </Selectable>
    );
};

export default ViewTile;

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        minWidth: sizes.touchTarget,
        minHeight: sizes.touchTarget,
        alignItems: "center",
        justifyContent: "center",
        padding: spacing.xs,
        borderRadius: radii.md,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    stacked: { alignItems: "center" },
    count: { color: colors.primary },
    selectedText: { color: colors.onPrimary },
});
