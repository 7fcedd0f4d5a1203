import { hasPaidCampaign, listUnpaidCampaignIds } from "../models/campaigns.js";
import { deleteInvitations, upsertInvitation } from "../models/invitations.js";
import { findUserByEmail, insertUser, lockUser } from "../models/users.js";
import { cancelUnpaidCampaign } from "./briefs.js";
import {
    consumeCode,
    createInvalidCodeError,
    enqueueCodeMail,
    issueCode,
    revokeCodes,
    verifyCode,
} from "./codes.js";
import { createEmailConflict, replaceCredentials } from "./credentials.js";
import { hashPassword } from "./passwords.js";

/** `user` is the existing account at the invited address, if there is one. */
const assertCanJoinTeam = async (db, user) => {
    if (user?.deactivated_at) {
        throw createEmailConflict("That team member is deactivated. An admin can reactivate them.");
    }
    if (user?.role === "staff") throw createEmailConflict("That email is already on the team.");
    if (user && (await hasPaidCampaign(db, user.id))) {
        throw createEmailConflict(
            "That email belongs to an artist who has paid for a campaign. A team account needs another email.",
        );
    }
};

/** Creates or replaces the invitation of `email`. Its earlier code stops working. */
const saveInvitation = async (trx, { email, is_admin, inviterId }) => {
    await assertCanJoinTeam(trx, await findUserByEmail(trx, email));
    const invitation = await upsertInvitation(trx, { email, is_admin, inviter_id: inviterId });
    await revokeCodes(trx, email, ["invitation"]);
    return invitation;
};

export const inviteColleague = ({ db }, inviterId, { email, is_admin }) =>
    db.transaction(async (trx) => {
        const invitation = await saveInvitation(trx, { email, is_admin, inviterId });
        await enqueueCodeMail(trx, { email, purpose: "invitation" });
        return invitation;
    });

/** For the command line, where no worker runs: mails the code at once, or throws SMTP's error. */
export const inviteAdmin = async (context, email) => {
    await context.db.transaction((trx) =>
        saveInvitation(trx, { email, is_admin: true, inviterId: null }),
    );
    await issueCode(context, { email, purpose: "invitation" });
};

export const revokeInvitations = async (trx, conditions) => {
    for (const { email } of await deleteInvitations(trx, conditions)) {
        await revokeCodes(trx, email, ["invitation"]);
    }
};

export const cancelInvitation = ({ db }, id) =>
    db.transaction((trx) => revokeInvitations(trx, { id }));

/** Creates the staff account, or takes over the artist account at `email`. Returns a session. */
export const joinTeam = async (context, { email, code, display_name, password }) => {
    const { db } = context;
    const storedCode = await verifyCode(db, { email, purpose: "invitation", code });
    const profile = { email, display_name, password_hash: await hashPassword(password) };

    const existingUser = await findUserByEmail(db, email);
    await assertCanJoinTeam(db, existingUser);
    // Staff cannot pay or cancel, and an open intent could still be charged.
    const unpaidCampaignIds = existingUser ? await listUnpaidCampaignIds(db, existingUser.id) : [];
    for (const campaignId of unpaidCampaignIds) await cancelUnpaidCampaign(context, campaignId);

    return db.transaction(async (trx) => {
        const [invitation] = await deleteInvitations(trx, { email });
        if (!invitation) throw createInvalidCodeError();
        await consumeCode(trx, storedCode);
        const user =
            (await insertUser(trx, profile)) ?? (await lockUser(trx, { email, role: "artist" }));
        if (!user) throw createEmailConflict("The account at that email just changed. Try again.");
        return replaceCredentials(trx, user, {
            ...profile,
            role: "staff",
            is_admin: invitation.is_admin,
            email_confirmed_at: trx.fn.now(),
            notices_enabled: true,
            deletion_requested_at: null,
        });
    });
};
