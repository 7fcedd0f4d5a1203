import { api } from "../../api/client";
import { useSession } from "../../context/SessionContext";
import PersonRow from "./PersonRow";

const listActions = ({ id, display_name: name, is_admin, deactivated_at }) => {
    const path = `/admin/team/${id}`;
    const grantAdmin = {
        icon: "shield-account-outline",
        label: "Make admin",
        message: `${name} will be able to manage the team, packages and business details.`,
        successMessage: `${name} is now an admin.`,
        sendRequest: () => api.put(path, { is_admin: true }),
    };
    const removeAdmin = {
        icon: "shield-off-outline",
        label: "Remove admin access",
        message: `${name} stays on the team. Open invitations that they sent are revoked.`,
        successMessage: `${name} is no longer an admin.`,
        sendRequest: () => api.put(path, { is_admin: false }),
    };
    const deactivate = {
        icon: "account-off-outline",
        label: "Deactivate",
        message: `${name} is signed out at once, and their campaigns are unassigned. You can reactivate them later.`,
        successMessage: `${name} is deactivated.`,
        isDestructive: true,
        sendRequest: () => api.post(`${path}/deactivate`),
    };
    const reactivate = {
        icon: "account-check-outline",
        label: "Reactivate",
        message: `${name} will be able to sign in again, as ${is_admin ? "an admin" : "a team member"}.`,
        successMessage: `${name} can sign in again.`,
        sendRequest: () => api.post(`${path}/reactivate`),
    };
    return [is_admin ? removeAdmin : grantAdmin, deactivated_at ? reactivate : deactivate];
};

const getChip = ({ is_admin, deactivated_at }) => {
    if (deactivated_at) return { label: "Deactivated", icon: "account-off-outline" };
    return is_admin ? { label: "Admin", icon: "shield-account-outline", tone: "primary" } : null;
};

const MemberRow = ({ member }) => {
    const isCurrentUser = useSession().user.id === member.id;

    return (
        <PersonRow
            name={member.display_name}
            description={isCurrentUser ? `${member.email} (you)` : member.email}
            chip={getChip(member)}
            tone={member.deactivated_at ? "neutral" : "primary"}
            actions={isCurrentUser ? [] : listActions(member)}
        />
    );
};

export default MemberRow;
