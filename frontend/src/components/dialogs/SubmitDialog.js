import ActionButton from "../common/ActionButton";
import ErrorNotice from "../feedback/ErrorNotice";
import OfflineHint from "../feedback/OfflineHint";
import ModalDialog from "./ModalDialog";

/** The dialog under FormDialog and ConfirmDialog: content, the request's error, and two buttons. */
const SubmitDialog = ({
    title,
    submitLabel,
    cancelLabel = "Cancel",
    isDestructive,
    isDismissable = true,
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
                needsConnection
                isDestructive={isDestructive}
                isBusy={isBusy}
                onPress={onSubmit}
            />,
        ]}
    >
        {children}
        <ErrorNotice error={error} />
        <OfflineHint action="continue" />
    </ModalDialog>
);

export default SubmitDialog;
