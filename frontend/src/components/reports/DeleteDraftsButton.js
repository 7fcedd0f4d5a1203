import { formatCount } from "@cuebrief/domain/numbers";
import { useDeleteReports } from "../../hooks/reports";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useIsOnline } from "../../hooks/useIsOnline";
import IconAction from "../common/IconAction";
import ConfirmDialog from "../dialogs/ConfirmDialog";

const DeleteDraftsButton = ({ label = "Delete draft", reportIds, onDeleted }) => {
    const dialog = useDisclosure();
    const isOnline = useIsOnline();
    const deletion = useDeleteReports(reportIds, { onSuccess: onDeleted });

    return (
        <>
            <IconAction
                icon="trash-can-outline"
                label={label}
                disabled={!isOnline || reportIds.length === 0}
                onPress={dialog.open}
            />
            {dialog.isOpen && (
                <ConfirmDialog
                    title={`Delete ${formatCount(reportIds.length, "draft")}?`}
                    message="The figures and notes will be deleted. This can't be undone."
                    submitLabel="Delete"
                    isDestructive
                    mutation={deletion}
                    onClose={dialog.close}
                />
            )}
        </>
    );
};

export default DeleteDraftsButton;
