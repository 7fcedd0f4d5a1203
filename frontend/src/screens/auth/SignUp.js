import { signUpSchema } from "@cuebrief/domain/schemas/auth";
import { api } from "../../api/client";
import AuthScreen from "../../components/auth/AuthScreen";
import ActionButton from "../../components/common/ActionButton";
import Caption from "../../components/common/Caption";
import ErrorNotice from "../../components/feedback/ErrorNotice";
import EmailField from "../../components/forms/EmailField";
import PasswordField from "../../components/forms/PasswordField";
import TextField from "../../components/forms/TextField";
import { useSession } from "../../context/SessionContext";
import { useApiForm } from "../../hooks/useApiForm";
import { sharedStyles } from "../../theme/sharedStyles";

const SignUp = ({ navigation }) => {
    const { openSession } = useSession();
    const form = useApiForm({
        schema: signUpSchema,
        defaultValues: { display_name: "", email: "", password: "" },
        sendRequest: (account) => api.post("/auth/signup", account),
        onSuccess: openSession,
    });

    return (
        <AuthScreen
            title="Sign up"
            description="An account is free. You pay only for a campaign that you book."
        >
            <TextField
                form={form}
                name="display_name"
                label="Your name (optional)"
                autoComplete="name"
                autoCapitalize="words"
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus("email")}
            />
            <EmailField
                form={form}
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus("password")}
            />
            <PasswordField form={form} isNew enterKeyHint="go" onSubmitEditing={form.submit} />
            <ErrorNotice error={form.error} />
            <ActionButton label="Sign up" isBusy={form.isSaving} onPress={form.submit} />
            <ActionButton
                mode="text"
                label="I already have an account"
                onPress={() => navigation.popTo("SignIn")}
            />
            <Caption style={sharedStyles.centeredText}>
                By signing up you accept the terms below.
            </Caption>
        </AuthScreen>
    );
};

export default SignUp;
