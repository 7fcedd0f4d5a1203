export const IMAGE_COLUMNS = ["id", "content_type", "width", "height"];

// Limits on images that no campaign uses, which only unsent drafts refer to.
const MAX_UNUSED_COUNT = 20;
const UNUSED_LIFETIME_DAYS = 30;

const selectUnusedArtwork = (db) =>
    db("artwork").whereNotExists(db("campaign_artwork").whereRaw("artwork_id = artwork.id"));

/** Serializes one account's artwork writes, so that no image is deleted while being attached. */
export const lockUserArtwork = (trx, userId) =>
    trx.raw("select pg_advisory_xact_lock(hashtext('artwork'), hashtext(?))", [userId]);

/** Returns the account's existing image if it has one with the same `checksum`. */
export const upsertArtwork = async (db, fields) => {
    const [image] = await db("artwork")
        .insert(fields, IMAGE_COLUMNS)
        .onConflict(["user_id", "checksum"])
        .merge(["uploaded_at"]);
    return image;
};

export const findArtwork = (db, id) =>
    db("artwork")
        .where({ id })
        .first(...IMAGE_COLUMNS, "user_id");

/** `column` is "content" or "thumbnail". Returns undefined if the image no longer exists. */
export const findArtworkBytes = async (db, id, column) => {
    const [bytes] = await db("artwork").where({ id }).pluck(column);
    return bytes;
};

export const deleteArtworkIfUnused = (db, id) => selectUnusedArtwork(db).where({ id }).delete();

/** Deletes the account's oldest unused images beyond MAX_UNUSED_COUNT. */
export const deleteExcessArtwork = (db, userId) => {
    const excessIds = selectUnusedArtwork(db)
        .where({ user_id: userId })
        .orderBy("uploaded_at", "desc")
        .offset(MAX_UNUSED_COUNT)
        .select("id");
    return db("artwork").whereIn("id", excessIds).delete();
};

export const deleteExpiredArtwork = (db) =>
    selectUnusedArtwork(db)
        .whereRaw("uploaded_at < now() - make_interval(days => ?)", [UNUSED_LIFETIME_DAYS])
        .delete();
