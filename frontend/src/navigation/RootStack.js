import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StyleSheet, View } from "react-native";
import ScreenBoundary from "../components/layout/ScreenBoundary";
import { useSession } from "../context/SessionContext";
import { useAccountSync } from "../hooks/useAccountSync";
import { useIsWide } from "../hooks/useIsWide";
import { sharedStyles } from "../theme/sharedStyles";
import SideNavigation from "./SideNavigation";
import { getStackScreens } from "./screens";
import Tabs from "./Tabs";

const Stack = createNativeStackNavigator();

// A deep link can change the open screen's `id`. The key discards its state for the previous record.
const renderScreen = ({ route, children }) => (
    <ScreenBoundary key={route.params?.id}>{children}</ScreenBoundary>
);

const RootStack = () => {
    const { user } = useSession();
    const isWide = useIsWide();
    useAccountSync();

    return (
        <Stack.Navigator
            screenOptions={{ headerShown: false }}
            screenLayout={renderScreen}
            layout={({ children, state, navigation }) => (
                <View style={styles.layout}>
                    {user && isWide && (
                        <SideNavigation stackState={state} navigation={navigation} />
                    )}
                    <View role="main" style={sharedStyles.fill}>
                        {children}
                    </View>
                </View>
            )}
        >
            {user && <Stack.Screen name="Tabs" component={Tabs} />}
            {Object.entries(getStackScreens(user)).map(([name, component]) => (
                <Stack.Screen key={name} name={name} component={component} />
            ))}
        </Stack.Navigator>
    );
};

export default RootStack;

const styles = StyleSheet.create({
    layout: { flex: 1, flexDirection: "row" },
});
