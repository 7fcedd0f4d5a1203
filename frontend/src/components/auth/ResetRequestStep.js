import { resetRequestSchema } from "@cuebrief/domain/schemas/auth";
import { useNavigation } from "@react-navigation/native";
import { api } from "../../api/client";
import { useApiForm } from "../../hooks/useApiForm";
import ActionButton from "../common/ActionButton";
import ErrorNotice from "../feedback/ErrorNotice";
import EmailField from "../forms/EmailField";
import AuthScreen from "./AuthScreen";

const ResetRequestStep = ({ email, onContinue }) => {
    const navigation = useNavigation();
    const form = useApiForm({
        schema: resetRequestSchema,
        defaultValues: { email },
        sendRequest: (values) => api.post("/auth/reset", values).then(() => values),
        onSuccess: onContinue,
    });

    return (
        <AuthScreen
            title="Reset your password"
            description="Enter your account's email, and we'll send you a code."
        >
            <EmailField form={form} enterKeyHint="send" onSubmitEditing={form.submit} />
            <ErrorNotice error={form.error} />
            <ActionButton label="Send code" isBusy={form.isSaving} onPress={form.submit} />
            <ActionButton
                mode="outlined"
                label="I already have a code"
                onPress={form.handleSubmit(onContinue)}
            />
            <ActionButton
                mode="text"
                label="Back to sign in"
                onPress={() => navigation.popTo("SignIn")}
            />
        </AuthScreen>
    );
};

export default ResetRequestStep;
