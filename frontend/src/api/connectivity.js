import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

const applyNetworkState = ({ isConnected }) => onlineManager.setOnline(isConnected !== false);

export const refreshNetworkState = async () => applyNetworkState(await NetInfo.refresh());

/** Tells React Query when the device is online and when the app is in the foreground. */
export const observeDeviceState = () => {
    // NetInfo would otherwise probe a Google address.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    onlineManager.setEventListener(() => NetInfo.addEventListener(applyNetworkState));
    focusManager.setEventListener((setFocused) => {
        const listener = AppState.addEventListener("change", (state) => {
            const isActive = state === "active";
            setFocused(isActive);
            // iOS reports no network change to an app in the background.
            if (isActive) refreshNetworkState();
        });
        return () => listener.remove();
    });
};
