import { passwordResetSchema } from "@cuebrief/domain/schemas/auth";
import { View } from "react-native";
import { api } from "../../api/client";
import { useResendResetCode, useSessionAfterPasswordChange } from "../../hooks/account";
import { useApiForm } from "../../hooks/useApiForm";
import ActionButton from "../common/ActionButton";
import ErrorNotice from "../feedback/ErrorNotice";
import PasswordField from "../forms/PasswordField";
import AuthScreen from "./AuthScreen";
import CodeField from "./CodeField";
import ResendCodeButton from "./ResendCodeButton";

const NewPasswordStep = ({ email, onBack }) => {
    const resend = useResendResetCode(email);
    const form = useApiForm({
        schema: passwordResetSchema,
        defaultValues: { email, code: "", password: "" },
        sendRequest: (values) => api.post("/auth/reset/confirm", values),
        onSuccess: useSessionAfterPasswordChange(),
    });

    return (
        <AuthScreen
            title="Check your email"
            description={`If ${email} has an account, a code is on its way.`}
        >
            <CodeField form={form} />
            <PasswordField
                form={form}
                isNew
                label="New password"
                enterKeyHint="go"
                onSubmitEditing={form.submit}
            />
            <ErrorNotice error={form.error} />
            <ActionButton label="Set new password" isBusy={form.isSaving} onPress={form.submit} />
            <View>
                <ResendCodeButton mutation={resend} />
                <ActionButton mode="text" label="Use another email" onPress={onBack} />
            </View>
        </AuthScreen>
    );
};

export default NewPasswordStep;
