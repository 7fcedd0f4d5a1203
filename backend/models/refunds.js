export const findRefund = (db, id) => db("refunds").where({ id }).first();

export const upsertRefund = (db, fields) => db("refunds").insert(fields).onConflict("id").merge();
