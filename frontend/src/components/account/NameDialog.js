import { profileSchema } from "@cuebrief/domain/schemas/auth";
import { api } from "../../api/client";
import { useSession } from "../../context/SessionContext";
import { useAccountForm } from "../../hooks/account";
import FormDialog from "../dialogs/FormDialog";
import TextField from "../forms/TextField";

const NameDialog = ({ onClose }) => {
    const { user, isStaff } = useSession();
    const form = useAccountForm({
        schema: profileSchema,
        defaultValues: { display_name: user.display_name },
        sendRequest: (profile) => api.put("/account", profile),
        successMessage: "Name changed.",
        onSaved: onClose,
    });

    return (
        <FormDialog title="Change name" form={form} onClose={onClose}>
            <TextField
                form={form}
                name="display_name"
                label="Your name"
                hint={
                    isStaff
                        ? "Artists see it on your notes and replies."
                        : "The team sees it on your campaigns and messages."
                }
                autoComplete="name"
                autoFocus
                onSubmitEditing={form.submit}
            />
        </FormDialog>
    );
};

export default NameDialog;
