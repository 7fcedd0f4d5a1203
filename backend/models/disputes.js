export const findDispute = (db, id) => db("disputes").where({ id }).first();

export const upsertDispute = (db, fields) => db("disputes").insert(fields).onConflict("id").merge();
