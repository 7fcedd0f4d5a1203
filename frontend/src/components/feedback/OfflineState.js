import { refreshNetworkState } from "../../api/connectivity";
import ActionButton from "../common/ActionButton";
import EmptyState from "./EmptyState";

const OfflineState = ({ message }) => (
    <EmptyState icon="wifi-off" tone="neutral" title="You're offline" message={message}>
        <ActionButton label="Retry" onPress={refreshNetworkState} />
    </EmptyState>
);

export default OfflineState;
