export const findBillingProfile = (db, userId) =>
    db("billing_profiles").where({ user_id: userId }).first();

export const upsertBillingProfile = async (db, userId, fields) => {
    const [profile] = await db("billing_profiles")
        .insert({ ...fields, user_id: userId, updated_at: db.fn.now() }, "*")
        .onConflict("user_id")
        .merge();
    return profile;
};
