import { emailConfirmationSchema } from "@cuebrief/domain/schemas/auth";
import { useState } from "react";
import { View } from "react-native";
import { api } from "../../api/client";
import { useAccountForm, useEmailChangeForm, useResendConfirmationCode } from "../../hooks/account";
import CodeField from "../auth/CodeField";
import ResendCodeButton from "../auth/ResendCodeButton";
import ActionButton from "../common/ActionButton";
import FormDialog from "../dialogs/FormDialog";
import EmailChangeFields from "./EmailChangeFields";

const ConfirmEmailDialog = ({ email, onClose }) => {
    const [isChangingEmail, setIsChangingEmail] = useState(false);
    const resend = useResendConfirmationCode();
    const form = useAccountForm({
        schema: emailConfirmationSchema,
        defaultValues: { code: "" },
        sendRequest: (values) => api.post("/account/email/confirm", values),
        successMessage: "Email confirmed.",
        onSaved: onClose,
    });
    const closeEmailForm = () => setIsChangingEmail(false);
    const emailForm = useEmailChangeForm(closeEmailForm);

    const openEmailForm = () => {
        emailForm.reset();
        setIsChangingEmail(true);
    };

    // Both forms share one mounted dialog, because iOS cannot present a modal while another closes.
    if (isChangingEmail) {
        return (
            <FormDialog
                title="Use another email"
                cancelLabel="Back"
                form={emailForm}
                onClose={closeEmailForm}
            >
                <EmailChangeFields form={emailForm} />
            </FormDialog>
        );
    }

    return (
        <FormDialog
            title="Confirm your email"
            message={`We sent a code to ${email}.`}
            submitLabel="Confirm"
            cancelLabel="Later"
            form={form}
            onClose={onClose}
        >
            <CodeField form={form} onSubmitEditing={form.submit} />
            <View>
                <ResendCodeButton mutation={resend} />
                <ActionButton mode="text" label="Use another email" onPress={openEmailForm} />
            </View>
        </FormDialog>
    );
};

export default ConfirmEmailDialog;
