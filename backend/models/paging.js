import { createTextSchema, dateSchema, idSchema } from "@cuebrief/domain/schemas/fields";
import { z } from "zod";
import { ValidationError } from "../errors.js";

// Keyed by SQL type. A cursor comes from the client, so each value is validated before its cast.
const CURSOR_VALUE_SCHEMAS = {
    bigint: z.int(),
    date: dateSchema,
    text: createTextSchema({ maxLength: 254 }),
    // PostgreSQL has no year 0.
    timestamptz: z.iso.datetime({ precision: 3 }).refine((value) => !value.startsWith("0000")),
    uuid: idSchema,
};

const encodeCursor = (row, columns) => {
    const values = columns.map((column) => row[column.split(".").at(-1)]);
    return Buffer.from(JSON.stringify(values)).toString("base64url");
};

const decodeCursor = (cursor, sqlTypes) => {
    try {
        const values = JSON.parse(Buffer.from(cursor, "base64url"));
        return sqlTypes.map((sqlType, index) => CURSOR_VALUE_SCHEMAS[sqlType].parse(values[index]));
    } catch {
        throw new ValidationError({
            cursor: "That cursor isn't valid. Start from the first page.",
        });
    }
};

/** `rows` has up to `limit` + 1 rows; the extra one tells that another page follows. */
export const buildPage = (rows, order, limit) => ({
    rows: rows.slice(0, limit),
    nextCursor:
        rows.length > limit ? encodeCursor(rows[limit - 1], Object.keys(order.columns)) : null,
});

/**
 * Runs `query` for one page, by keyset. `order.columns` maps each sort column to its SQL type;
 * together the columns must be unique, not null and selected. Returns `{ rows, nextCursor }`.
 */
export const selectPage = async (query, order, { cursor, limit }) => {
    const columns = Object.keys(order.columns);
    const sqlTypes = Object.values(order.columns);
    if (cursor) {
        const operator = order.direction === "asc" ? ">" : "<";
        const identifiers = columns.map(() => "??").join();
        const placeholders = sqlTypes.map((sqlType) => `?::${sqlType}`).join();
        query.whereRaw(`(${identifiers}) ${operator} (${placeholders})`, [
            ...columns,
            ...decodeCursor(cursor, sqlTypes),
        ]);
    }
    for (const column of columns) query.orderBy(column, order.direction);

    return buildPage(await query.limit(limit + 1), order, limit);
};
