import { unlockJobsOlderThan } from "../models/jobs.js";

// Longer than the SMTP and processor timeouts allow a job to run.
const JOB_TIMEOUT_SECONDS = 120;

export const unlockAbandonedJobs = async ({ db }) => {
    await unlockJobsOlderThan(db, JOB_TIMEOUT_SECONDS);
};
