import { PLACEHOLDERS } from "@cuebrief/domain/messageText";
import { MAX_MESSAGE_LENGTH, MAX_REPLY_TITLE_LENGTH } from "@cuebrief/domain/schemas/messages";
import { useSavedReplyForm } from "../../hooks/savedReplies";
import FormDialog from "../dialogs/FormDialog";
import TextField from "../forms/TextField";

/** Edits `reply`, or creates a saved reply if there is none. */
const SavedReplyDialog = ({ reply, onClose }) => {
    const form = useSavedReplyForm(reply ?? {}, onClose);

    return (
        <FormDialog
            title={reply ? "Edit saved reply" : "New saved reply"}
            form={form}
            onClose={onClose}
        >
            <TextField
                form={form}
                name="title"
                label="Title"
                hint="Only the team sees it."
                autoFocus={!reply}
                characterLimit={MAX_REPLY_TITLE_LENGTH}
            />
            <TextField
                form={form}
                name="body"
                label="Reply"
                hint={`Filled in for you: ${PLACEHOLDERS.join(", ")}`}
                characterLimit={MAX_MESSAGE_LENGTH}
                multiline
            />
        </FormDialog>
    );
};

export default SavedReplyDialog;
