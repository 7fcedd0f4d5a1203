import { selectPage } from "./paging.js";

const INVITATION_COLUMNS = ["id", "email", "is_admin", "invited_at"];

const IS_EXPIRED = `exists (
    select from mailed_codes
    where email = invitations.email and purpose = 'invitation'
        and (expires_at <= now() or remaining_attempts = 0)
) as is_expired`;

const BY_EMAIL = { direction: "asc", columns: { email: "text" } };

export const upsertInvitation = async (db, fields) => {
    const [invitation] = await db("invitations")
        .insert({ ...fields, invited_at: db.fn.now() }, INVITATION_COLUMNS)
        .onConflict("email")
        .merge();
    return invitation;
};

export const findInvitation = (db, id) => db("invitations").where({ id }).first(INVITATION_COLUMNS);

export const listInvitations = (db, page) =>
    selectPage(db("invitations").select(...INVITATION_COLUMNS, db.raw(IS_EXPIRED)), BY_EMAIL, page);

/** Returns the deleted invitations. */
export const deleteInvitations = (db, conditions) =>
    db("invitations").where(conditions).delete(INVITATION_COLUMNS);
