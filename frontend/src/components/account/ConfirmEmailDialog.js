import { emailConfirmationSchema } from "@cuebrief/domain/schemas/auth";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { api } from "../../api/client";
import { useAccountForm, useResendConfirmationCode } from "../../hooks/account";
import CodeField from "../auth/CodeField";
import ResendCodeButton from "../auth/ResendCodeButton";
import ActionButton from "../common/ActionButton";
import FormDialog from "../dialogs/FormDialog";

const ConfirmEmailDialog = ({ email, onChangeEmail, onClose }) => {
    const resend = useResendConfirmationCode();
    const form = useAccountForm({
        schema: emailConfirmationSchema,
        defaultValues: { code: "" },
        sendRequest: (values) => api.post("/account/email/confirm", values),
        successMessage: "Email confirmed.",
        onSaved: onClose,
    });

    return (
        <FormDialog
            title="Confirm your email"
            submitLabel="Confirm"
            cancelLabel="Later"
            form={form}
            onClose={onClose}
        >
            <Text variant="bodyMedium">We sent a code to {email}.</Text>
            <CodeField form={form} onSubmitEditing={form.submit} />
            <View>
                <ResendCodeButton mutation={resend} />
                <ActionButton mode="text" label="Use another email" onPress={onChangeEmail} />
            </View>
        </FormDialog>
    );
};

export default ConfirmEmailDialog;
