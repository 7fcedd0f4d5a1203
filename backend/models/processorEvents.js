export const findProcessorEvent = (db, id) => db("processor_events").where({ id }).first();

/** Returns false if the event id was already recorded. */
export const insertProcessorEvent = async (db, id) => {
    const rows = await db("processor_events").insert({ id }, "id").onConflict("id").ignore();
    return rows.length > 0;
};
