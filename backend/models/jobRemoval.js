export const removeJob = (db, jobKey) => db.raw("select graphile_worker.remove_job(?)", [jobKey]);

/** Removes the queued jobs whose payload contains one of the uuids in `recordIds`. */
export const removeJobsForRecords = (db, recordIds) =>
    db.raw(
        // The public jobs view omits the payload, so this reads the table under it.
        `select graphile_worker.complete_jobs(array(
            select id from graphile_worker._private_jobs,
                regexp_matches(payload::text, '[0-9a-f-]{36}', 'g') as uuids
            where uuids[1] = any(?)
        ))`,
        [recordIds],
    );
