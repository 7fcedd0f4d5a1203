import { subMinutes } from "date-fns/subMinutes";

/** Returns `backdate(dayCount)`, which moves every timestamp written since its last call back. */
export const createBackdater = async (db) => {
    // The margin covers the processor's timestamps, which are truncated to seconds.
    const { now } = await db.first(db.raw("now()"));
    const startTime = subMinutes(now, 1).toISOString();
    const columns = await db("information_schema.columns")
        .where({ table_schema: "public", data_type: "timestamp with time zone" })
        .whereNot({ column_name: "expires_at" })
        .select("table_name", "column_name");

    return (dayCount) => {
        const updates = columns.map(({ table_name, column_name }) =>
            db(table_name)
                .where(column_name, ">=", startTime)
                .update(
                    column_name,
                    db.raw("?? - ? * interval '24 hours'", [column_name, dayCount]),
                ),
        );
        return db.raw(updates.join(";"));
    };
};
