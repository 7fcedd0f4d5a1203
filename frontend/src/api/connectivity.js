import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

const applyNetworkState = ({ isConnected }) => onlineManager.setOnline(isConnected !== false);

/** Tells React Query when the device is online and when the app is in the foreground. */
export const observeDeviceState = () => {
    // NetInfo would otherwise probe a Google address.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    onlineManager.setEventListener(() => NetInfo.addEventListener(applyNetworkState));
    focusManager.setEventListener((setFocused) => {
        const listener = AppState.addEventListener("change", (state) =>
            setFocused(state === "active"),
        );
        return () => listener.remove();
    });
};

export const refreshNetworkState = async () => applyNetworkState(await NetInfo.refresh());
