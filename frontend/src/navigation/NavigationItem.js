import { Platform, StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import CountBadge from "../components/common/CountBadge";
import Icon from "../components/common/Icon";
import { useUnreadCount } from "../hooks/messages";
import { sharedStyles } from "../theme/sharedStyles";
import { colors, radii, sizes, spacing, tones } from "../theme/tokens";

// iOS has no trait for "tab", so VoiceOver would not announce the item as a control.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

const SidebarContent = ({ tab, color, isSelected, badgeCount }) => (
    <View style={[sharedStyles.spacedRow, styles.sidebarContent, isSelected && styles.selected]}>
        <Icon name={tab.icon} color={color} />
        <Text variant="labelLarge" style={[sharedStyles.fill, { color }]}>
            {tab.label}
        </Text>
        <CountBadge count={badgeCount} />
    </View>
);

const TabBarContent = ({ tab, color, isSelected, badgeCount }) => (
    <View style={styles.tabBarContent}>
        <View style={[styles.indicator, isSelected && styles.selected]}>
            <Icon name={tab.icon} size={22} color={color} />
            <CountBadge count={badgeCount} style={styles.badge} />
        </View>
        <Text variant="labelSmall" numberOfLines={1} maxFontSizeMultiplier={1.2} style={{ color }}>
            {tab.label}
        </Text>
    </View>
);

const NavigationItem = ({ tab, isSelected, isInSidebar = false, onPress }) => {
    const unreadCount = useUnreadCount();
    const badgeCount = tab.name === "Inbox" ? unreadCount : 0;
    const color = isSelected ? tones.primary.text : colors.textMuted;
    const Content = isInSidebar ? SidebarContent : TabBarContent;

    return (
        <TouchableRipple
            role={TAB_ROLE}
            aria-selected={isSelected}
            aria-label={badgeCount > 0 ? `${tab.label}, ${badgeCount} unread` : tab.label}
            borderless
            onPress={onPress}
            style={isInSidebar ? styles.sidebarItem : sharedStyles.fill}
        >
            <Content tab={tab} color={color} isSelected={isSelected} badgeCount={badgeCount} />
        </TouchableRipple>
    );
};

export default NavigationItem;

const styles = StyleSheet.create({
    sidebarItem: { borderRadius: radii.md },
    sidebarContent: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
    tabBarContent: { alignItems: "center", gap: 2, paddingVertical: spacing.sm },
    indicator: {
        borderRadius: radii.lg,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
    },
    selected: { backgroundColor: tones.primary.background },
    badge: { position: "absolute", top: -spacing.xs, left: spacing.xl },
});
