import { ActivityIndicator, StyleSheet } from "react-native";
import { Button } from "react-native-paper";
import { useIsOnline } from "../../hooks/useIsOnline";
import { colors, radii, sizes } from "../../theme/tokens";

const DESTRUCTIVE_THEME = { colors: { primary: colors.error } };

const renderSpinner = ({ color }) => <ActivityIndicator aria-hidden color={color} />;

/** Paper's Button at thumb size. `needsConnection` disables it while the device is offline. */
const ActionButton = ({
    label,
    icon,
    onPress,
    mode = "contained",
    disabled = false,
    isBusy = false,
    isDestructive = false,
    needsConnection = false,
    style,
    ...buttonProps
}) => {
    const isOnline = useIsOnline();

    return (
        <Button
            mode={mode}
            icon={isBusy ? renderSpinner : icon}
            disabled={disabled || isBusy || (needsConnection && !isOnline)}
            theme={isDestructive ? DESTRUCTIVE_THEME : undefined}
            onPress={() => onPress()}
            style={[styles.button, mode !== "text" && styles.bordered, style]}
            maxFontSizeMultiplier={1.5}
            contentStyle={styles.content}
            {...buttonProps}
        >
            {label}
        </Button>
    );
};

export default ActionButton;

const styles = StyleSheet.create({
    button: { maxWidth: "100%", borderRadius: radii.md },
    // Paper gives only outlined buttons a border, which makes them taller than filled ones.
    bordered: { borderWidth: 1 },
    content: { minHeight: sizes.touchTarget },
});
