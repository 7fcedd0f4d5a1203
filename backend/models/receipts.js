/** Numbers receipts under a lock, because a sequence leaves a gap when a transaction rolls back. */
export const insertReceipt = async (trx, fields) => {
    await trx.raw("select pg_advisory_xact_lock(hashtext('cuebrief receipt numbers'))");
    const number = trx.raw("(select coalesce(max(number), 0) + 1 from receipts)");
    await trx("receipts").insert({ ...fields, number });
};

export const findReceipt = (db, paymentId) =>
    db("receipts").where({ payment_id: paymentId }).first();
