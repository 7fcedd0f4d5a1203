import { RateLimiterPostgres } from "rate-limiter-flexible";

export const createRateLimiter = (db, { name, maxCount, windowMinutes }) =>
    new RateLimiterPostgres({
        storeClient: db,
        storeType: "knex",
        tableName: "rate_limits",
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: maxCount,
        duration: windowMinutes * 60,
    });

export const deleteExpiredRateLimits = (db) =>
    db("rate_limits").where("expire", "<=", Date.now()).delete();
