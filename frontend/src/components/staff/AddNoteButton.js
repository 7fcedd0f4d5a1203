import { MAX_NOTE_LENGTH, noteSchema } from "@cuebrief/domain/schemas/timeline";
import { useApiForm } from "../../hooks/useApiForm";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useIdempotentPost } from "../../hooks/useIdempotentPost";
import ActionButton from "../common/ActionButton";
import FormDialog from "../dialogs/FormDialog";
import TextField from "../forms/TextField";

const NoteDialog = ({ title, hint, path, onClose }) => {
    const form = useApiForm({
        schema: noteSchema,
        defaultValues: { text: "" },
        sendRequest: useIdempotentPost(path),
        onSuccess: onClose,
    });

    return (
        <FormDialog title={title} submitLabel="Add note" form={form} onClose={onClose}>
            <TextField
                form={form}
                name="text"
                label="Note"
                hint={hint}
                multiline
                autoFocus
                characterLimit={MAX_NOTE_LENGTH}
            />
        </FormDialog>
    );
};

/** Opens a dialog that posts a note to the API's `path`. `hint` says who will read it. */
const AddNoteButton = ({ title, hint, path }) => {
    const dialog = useDisclosure();

    return (
        <>
            <ActionButton
                mode="text"
                icon="plus"
                label="Add note"
                needsConnection
                onPress={dialog.open}
            />
            {dialog.isOpen && (
                <NoteDialog title={title} hint={hint} path={path} onClose={dialog.close} />
            )}
        </>
    );
};

export default AddNoteButton;
