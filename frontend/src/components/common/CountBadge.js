import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import { colors, radii, spacing } from "../../theme/tokens";

const MAX_COUNT = 99;

const CountBadge = ({ count, style }) =>
    count > 0 && (
        <View style={[styles.badge, style]}>
            <Text
                variant="labelSmall"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={sharedStyles.onGradientText}
            >
                {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
            </Text>
        </View>
    );

export default CountBadge;

const styles = StyleSheet.create({
    badge: {
        minWidth: 20,
        alignItems: "center",
        paddingHorizontal: spacing.xs,
        paddingVertical: 2,
        borderRadius: radii.round,
        backgroundColor: colors.accent,
    },
});
