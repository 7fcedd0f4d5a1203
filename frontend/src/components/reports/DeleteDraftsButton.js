import { useDeleteReport } from "../../hooks/reports";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useIsOnline } from "../../hooks/useIsOnline";
import IconAction from "../common/IconAction";
import ConfirmDialog from "../dialogs/ConfirmDialog";

const DeleteDraftButton = ({ report, onDeleted }) => {
    const dialog = useDisclosure();
    const isOnline = useIsOnline();
    const deletion = useDeleteReport(report.id, { onSuccess: onDeleted });

    return (
        <>
            <IconAction
                icon="trash-can-outline"
                label="Delete draft"
                disabled={!isOnline}
                onPress={dialog.open}
            />
            {dialog.isOpen && (
                <ConfirmDialog
                    title="Delete this draft?"
                    message={`“${report.title}” and its notes will be deleted. This can't be undone.`}
                    submitLabel="Delete"
                    isDestructive
                    mutation={deletion}
                    onClose={dialog.close}
                />
            )}
        </>
    );
};

export default DeleteDraftButton;
