import { selectPage } from "./paging.js";

/** The columns that the API returns. password_hash is read only by findCredentials. */
const USER_COLUMNS = [
    "id",
    "email",
    "role",
    "is_admin",
    "display_name",
    "email_confirmed_at",
    "notices_enabled",
    "created_at",
    "deletion_requested_at",
    "deactivated_at",
];

const BY_NAME = { direction: "asc", columns: { display_name: "text", id: "uuid" } };

const OLDEST_DELETION_REQUEST_FIRST = {
    direction: "asc",
    columns: { deletion_requested_at: "timestamptz", id: "uuid" },
};

/** Returns undefined if the email address is taken. */
export const insertUser = async (db, fields) => {
    const [user] = await db("users").insert(fields, USER_COLUMNS).onConflict("email").ignore();
    return user;
};

export const findUser = (db, id) => db("users").where({ id }).first(USER_COLUMNS);

export const findUserByEmail = (db, email) => db("users").where({ email }).first(USER_COLUMNS);

export const findCredentials = (db, email) =>
    db("users").where({ email, deactivated_at: null }).first("id", "email", "password_hash");

/** Locks the user that matches `conditions`. Take this lock before one on a code or campaign. */
export const lockUser = (trx, conditions) =>
    trx("users").where(conditions).forNoKeyUpdate().first(USER_COLUMNS);

/** Serializes changes to the team, so that two of them cannot each remove "another" admin. */
export const lockTeam = (trx) => trx.raw("select pg_advisory_xact_lock(hashtext('cuebrief team'))");

const selectStaff = (db) =>
    db("users").where({ role: "staff", deleted_at: null }).select(USER_COLUMNS);

export const findStaffMember = (db, id) => selectStaff(db).where({ id }).first();

export const listStaff = (db, page) => selectPage(selectStaff(db), BY_NAME, page);

export const listActiveStaff = (db) => selectStaff(db).where({ deactivated_at: null });

export const listAssignees = (db, page) =>
    selectPage(listActiveStaff(db).clear("select").select("id", "display_name"), BY_NAME, page);

export const listActiveAdmins = (db) => listActiveStaff(db).where({ is_admin: true });

const selectDeletionRequests = (db) => db("users").whereNotNull("deletion_requested_at");

export const listDeletionRequests = (db, page) => {
    const columns = ["id", "email", "display_name", "is_admin", "deletion_requested_at"];
    return selectPage(
        selectDeletionRequests(db).select(columns),
        OLDEST_DELETION_REQUEST_FIRST,
        page,
    );
};

export const countDeletionRequests = (db) => selectDeletionRequests(db).count().first();

export const updateUser = async (db, id, changes) => {
    const [user] = await db("users").where({ id }).update(changes, USER_COLUMNS);
    return user;
};
