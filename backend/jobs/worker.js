import { Logger, run } from "graphile-worker";
import { CRONTAB, TASKS } from "./tasks.js";

const CONCURRENCY = 3;

const createWorkerLogger = (logger) =>
    new Logger(() => (level, message) => {
        if (level === "error") logger.error(message);
        if (level === "warning") logger.warn(message);
    });

// By default, losing the database while finishing a job stops the whole pool for good.
const replaceExitedWorkerPlugin = {
    name: "replaceExitedWorker",
    worker: {
        middleware: { poolWorkerPrematureExit: (_next, event) => event.replaceWithNewWorker() },
    },
};

export const buildWorkerOptions = (context) => ({
    connectionString: context.settings.DATABASE_URL,
    concurrency: CONCURRENCY,
    maxPoolSize: CONCURRENCY,
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(
        Object.entries(TASKS).map(([name, task]) => [name, (payload) => task(context, payload)]),
    ),
});

export const startWorker = (context) =>
    run({
        ...buildWorkerOptions(context),
        crontab: CRONTAB,
        preset: { plugins: [replaceExitedWorkerPlugin] },
    });
