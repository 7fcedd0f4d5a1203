// For the hottest queries, where building and planning the SQL on each call costs more than its run.

/** Defines a prepared statement. `sql` names its parameters as `:name`. */
export const defineStatement = (name, sql) => {
    const parameterNames = [];
    const text = sql.replace(/(?<!:):(\w+)/g, (_match, key) => `$${parameterNames.push(key)}`);
    return { name, text, sql, parameterNames };
};

/** Returns the rows. Outside a transaction it queries Knex's pool directly, which is cheaper. */
export const runStatement = async (db, { name, text, sql, parameterNames }, parameters) => {
    if (db.isTransaction) return (await db.raw(sql, parameters)).rows;
    const values = parameterNames.map((key) => parameters[key]);
    return (await db.userParams.pool.query({ name, text, values })).rows;
};
