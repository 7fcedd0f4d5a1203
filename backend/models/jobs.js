const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/**
 * Adds a job in the caller's transaction, so it exists only if that transaction commits.
 * Jobs with the same `jobKey` merge into one, which keeps the first job's run time.
 */
export const enqueueJob = (trx, taskName, payload, { delaySeconds = 0, jobKey = null } = {}) => {
    const json = JSON.stringify(payload);
    // The public jobs view omits payloads, so removeJobsForRecords finds a job by these flags.
    const recordIds = json.match(UUID_PATTERN);
    return trx.raw(
        `select graphile_worker.add_job(
            ?, ?::json, run_at => now() + make_interval(secs => ?),
            job_key => ?, job_key_mode => 'preserve_run_at', flags => ?
        )`,
        [taskName, json, delaySeconds, jobKey, recordIds],
    );
};

/** Adds one job for each of `users`, with its `userId`, so that a retry repeats no other mail. */
export const enqueueJobPerUser = async (trx, users, taskName, payload) => {
    for (const { id: userId } of users) await enqueueJob(trx, taskName, { ...payload, userId });
};

export const removeJob = (db, jobKey) => db.raw("select graphile_worker.remove_job(?)", [jobKey]);

/** Removes the queued jobs whose payload contains one of `recordIds`. */
export const removeJobsForRecords = (db, recordIds) =>
    db.raw(
        `select graphile_worker.complete_jobs(array(
            select id from graphile_worker.jobs, jsonb_object_keys(flags) as flag where flag = any(?)
        ))`,
        [recordIds],
    );

/** graphile-worker would keep a killed worker's jobs locked for four hours. */
export const unlockJobsOlderThan = (db, ageSeconds) =>
    db.raw(
        `select graphile_worker.force_unlock_workers(array(
            select locked_by from graphile_worker.jobs
            where locked_at < now() - make_interval(secs => ?)
        ))`,
        [ageSeconds],
    );
