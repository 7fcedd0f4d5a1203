/** Returns false if the payment's charge was already recorded. */
export const insertUnexpectedCharge = async (db, fields) => {
    const rows = await db("unexpected_charges").insert(fields, "payment_id").onConflict().ignore();
    return rows.length > 0;
};

export const updateUnexpectedCharge = (db, paymentId, changes) =>
    db("unexpected_charges").where({ payment_id: paymentId }).update(changes);
