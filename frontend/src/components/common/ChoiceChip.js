import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import { colors, radii, sizes, spacing } from "../../theme/tokens";
import Icon from "./Icon";
import Selectable from "./Selectable";

const ChoiceChip = ({ label, icon, count, isSelected, onPress }) => {
    const color = isSelected ? colors.onPrimary : colors.text;

    return (
        <Selectable
            aria-label={count === undefined ? label : `${label}, ${count}`}
            isSelected={isSelected}
            onPress={onPress}
            style={[styles.chip, isSelected && styles.selected]}
        >
            <View style={sharedStyles.row}>
                {icon && <Icon name={icon} size={18} color={color} />}
                <Text variant="labelLarge" style={[sharedStyles.shrink, { color }]}>
                    {label}
                </Text>
                {count !== undefined && <Text style={{ color }}>{count}</Text>}
            </View>
        </Selectable>
    );
};

export default ChoiceChip;

const styles = StyleSheet.create({
    chip: {
        minWidth: sizes.touchTarget,
        maxWidth: "100%",
        minHeight: sizes.touchTarget,
        justifyContent: "center",
        paddingHorizontal: spacing.sm + spacing.xs,
        borderRadius: radii.round,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
