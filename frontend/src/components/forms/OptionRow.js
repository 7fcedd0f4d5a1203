import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import { colors, radii, sizes } from "../../theme/tokens";
import Icon from "../common/Icon";
import Selectable from "../common/Selectable";

const ICONS_BY_ROLE = {
    radio: { selected: "radiobox-marked", unselected: "radiobox-blank" },
    checkbox: { selected: "checkbox-marked", unselected: "checkbox-blank-outline" },
};

/** A labelled radio button or checkbox. */
const OptionRow = ({ role = "radio", label, isSelected, disabled, onPress }) => (
    <Selectable
        role={role}
        aria-label={label}
        isSelected={isSelected}
        disabled={disabled}
        onPress={onPress}
        style={styles.option}
    >
        <View style={sharedStyles.spacedRow}>
            <Icon
                name={ICONS_BY_ROLE[role][isSelected ? "selected" : "unselected"]}
                size={24}
                color={isSelected ? colors.primary : colors.outline}
            />
            <Text
                variant="bodyLarge"
                style={[sharedStyles.fill, disabled && sharedStyles.mutedText]}
            >
                {label}
            </Text>
        </View>
    </Selectable>
);

export default OptionRow;

const styles = StyleSheet.create({
    option: { minHeight: sizes.touchTarget, justifyContent: "center", borderRadius: radii.sm },
});
