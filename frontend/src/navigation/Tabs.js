import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ScreenBoundary from "../components/layout/ScreenBoundary";
import { useSession } from "../context/SessionContext";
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

// On the web an inactive tab would otherwise stay reachable with the Tab key.
const TabScene = ({ children }) => (
    <View style={useIsFocused() ? sharedStyles.fill : styles.hidden}>
        <ScreenBoundary>{children}</ScreenBoundary>
    </View>
);

const Tabs = () => {
    const tabs = listTabs(useSession().user);
    const isWide = useIsWide();

    return (
        <Tab.Navigator
            backBehavior="history"
            screenOptions={{ headerShown: false }}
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
    hidden: { display: "none" },
});
