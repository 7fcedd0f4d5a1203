import { ScrollView, StyleSheet, View } from "react-native";
import { useIsWide } from "../../hooks/useIsWide";
import { sharedStyles } from "../../theme/sharedStyles";
import { spacing } from "../../theme/tokens";
import ChoiceChip from "./ChoiceChip";

/**
 * A single choice among `options`, each `{ value, label, icon?, count? }`.
 * `isScrollable` keeps one scrolling row on phones. A mouse cannot swipe, so wide screens wrap.
 */
const ChipGroup = ({ label, options, value, onChange, isScrollable = false }) => {
    const isWide = useIsWide();
    const isSingleRow = isScrollable && !isWide;
    const chips = (
        <View
            role="radiogroup"
            aria-label={label}
            style={isSingleRow ? [sharedStyles.row, styles.singleRow] : sharedStyles.wrappingRow}
        >
            {options.map((option) => (
                <ChoiceChip
                    key={option.label}
                    {...option}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </View>
    );
    if (!isSingleRow) return chips;

    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
        >
            {chips}
        </ScrollView>
    );
};

export default ChipGroup;

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, marginHorizontal: -spacing.md },
    singleRow: { paddingHorizontal: spacing.md },
});
