import { onlineManager } from "@tanstack/react-query";
import { refreshNetworkState } from "../../api/connectivity";
import { useToast } from "../../context/ToastContext";
import ActionButton from "../common/ActionButton";
import EmptyState from "./EmptyState";

const OfflineState = ({ message }) => {
    const showToast = useToast();

    const checkConnection = async () => {
        await refreshNetworkState();
        if (!onlineManager.isOnline()) showToast("Still offline. Check your Wi-Fi or mobile data.");
    };

    return (
        <EmptyState icon="wifi-off" tone="neutral" title="You're offline" message={message}>
            <ActionButton label="Retry" onPress={checkConnection} />
        </EmptyState>
    );
};

export default OfflineState;
