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

/** Returns undefined if the email address is taken. */
export const insertUser = async (db, fields) => {
    const [user] = await db("users").insert(fields, USER_COLUMNS).onConflict("email").ignore();
    return user;
};

export const findUser = (db, id) => db("users").where({ id }).first(USER_COLUMNS);

export const findCredentials = (db, email) =>
    db("users").where({ email, deactivated_at: null }).first("id", "password_hash");

export const listActiveStaff = (db) =>
    db("users")
        .where({ role: "staff", deactivated_at: null, deleted_at: null })
        .orderBy("display_name")
        .select(USER_COLUMNS);

export const updateUser = async (db, id, changes) => {
    const [user] = await db("users").where({ id }).update(changes, USER_COLUMNS);
    return user;
};
