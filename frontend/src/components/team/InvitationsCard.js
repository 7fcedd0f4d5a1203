import { formatRecentTime } from "@cuebrief/domain/dates";
import { api } from "../../api/client";
import { useInvitations } from "../../hooks/team";
import Caption from "../common/Caption";
import QueryState from "../feedback/QueryState";
import ShowMoreButton from "../feedback/ShowMoreButton";
import SectionCard from "../layout/SectionCard";
import PersonRow from "./PersonRow";

const EXPIRED_CHIP = { label: "Expired", icon: "clock-alert-outline", tone: "warning" };

const listActions = ({ id, email }) => [
    {
        icon: "email-sync-outline",
        label: "Resend invitation",
        message: `${email} gets a new code, and the earlier one stops working.`,
        successMessage: "Invitation sent again.",
        sendRequest: () => api.post(`/admin/invitations/${id}/resend`),
    },
    {
        icon: "email-remove-outline",
        label: "Revoke invitation",
        message: `The code sent to ${email} stops working.`,
        successMessage: "Invitation revoked.",
        isDestructive: true,
        sendRequest: () => api.delete(`/admin/invitations/${id}`),
    },
];

const describeInvitation = ({ is_admin, invited_at }) =>
    `Invited ${is_admin ? "as an admin " : ""}${formatRecentTime(invited_at)}`;

const renderInvitation = (invitation) => (
    <PersonRow
        key={invitation.id}
        name={invitation.email}
        description={describeInvitation(invitation)}
        chip={invitation.is_expired && EXPIRED_CHIP}
        tone="neutral"
        actions={listActions(invitation)}
    />
);

const InvitationsCard = () => {
    const invitations = useInvitations();

    return (
        <SectionCard title="Invitations">
            <QueryState query={invitations} isInline>
                {(rows) =>
                    rows.length > 0 ? (
                        rows.map(renderInvitation)
                    ) : (
                        <Caption>
                            No open invitations. Invite a colleague to share the queue.
                        </Caption>
                    )
                }
            </QueryState>
            <ShowMoreButton query={invitations} />
        </SectionCard>
    );
};

export default InvitationsCard;
