import { invitationSchema } from "@cuebrief/domain/schemas/auth";
import { api } from "../../api/client";
import { useToast } from "../../context/ToastContext";
import { useApiForm } from "../../hooks/useApiForm";
import FormDialog from "../dialogs/FormDialog";
import ChoiceField from "../forms/ChoiceField";
import EmailField from "../forms/EmailField";

const ACCESS_OPTIONS = [
    { value: false, label: "Team member" },
    { value: true, label: "Admin" },
];

const InviteDialog = ({ onClose }) => {
    const showToast = useToast();
    const form = useApiForm({
        schema: invitationSchema,
        defaultValues: { email: "", is_admin: false },
        sendRequest: (invitation) => api.post("/admin/invitations", invitation),
        onSuccess: () => {
            showToast("Invitation sent.");
            onClose();
        },
    });

    return (
        <FormDialog
            title="Invite a colleague"
            submitLabel="Send invitation"
            form={form}
            onClose={onClose}
        >
            <EmailField
                form={form}
                hint="They get a code, and choose their own password."
                autoComplete="off"
                autoFocus
            />
            <ChoiceField
                form={form}
                name="is_admin"
                label="Access"
                options={ACCESS_OPTIONS}
                hint="Everyone on the team sees every campaign and payment. Admins also manage the team, packages and business details."
            />
        </FormDialog>
    );
};

export default InviteDialog;
