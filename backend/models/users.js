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

const selectStaff = (db) =>
    db("users").where({ role: "staff", deleted_at: null }).select(USER_COLUMNS);

export const findStaffMember = (db, id) => selectStaff(db).where({ id }).first();

export const listStaff = (db, page) => selectPage(selectStaff(db), BY_NAME, page);

export const listActiveStaff = (db) =>
    selectStaff(db).where({ deactivated_at: null }).orderBy("display_name");

export const listActiveAdmins = (db) => listActiveStaff(db).where({ is_admin: true });

export const updateUser = async (db, id, changes) => {
    const [user] = await db("users").where({ id }).update(changes, USER_COLUMNS);
    return user;
};
