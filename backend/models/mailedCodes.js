export const upsertCode = (db, fields) =>
    db("mailed_codes").insert(fields).onConflict(["email", "purpose"]).merge();

/**
 * Uses one attempt of a live code, in one statement so that concurrent guesses each count.
 * Returns `{ email, purpose, code_hash }`, or undefined if there is no live code.
 */
export const claimCodeAttempt = async (db, { email, purpose }) => {
    const [storedCode] = await db("mailed_codes")
        .where({ email, purpose })
        .where("remaining_attempts", ">", 0)
        .where("expires_at", ">", db.fn.now())
        .decrement("remaining_attempts")
        .returning(["email", "purpose", "code_hash"]);
    return storedCode;
};

export const deleteCode = (db, conditions) => db("mailed_codes").where(conditions).delete();

/** An expired invitation code stays, because it marks its invitation as expired. */
export const deleteExpiredCodes = (db) =>
    db("mailed_codes")
        .where("expires_at", "<=", db.fn.now())
        .whereNot({ purpose: "invitation" })
        .delete();
