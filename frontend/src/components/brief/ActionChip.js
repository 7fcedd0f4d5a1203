import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import { radii, sizes, spacing, tones } from "../../theme/tokens";
import Icon from "../common/Icon";

/** A button in the shape of a chip. `verb` starts its accessible name. */
const ActionChip = ({ verb, label, icon, tone = "neutral", onPress }) => {
    const { background, text: color } = tones[tone];

    return (
        <TouchableRipple
            role="button"
            aria-label={`${verb} ${label}`}
            borderless
            onPress={() => onPress()}
            style={[styles.chip, { backgroundColor: background }]}
        >
            <View style={styles.content}>
                <Text
                    variant="labelMedium"
                    numberOfLines={2}
                    style={[sharedStyles.shrink, { color }]}
                >
                    {label}
                </Text>
                <Icon name={icon} size={16} color={color} />
            </View>
        </TouchableRipple>
    );
};

export default ActionChip;

const styles = StyleSheet.create({
    chip: {
        maxWidth: "100%",
        minHeight: sizes.touchTarget,
        justifyContent: "center",
        paddingHorizontal: spacing.sm + spacing.xs,
        borderRadius: radii.round,
    },
    content: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
