import { useDisclosure } from "../../hooks/useDisclosure";
import ActionButton from "../common/ActionButton";
import SubmitDialog from "../dialogs/SubmitDialog";
import Notice from "../feedback/Notice";

const RestoredDraftNotice = ({ onStartOver }) => {
    const dialog = useDisclosure();

    return (
        <Notice icon="history" message="We restored your unsaved changes.">
            <ActionButton mode="outlined" label="Start over" onPress={dialog.open} />
            {dialog.isOpen && (
                <SubmitDialog
                    title="Discard your unsaved changes?"
                    message="What you entered and didn't save will be lost."
                    submitLabel="Discard"
                    cancelLabel="Keep them"
                    isDestructive
                    needsConnection={false}
                    onSubmit={onStartOver}
                    onClose={dialog.close}
                />
            )}
        </Notice>
    );
};

export default RestoredDraftNotice;
