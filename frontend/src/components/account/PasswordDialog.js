import { passwordChangeSchema } from "@cuebrief/domain/schemas/auth";
import { api } from "../../api/client";
import { useSessionAfterPasswordChange } from "../../hooks/account";
import { useApiForm } from "../../hooks/useApiForm";
import FormDialog from "../dialogs/FormDialog";
import PasswordField from "../forms/PasswordField";

const PasswordDialog = ({ onClose }) => {
    const form = useApiForm({
        schema: passwordChangeSchema,
        defaultValues: { current_password: "", password: "" },
        sendRequest: (values) => api.put("/account/password", values),
        // The new session mounts every screen again, which closes this dialog.
        onSuccess: useSessionAfterPasswordChange(),
    });

    return (
        <FormDialog
            title="Change password"
            message="This signs you out on your other devices."
            form={form}
            onClose={onClose}
        >
            <PasswordField form={form} name="current_password" label="Current password" autoFocus />
            <PasswordField form={form} isNew label="New password" onSubmitEditing={form.submit} />
        </FormDialog>
    );
};

export default PasswordDialog;
