export const findBillingProfile = (db, userId) =>
    db("billing_profiles").where({ user_id: userId }).first();
