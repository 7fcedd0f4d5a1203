export const insertUnexpectedCharge = (db, fields) =>
    db("unexpected_charges").insert(fields).onConflict("payment_id").ignore();

export const updateUnexpectedCharge = (db, paymentId, changes) =>
    db("unexpected_charges").where({ payment_id: paymentId }).update(changes);
