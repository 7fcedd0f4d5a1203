import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";
import Logo from "../components/common/Logo";
import { useSession } from "../context/SessionContext";
import { sharedStyles } from "../theme/sharedStyles";
import { colors, spacing } from "../theme/tokens";
import NavigationItem from "./NavigationItem";
import { listTabs } from "./screens";

const SideNavigation = ({ stackState, navigation }) => {
    const { user } = useSession();
    const tabs = listTabs(user);
    const selectedTabName = getFocusedRouteNameFromRoute(stackState.routes[0]) ?? tabs[0].name;

    return (
        <SafeAreaView role="navigation" edges={["top", "bottom", "left"]} style={styles.sidebar}>
            <View style={styles.section}>
                <Logo />
            </View>
            <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
                {tabs.map((tab) => (
                    <NavigationItem
                        key={tab.name}
                        tab={tab}
                        isInSidebar
                        isSelected={tab.name === selectedTabName}
                        onPress={() => navigation.popTo("Tabs", { screen: tab.name, merge: true })}
                    />
                ))}
            </View>
            <View style={styles.section}>
                <Text variant="labelLarge" numberOfLines={1}>
                    {user.display_name}
                </Text>
                <Text variant="bodySmall" numberOfLines={1} style={sharedStyles.mutedText}>
                    {user.email}
                </Text>
            </View>
        </SafeAreaView>
    );
};

export default SideNavigation;

const styles = StyleSheet.create({
    sidebar: {
        width: 208,
        backgroundColor: colors.surface,
        borderRightColor: colors.border,
        borderRightWidth: 1,
    },
    section: { padding: spacing.md },
    tabs: { flex: 1, gap: spacing.xs, padding: spacing.sm },
});
