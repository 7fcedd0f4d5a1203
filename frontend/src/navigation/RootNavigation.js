import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import * as SplashScreen from "expo-splash-screen";
import { useMemo } from "react";
import QueryProvider from "../context/QueryProvider";
import { useSession } from "../context/SessionContext";
import { navigationTheme } from "../theme/libraryThemes";
import { enableOfflineStart } from "../utils/offlineStart";
import { buildLinking } from "./linking";
import RootStack from "./RootStack";
import { useReturnLocation } from "./useReturnLocation";

const DOCUMENT_TITLE = {
    formatter: (options) => (options?.title ? `${options.title} · Cuebrief` : "Cuebrief"),
};

const RootNavigation = () => {
    const { user, token } = useSession();
    const navigationRef = useNavigationContainerRef();
    const linking = useMemo(() => buildLinking(user), [user]);
    const { initialState, recordLocation } = useReturnLocation();

    const handleReady = () => {
        recordLocation(navigationRef.getRootState());
        SplashScreen.hide();
        enableOfflineStart();
    };

    // The key discards every screen and cached response when the session changes.
    return (
        <QueryProvider key={token}>
            <NavigationContainer
                ref={navigationRef}
                theme={navigationTheme}
                linking={linking}
                documentTitle={DOCUMENT_TITLE}
                initialState={initialState}
                onStateChange={recordLocation}
                onReady={handleReady}
            >
                <RootStack />
            </NavigationContainer>
        </QueryProvider>
    );
};

export default RootNavigation;
