import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import { radii, spacing } from "../../theme/tokens";
import Icon from "../common/Icon";

/** Looks like an input, and opens a picker. */
const PickerButton = ({ label, text, placeholder, icon = "chevron-down", hasError, onPress }) => (
    <TouchableRipple
        role="button"
        aria-label={`${label}: ${text || placeholder}`}
        borderless
        onPress={() => onPress()}
        style={styles.button}
    >
        <View
            style={[
                sharedStyles.inputOutline,
                styles.content,
                hasError && sharedStyles.invalidOutline,
            ]}
        >
            <Text variant="bodyLarge" style={[sharedStyles.fill, !text && sharedStyles.mutedText]}>
                {text || placeholder}
            </Text>
            <Icon name={icon} />
        </View>
    </TouchableRipple>
);

export default PickerButton;

const styles = StyleSheet.create({
    button: { borderRadius: radii.md },
    content: { paddingRight: spacing.md, paddingVertical: spacing.sm },
});
