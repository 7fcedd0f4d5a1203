import { useEffect, useRef } from "react";
import { Linking } from "react-native";
import { useSession } from "../context/SessionContext";
import { getStateFromUrl } from "./linking";

const HOME_STATE = { routes: [{ name: "Tabs" }] };
const SIGN_IN_STATE = { routes: [{ name: "SignIn" }] };

/**
 * Chooses where the app opens when the account changes: at a link that needed sign-in, else where
 * that user's session expired, else at home.
 */
export const useReturnLocation = () => {
    const { user, expiredUser } = useSession();
    const tracker = useRef({ isLaunch: true, pendingUrl: null, lastLocation: null }).current;
    const userId = user?.id;

    useEffect(() => {
        const { isLaunch } = tracker;
        tracker.isLaunch = false;
        if (userId) return;

        if (!expiredUser) tracker.lastLocation = null;
        const deferUrl = (url) => {
            if (url && !getStateFromUrl(url, null)) tracker.pendingUrl = url;
        };
        if (isLaunch) Linking.getInitialURL().then(deferUrl);
        const listener = Linking.addEventListener("url", ({ url }) => deferUrl(url));
        return () => listener.remove();
    }, [tracker, userId, expiredUser]);

    const getInitialState = () => {
        // At launch React Navigation reads the link itself.
        if (tracker.isLaunch) return undefined;
        if (!user) return SIGN_IN_STATE;
        const linkedState = tracker.pendingUrl && getStateFromUrl(tracker.pendingUrl, user);
        if (linkedState) return linkedState;
        return tracker.lastLocation?.userId === userId ? tracker.lastLocation.state : HOME_STATE;
    };

    const recordLocation = (state) => {
        if (!userId) return;
        tracker.pendingUrl = null;
        tracker.lastLocation = { userId, state };
    };

    return { initialState: getInitialState(), recordLocation };
};
