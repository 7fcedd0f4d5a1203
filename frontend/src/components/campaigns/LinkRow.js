import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import { colors, radii, spacing } from "../../theme/tokens";
import { openLink } from "../../utils/openLink";
import Caption from "../common/Caption";
import Icon from "../common/Icon";

/** Shows `url` and opens it in the in-app browser. */
const LinkRow = ({ label, url }) => (
    <TouchableRipple
        role="button"
        aria-label={`Open ${label.toLowerCase()} ${url}`}
        borderless
        onPress={() => openLink(url)}
        style={styles.link}
    >
        <View style={sharedStyles.row}>
            <View style={sharedStyles.fill}>
                <Caption>{label}</Caption>
                <Text variant="bodyMedium" numberOfLines={2} style={styles.url}>
                    {url}
                </Text>
            </View>
            <Icon name="open-in-new" color={colors.primary} />
        </View>
    </TouchableRipple>
);

export default LinkRow;

const styles = StyleSheet.create({
    link: {
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.md,
        backgroundColor: colors.surfaceMuted,
    },
    url: { color: colors.primary },
});
