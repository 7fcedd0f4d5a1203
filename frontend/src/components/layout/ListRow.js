import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import { radii, spacing } from "../../theme/tokens";
import Caption from "../common/Caption";
import Icon from "../common/Icon";
import IconTile from "../common/IconTile";

/** A row inside a SectionCard. With `onPress` it is a button and ends in a chevron. */
const ListRow = ({ icon, tone, title, description, trailing, disabled, onPress }) => {
    const content = (
        <View style={sharedStyles.spacedRow}>
            {icon && <IconTile icon={icon} tone={disabled ? "neutral" : tone} size={36} />}
            <View style={sharedStyles.fill}>
                <Text variant="labelLarge" style={disabled && sharedStyles.mutedText}>
                    {title}
                </Text>
                {Boolean(description) && <Caption>{description}</Caption>}
            </View>
            {trailing}
            {onPress && <Icon name="chevron-right" />}
        </View>
    );
    if (!onPress) return content;

    return (
        <TouchableRipple
            role="button"
            borderless
            disabled={disabled}
            onPress={() => onPress()}
            style={styles.pressable}
        >
            {content}
        </TouchableRipple>
    );
};

export default ListRow;

const styles = StyleSheet.create({
    // The touch area extends into the card's gaps, so that rows align with or without `onPress`.
    pressable: {
        minHeight: spacing.xxl,
        justifyContent: "center",
        margin: -spacing.sm,
        padding: spacing.sm,
        borderRadius: radii.md,
    },
});
