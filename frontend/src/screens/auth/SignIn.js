import { signInSchema } from "@cuebrief/domain/schemas/auth";
import { api } from "../../api/client";
import AuthScreen from "../../components/auth/AuthScreen";
import ActionButton from "../../components/common/ActionButton";
import ErrorNotice from "../../components/feedback/ErrorNotice";
import Notice from "../../components/feedback/Notice";
import EmailField from "../../components/forms/EmailField";
import PasswordField from "../../components/forms/PasswordField";
import { useSession } from "../../context/SessionContext";
import { useApiForm } from "../../hooks/useApiForm";

const SignIn = ({ navigation }) => {
    const { expiredUser, openSession } = useSession();
    const form = useApiForm({
        schema: signInSchema,
        defaultValues: { email: expiredUser?.email ?? "", password: "" },
        sendRequest: (credentials) => api.post("/auth/signin", credentials),
        onSuccess: openSession,
    });

    return (
        <AuthScreen title="Sign in">
            {expiredUser && (
                <Notice message="Your session ended. Sign in to pick up where you left off." />
            )}
            <EmailField
                form={form}
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus("password")}
            />
            <PasswordField form={form} enterKeyHint="go" onSubmitEditing={form.submit} />
            <ErrorNotice error={form.error} />
            <ActionButton label="Sign in" isBusy={form.isSaving} onPress={form.submit} />
            <ActionButton
                mode="outlined"
                label="Create an account"
                onPress={() => navigation.navigate("SignUp")}
            />
            <ActionButton
                mode="text"
                label="Forgot your password?"
                onPress={() =>
                    navigation.navigate("PasswordReset", { email: form.getValues("email") })
                }
            />
        </AuthScreen>
    );
};

export default SignIn;
