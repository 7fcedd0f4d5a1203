export const findSweepCheckpoint = async (db) => {
    const { swept_until } = await db("sweep_checkpoint").first();
    return swept_until;
};

export const updateSweepCheckpoint = (db, sweptUntil) =>
    db("sweep_checkpoint").update({ swept_until: sweptUntil });
