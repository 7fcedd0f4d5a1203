import { formatRecentTime } from "@cuebrief/domain/dates";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useIsOnline } from "../../hooks/useIsOnline";
import { sharedStyles } from "../../theme/sharedStyles";
import { spacing, tones } from "../../theme/tokens";
import Icon from "../common/Icon";
import { hasVisibleData } from "./QueryState";
import RetryButton from "./RetryButton";

/** Says that the device is offline or that `query` failed to refresh, and how old its data is. */
const ConnectionBanner = ({ query }) => {
    const isOnline = useIsOnline();
    if (isOnline && !query?.error) return null;
    // With no data, QueryState fills the screen with the same message.
    if (query && !hasVisibleData(query)) return null;

    return (
        <View role="status" style={[sharedStyles.spacedRow, styles.banner]}>
            <Icon name={isOnline ? "cloud-alert-outline" : "wifi-off"} color={tones.warning.text} />
            <View style={sharedStyles.fill}>
                <Text variant="labelMedium" style={styles.text}>
                    {isOnline
                        ? "We couldn't refresh this."
                        : "You're offline. Reconnect to make changes."}
                </Text>
                {query?.dataUpdatedAt > 0 && (
                    <Text variant="bodySmall" style={styles.text}>
                        Last updated {formatRecentTime(query.dataUpdatedAt)}
                    </Text>
                )}
            </View>
            {isOnline && <RetryButton query={query} mode="text" />}
        </View>
    );
};

export default ConnectionBanner;

const styles = StyleSheet.create({
    banner: {
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        backgroundColor: tones.warning.background,
    },
    text: { color: tones.warning.text },
});
