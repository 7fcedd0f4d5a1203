import SubmitDialog from "./SubmitDialog";

/** Asks before running `mutation`, and closes once it succeeds. */
const ConfirmDialog = ({ mutation, onClose, ...dialogProps }) => {
    const closeDialog = () => {
        mutation.reset();
        onClose();
    };

    return (
        <SubmitDialog
            isBusy={mutation.isPending}
            error={mutation.error}
            onSubmit={() => mutation.mutate(undefined, { onSuccess: closeDialog })}
            onClose={closeDialog}
            {...dialogProps}
        />
    );
};

export default ConfirmDialog;
