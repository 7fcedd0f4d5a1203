import { useIsOnline } from "../../hooks/useIsOnline";
import { sharedStyles } from "../../theme/sharedStyles";
import Caption from "../common/Caption";

/** Says why nearby buttons are disabled. `action` completes "Reconnect to …". */
const OfflineHint = ({ action }) =>
    !useIsOnline() && <Caption style={sharedStyles.centeredText}>Reconnect to {action}.</Caption>;

export default OfflineHint;
