import { useDisclosure } from "../../hooks/useDisclosure";
import ActionButton from "../common/ActionButton";
import SubmitDialog from "../dialogs/SubmitDialog";

/** Validates a published report's `form`, and asks before submitting it. */
const CorrectionButton = ({ form }) => {
    const dialog = useDisclosure();

    const submitCorrection = () => {
        dialog.close();
        form.submit();
    };

    return (
        <>
            <ActionButton
                label="Publish correction"
                needsConnection
                isBusy={form.isSaving}
                onPress={form.handleSubmit(dialog.open)}
            />
            {dialog.isOpen && (
                <SubmitDialog
                    title="Publish this correction?"
                    message="The artist sees the changes right away, and the report stays marked as corrected."
                    submitLabel="Publish"
                    onSubmit={submitCorrection}
                    onClose={dialog.close}
                />
            )}
        </>
    );
};

export default CorrectionButton;
