import { ConflictError, ValidationError } from "../errors.js";
import { unassignCampaigns, updateAssignee } from "../models/campaigns.js";
import { deleteUserSessions } from "../models/sessions.js";
import { listActiveAdmins, lockTeam, lockUser, updateUser } from "../models/users.js";
import { revokeInvitations } from "./invitations.js";

const updateMember = async (trx, memberId, changes) => {
    await lockTeam(trx);
    const member = await updateUser(trx, memberId, changes);
    const admins = await listActiveAdmins(trx);
    if (admins.length === 0) {
        throw new ConflictError("The team needs an admin. Make someone else an admin first.");
    }
    // A former admin could otherwise return through an invitation to another address of theirs.
    if (!admins.some(({ id }) => id === memberId)) {
        await revokeInvitations(trx, { inviter_id: memberId });
    }
    return member;
};

export const setAdminFlag = ({ db }, memberId, isAdmin) =>
    db.transaction((trx) => updateMember(trx, memberId, { is_admin: isAdmin }));

export const deactivateStaff = ({ db }, memberId) =>
    db.transaction(async (trx) => {
        const member = await updateMember(trx, memberId, { deactivated_at: trx.fn.now() });
        await deleteUserSessions(trx, memberId);
        await unassignCampaigns(trx, memberId);
        return member;
    });

/** A null `assigneeId` unassigns. The lock orders this against the assignee's deactivation. */
export const setAssignee = ({ db }, campaignId, assigneeId) =>
    db.transaction(async (trx) => {
        const activeStaff = {
            id: assigneeId,
            role: "staff",
            deactivated_at: null,
            deleted_at: null,
        };
        if (assigneeId && !(await lockUser(trx, activeStaff))) {
            throw new ValidationError({ assignee_id: "Choose an active member of the team." });
        }
        await updateAssignee(trx, campaignId, assigneeId);
    });
