import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import { radii, spacing, tones } from "../../theme/tokens";
import Icon from "./Icon";

const TintedChip = ({ label, icon, tone = "neutral" }) => (
    <View style={[styles.chip, { backgroundColor: tones[tone].background }]}>
        {icon && <Icon name={icon} size={15} color={tones[tone].text} />}
        <Text variant="labelMedium" style={[sharedStyles.shrink, { color: tones[tone].text }]}>
            {label}
        </Text>
    </View>
);

export default TintedChip;

const styles = StyleSheet.create({
    chip: {
        maxWidth: "100%",
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        borderRadius: radii.sm,
    },
});
