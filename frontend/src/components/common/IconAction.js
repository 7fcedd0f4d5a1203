import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { colors, radii, sizes } from "../../theme/tokens";
import Icon from "./Icon";

const IconAction = ({ icon, label, onPress, disabled = false, color = colors.text }) => (
    <TouchableRipple
        role="button"
        aria-label={label}
        borderless
        disabled={disabled}
        onPress={() => onPress()}
        style={styles.button}
    >
        <Icon name={icon} size={22} color={disabled ? colors.outline : color} />
    </TouchableRipple>
);

export default IconAction;

const styles = StyleSheet.create({
    button: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.round,
    },
});
