import { emailChangeSchema } from "@cuebrief/domain/schemas/auth";
import { api } from "../api/client";
import { useSession } from "../context/SessionContext";
import { useToast } from "../context/ToastContext";
import { useApiForm } from "./useApiForm";
import { useApiMutation } from "./useApiMutation";
import { useApiQuery, usePagedQuery } from "./useApiQuery";

/** The query behind the session's `user`. Its `data` is that user, so it is never missing. */
export const useAccount = () => ({
    ...useApiQuery("/account", { meta: { isTransient: true } }),
    data: useSession().user,
});

/** A write whose response is the updated user. */
const useAccountMutation = (sendRequest) =>
    useApiMutation(sendRequest, { onSuccess: useSession().updateUser });

/** A useApiForm whose response is the updated user. */
export const useAccountForm = ({ successMessage, onSaved, ...formOptions }) => {
    const { updateUser } = useSession();
    const showToast = useToast();
    return useApiForm({
        ...formOptions,
        onSuccess: (user) => {
            updateUser(user);
            showToast(successMessage);
            onSaved();
        },
    });
};

export const useEmailChangeForm = (onSaved) =>
    useAccountForm({
        schema: emailChangeSchema,
        defaultValues: { email: "", current_password: "" },
        sendRequest: (values) => api.put("/account/email", values),
        successMessage: "Email changed. We sent it a code.",
        onSaved,
    });

/** Returns the handler for the `{ token, user }` that a password change or reset responds with. */
export const useSessionAfterPasswordChange = () => {
    const { openSession } = useSession();
    const showToast = useToast();
    return (session) => {
        openSession(session);
        showToast("Password changed. Your other devices are signed out.");
    };
};

export const useResendResetCode = (email) =>
    useApiMutation(() => api.post("/auth/reset", { email }));

export const useResendConfirmationCode = () =>
    useApiMutation(() => api.post("/account/email/code"));

export const useSetNotices = () =>
    useAccountMutation((isEnabled) => api.put("/account/notices", { notices_enabled: isEnabled }));

export const useRequestDeletion = () =>
    useAccountMutation(() => api.post("/account/deletion-request"));

export const useWithdrawDeletion = () =>
    useAccountMutation(() => api.delete("/account/deletion-request"));

export const useDeletionRequests = () => usePagedQuery("/staff/deletion-requests");

export const useDeletionRequestCount = () =>
    useApiQuery("/staff/deletion-requests/count").data?.count ?? 0;

export const useCompleteDeletion = (userId, options) =>
    useApiMutation(() => api.post(`/staff/deletion-requests/${userId}/complete`), options);
