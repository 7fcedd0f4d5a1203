/** Returns the qualified name of every table, the job queue's included. */
const listTableNames = async (db) => {
    const tables = await db("pg_tables")
        .whereIn("schemaname", ["public", "graphile_worker"])
        .orderBy("tablename");
    return tables.map(({ schemaname, tablename }) => `${schemaname}.${tablename}`);
};

/** Returns `{ tableName, rows }` for every table. */
export const readSnapshot = async (db) => {
    const snapshot = [];
    for (const tableName of await listTableNames(db)) {
        snapshot.push({ tableName, rows: await db(tableName) });
    }
    return snapshot;
};

const removeInjectedFaults = async (db) => {
    const faults = await db("pg_constraint")
        .where({ conname: "injected_fault" })
        .select(db.raw("conrelid::regclass as table_name"));
    for (const { table_name } of faults) {
        await db.raw("alter table ?? drop constraint injected_fault", [table_name]);
    }
};

/** Fails each write of a row that matches the SQL `condition`. Returns a function that undoes it. */
export const rejectWrites = async ({ db }, tableName, condition = "true") => {
    await db.raw(`alter table ?? add constraint injected_fault check (not (${condition}))`, [
        tableName,
    ]);
    return () => removeInjectedFaults(db);
};

/** Restores a new database's `snapshot`, which is far cheaper than creating another database. */
export const restoreSnapshot = async (db, snapshot) => {
    await removeInjectedFaults(db);
    // Within one statement, foreign keys are checked only after every table is empty.
    const deletions = snapshot.map(
        ({ tableName }, index) => `deletion_${index} as (delete from ${tableName})`,
    );
    await db.raw(`with ${deletions} select setval(seqrelid, seqstart, false) from pg_sequence`);
    for (const { tableName, rows } of snapshot) {
        if (rows.length > 0) await db(tableName).insert(rows);
    }
};

/** Returns the names of the tables, the job queue's included, in which a row contains `text`. */
export const listTablesContaining = async ({ db }, text) => {
    const tableNames = [];
    for (const tableName of await listTableNames(db)) {
        const rows = await db({ record: tableName }).whereRaw(
            "strpos(lower(record::text), lower(?)) > 0",
            [text],
        );
        if (rows.length > 0) tableNames.push(tableName.split(".")[1]);
    }
    return tableNames;
};

/**
 * Runs `write(trx)`, sends `request`, and commits once the request waits for a lock that `trx`
 * holds. `beforeCommit(trx)` runs while it waits. Returns the response.
 */
export const sendDuringTransaction = async ({ db }, request, write, beforeCommit) => {
    const conditions = { datname: db.raw("current_database()"), wait_event_type: "Lock" };
    let responsePromise;
    await db.transaction(async (trx) => {
        await write(trx);
        responsePromise = Promise.resolve(request);
        let blockedQuery;
        while (!blockedQuery && !request.response) {
            blockedQuery = await db("pg_stat_activity").where(conditions).first();
        }
        await beforeCommit?.(trx);
    });
    return responsePromise;
};
