import { emailChangeSchema } from "@cuebrief/domain/schemas/auth";
import { Text } from "react-native-paper";
import { api } from "../../api/client";
import { useAccountForm } from "../../hooks/account";
import FormDialog from "../dialogs/FormDialog";
import EmailField from "../forms/EmailField";
import PasswordField from "../forms/PasswordField";

const EmailDialog = ({ onClose }) => {
    const form = useAccountForm({
        schema: emailChangeSchema,
        defaultValues: { email: "", current_password: "" },
        sendRequest: (values) => api.put("/account/email", values),
        successMessage: "Email changed. We sent it a code.",
        onSaved: onClose,
    });

    return (
        <FormDialog title="Change email" form={form} onClose={onClose}>
            <Text variant="bodyMedium">
                You'll sign in with the new email from now on. We'll send it a code to confirm it.
            </Text>
            <EmailField form={form} label="New email" autoFocus />
            <PasswordField
                form={form}
                name="current_password"
                label="Current password"
                onSubmitEditing={form.submit}
            />
        </FormDialog>
    );
};

export default EmailDialog;
