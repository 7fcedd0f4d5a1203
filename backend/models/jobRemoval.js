/** Removes the queued jobs whose `jobKey` starts with `keyPrefix`. */
export const removeJobs = (db, keyPrefix) =>
    db.raw(
        "select graphile_worker.remove_job(key) from graphile_worker.jobs where starts_with(key, ?)",
        [keyPrefix],
    );
