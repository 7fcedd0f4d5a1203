/**
 * Adds a job in the caller's transaction, so it exists only if that transaction commits.
 * Jobs with the same `jobKey` merge into one, which keeps the first job's run time.
 */
export const enqueueJob = (trx, taskName, payload, { delaySeconds = 0, jobKey = null } = {}) =>
    trx.raw(
        `select graphile_worker.add_job(
            ?, ?::json, run_at => now() + make_interval(secs => ?),
            job_key => ?, job_key_mode => 'preserve_run_at'
        )`,
        [taskName, JSON.stringify(payload), delaySeconds, jobKey],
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
