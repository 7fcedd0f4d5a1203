import { Platform, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useRefresh } from "../../hooks/useRefresh";
import { colors, spacing } from "../../theme/tokens";
import Caption from "../common/Caption";
import IconAction from "../common/IconAction";

// Browsers have no pull-to-refresh gesture.
const RefreshButton = () => {
    const { refreshing, onRefresh } = useRefresh();
    const isOnline = useIsOnline();
    return (
        <IconAction
            icon="refresh"
            label="Refresh"
            disabled={refreshing || !isOnline}
            onPress={onRefresh}
        />
    );
};

const ScreenHeader = ({ title, subtitle, actions, isRefreshable, onBack }) => (
    <View style={styles.header}>
        {onBack && <IconAction icon="arrow-left" label="Go back" onPress={onBack} />}
        <View style={styles.titles}>
            <Text role="heading" variant={onBack ? "titleMedium" : "titleLarge"} numberOfLines={1}>
                {title}
            </Text>
            {subtitle && <Caption numberOfLines={1}>{subtitle}</Caption>}
        </View>
        {actions}
        {isRefreshable && Platform.OS === "web" && <RefreshButton />}
    </View>
);

export default ScreenHeader;

const styles = StyleSheet.create({
    header: {
        minHeight: 60,
        flexDirection: "row",
        alignItems: "center",
        paddingHorizontal: spacing.sm,
        borderBottomColor: colors.border,
        borderBottomWidth: 1,
    },
    titles: { flex: 1, paddingHorizontal: spacing.sm },
});
