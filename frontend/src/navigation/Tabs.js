import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ScreenBoundary from "../components/layout/ScreenBoundary";
import { useSession } from "../context/SessionContext";
import { useRefreshUnreadCount } from "../hooks/messages";
import { useIsWide } from "../hooks/useIsWide";
import { sharedStyles } from "../theme/sharedStyles";
import { colors } from "../theme/tokens";
import NavigationItem from "./NavigationItem";
import { listTabs } from "./screens";

const Tab = createBottomTabNavigator();

const TabBar = ({ tabs, state, navigation }) => (
    <View role="tablist" style={[styles.tabBar, { paddingBottom: useSafeAreaInsets().bottom }]}>
        {tabs.map((tab, index) => (
            <NavigationItem
                key={tab.name}
                tab={tab}
                isSelected={index === state.index}
                onPress={() => navigation.navigate(tab.name, undefined, { merge: true })}
            />
        ))}
    </View>
);

const TabScene = ({ children }) => (
    <View style={[sharedStyles.fill, !useIsFocused() && styles.inactiveScene]}>
        <ScreenBoundary>{children}</ScreenBoundary>
    </View>
);

const Tabs = () => {
    const tabs = listTabs(useSession().user);
    const isWide = useIsWide();
    const refreshUnreadCount = useRefreshUnreadCount();

    return (
        <Tab.Navigator
            backBehavior="history"
            screenOptions={{ headerShown: false }}
            screenListeners={{ focus: refreshUnreadCount }}
            screenLayout={({ children }) => <TabScene>{children}</TabScene>}
            tabBar={(props) => !isWide && <TabBar {...props} tabs={tabs} />}
        >
            {tabs.map(({ name, component }) => (
                <Tab.Screen key={name} name={name} component={component} />
            ))}
        </Tab.Navigator>
    );
};

export default Tabs;

const styles = StyleSheet.create({
    tabBar: {
        flexDirection: "row",
        backgroundColor: colors.surface,
        borderTopColor: colors.border,
        borderTopWidth: 1,
    },
    // Keeps a browser's Tab key out of the scene. On iOS it would destroy the scene's native views.
    inactiveScene: Platform.select({ web: { display: "none" }, default: {} }),
});
