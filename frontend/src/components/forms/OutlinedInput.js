import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import { colors, fonts, spacing } from "../../theme/tokens";

/**
 * The outlined text box of every form. Paper's own TextInput is not used, because its floating
 * label truncates at large text sizes and is not tied to the input for screen readers.
 */
const OutlinedInput = ({
    hasError,
    prefix,
    leading,
    trailing,
    onBlur,
    style,
    inputStyle,
    ...inputProps
}) => {
    const [isFocused, setIsFocused] = useState(false);

    const handleBlur = () => {
        setIsFocused(false);
        onBlur?.();
    };

    return (
        <View
            style={[
                sharedStyles.inputOutline,
                style,
                isFocused && styles.focused,
                hasError && sharedStyles.invalidOutline,
            ]}
        >
            {leading}
            {prefix && <Text variant="bodyLarge">{prefix}</Text>}
            <TextInput
                aria-invalid={hasError}
                placeholderTextColor={colors.textMuted}
                cursorColor={colors.primary}
                onFocus={() => setIsFocused(true)}
                onBlur={handleBlur}
                style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
                {...inputProps}
            />
            {trailing}
        </View>
    );
};

export default OutlinedInput;

const styles = StyleSheet.create({
    focused: {
        borderColor: colors.primary,
        outlineColor: colors.primary,
        outlineStyle: "solid",
        outlineWidth: 1,
    },
    input: {
        flex: 1,
        minWidth: 0,
        alignSelf: "stretch",
        paddingVertical: 12,
        paddingLeft: 0,
        paddingRight: spacing.sm,
        color: colors.text,
        fontFamily: fonts.regular,
        fontSize: 16,
        // The surrounding outline shows focus.
        outlineStyle: "solid",
        outlineWidth: 0,
    },
    multiline: { minHeight: 104, textAlignVertical: "top" },
});
