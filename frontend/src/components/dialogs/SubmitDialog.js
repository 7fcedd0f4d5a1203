import { Text } from "react-native-paper";
import ActionButton from "../common/ActionButton";
import ErrorNotice from "../feedback/ErrorNotice";
import OfflineHint from "../feedback/OfflineHint";
import ModalDialog from "./ModalDialog";

/** A question with two buttons. FormDialog and ConfirmDialog connect it to a request. */
const SubmitDialog = ({
    title,
    submitLabel,
    cancelLabel = "Cancel",
    isDestructive,
    isDismissable = true,
    needsConnection = true,
    message,
    isBusy,
    error,
    onSubmit,
    onClose,
    children,
}) => (
    <ModalDialog
        title={title}
        isDismissable={isDismissable && !isBusy}
        onClose={onClose}
        actions={[
            <ActionButton
                key="cancel"
                mode="outlined"
                label={cancelLabel}
                disabled={isBusy}
                onPress={onClose}
            />,
            <ActionButton
                key="submit"
                label={submitLabel}
                needsConnection={needsConnection}
                isDestructive={isDestructive}
                isBusy={isBusy}
                onPress={onSubmit}
            />,
        ]}
    >
        {message && <Text variant="bodyMedium">{message}</Text>}
        {children}
        <ErrorNotice error={error} />
        {needsConnection && <OfflineHint action="continue" />}
    </ModalDialog>
);

export default SubmitDialog;
