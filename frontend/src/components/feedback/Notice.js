import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { sharedStyles } from "../../theme/sharedStyles";
import { radii, spacing, tones } from "../../theme/tokens";
import Icon from "../common/Icon";

const ICONS_BY_TONE = {
    success: "check-circle-outline",
    warning: "alert-outline",
    danger: "alert-circle-outline",
};

/** A tinted message. `children` are its buttons. */
const Notice = ({ tone = "primary", icon = ICONS_BY_TONE[tone], title, message, children }) => {
    const { background, text: color } = tones[tone];
    useAnnouncement(tone === "danger" && message);

    return (
        <View
            role={tone === "danger" ? "alert" : "note"}
            style={[styles.notice, { backgroundColor: background }]}
        >
            <Icon name={icon ?? "information-outline"} color={color} />
            <View style={styles.body}>
                {title && (
                    <Text variant="labelLarge" style={{ color }}>
                        {title}
                    </Text>
                )}
                <Text variant="bodyMedium" style={{ color }}>
                    {message}
                </Text>
                {children && (
                    <View style={[sharedStyles.wrappingRow, styles.actions]}>{children}</View>
                )}
            </View>
        </View>
    );
};

export default Notice;

const styles = StyleSheet.create({
    notice: { flexDirection: "row", gap: spacing.sm, padding: spacing.md, borderRadius: radii.md },
    body: { flex: 1, gap: spacing.xs },
    actions: { marginTop: spacing.xs },
});
