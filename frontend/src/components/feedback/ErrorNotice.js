import ActionButton from "../common/ActionButton";
import Notice from "./Notice";

/** Shows a failed request's message, or nothing without an `error`. */
const ErrorNotice = ({ error, onRetry }) =>
    error && (
        <Notice tone="danger" message={error.message}>
            {onRetry && <ActionButton mode="outlined" label="Retry" onPress={onRetry} />}
        </Notice>
    );

export default ErrorNotice;
