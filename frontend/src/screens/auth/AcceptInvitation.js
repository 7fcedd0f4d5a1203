import { invitationAcceptanceSchema } from "@cuebrief/domain/schemas/auth";
import { api } from "../../api/client";
import AuthScreen from "../../components/auth/AuthScreen";
import CodeField from "../../components/auth/CodeField";
import ActionButton from "../../components/common/ActionButton";
import Caption from "../../components/common/Caption";
import EmptyState from "../../components/feedback/EmptyState";
import ErrorNotice from "../../components/feedback/ErrorNotice";
import EmailField from "../../components/forms/EmailField";
import PasswordField from "../../components/forms/PasswordField";
import TextField from "../../components/forms/TextField";
import ScrollScreen from "../../components/layout/ScrollScreen";
import { useSession } from "../../context/SessionContext";
import { useApiForm } from "../../hooks/useApiForm";
import { useGoBack } from "../../hooks/useGoBack";

const AcceptInvitation = ({ navigation }) => {
    const { user, isStaff, openSession } = useSession();
    const goBack = useGoBack();
    const form = useApiForm({
        schema: invitationAcceptanceSchema,
        defaultValues: { email: "", code: "", display_name: "", password: "" },
        sendRequest: (values) => api.post("/auth/invitation/accept", values),
        onSuccess: openSession,
    });

    if (isStaff) {
        return (
            <ScrollScreen title="Invitation">
                <EmptyState
                    icon="account-check-outline"
                    tone="success"
                    title="You're on the team"
                    message={`You're signed in as ${user.email}. To accept an invitation for another email, sign out first.`}
                >
                    <ActionButton
                        label="Open the queue"
                        onPress={() => navigation.popTo("Tabs", { screen: "Queue" })}
                    />
                </EmptyState>
            </ScrollScreen>
        );
    }

    return (
        <AuthScreen
            title="Join the team"
            description="Enter the email that was invited, and the code that we sent to it."
        >
            <EmailField form={form} />
            <CodeField form={form} />
            <TextField
                form={form}
                name="display_name"
                label="Your name"
                hint="Artists see it on your notes and replies."
                autoComplete="name"
            />
            <PasswordField
                form={form}
                isNew
                label="New password"
                enterKeyHint="go"
                onSubmitEditing={form.submit}
            />
            <ErrorNotice error={form.error} />
            <Caption>
                If this email has an artist account, it becomes your team account and its unpaid
                campaigns are cancelled.
            </Caption>
            <ActionButton label="Join the team" isBusy={form.isSaving} onPress={form.submit} />
            <ActionButton mode="text" label="Not now" onPress={goBack} />
        </AuthScreen>
    );
};

export default AcceptInvitation;
