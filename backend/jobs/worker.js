import { addAbortListener } from "node:events";
import { setTimeout } from "node:timers/promises";
import { Logger, run } from "graphile-worker";
import { isUnknownRecipient } from "../services/mail/delivery.js";
import { CRONTAB, TASKS } from "./tasks.js";

const CONCURRENCY = 3;
const RESTART_DELAY_MS = 2_000;
// Without batching, a database error while finishing a job is an unhandled rejection.
const BATCHING_PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

const createWorkerLogger = (logger) =>
    new Logger(() => (level, message) => {
        if (level === "error") logger.error(message);
        if (level === "warning") logger.warn(message);
    });

/** A task that throws is retried, so an error that no retry can resolve is only logged. */
const bindTask = (context, task) => async (payload) => {
    try {
        await task(context, payload);
    } catch (error) {
        if (!isUnknownRecipient(error)) throw error;
        context.logger.warn({ task: task.name }, "mail dropped: unknown recipient");
    }
};

export const buildWorkerOptions = (context) => ({
    connectionString: context.settings.DATABASE_URL,
    concurrency: CONCURRENCY,
    maxPoolSize: CONCURRENCY,
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
    preset: BATCHING_PRESET,
    taskList: Object.fromEntries(
        Object.entries(TASKS).map(([name, task]) => [name, bindTask(context, task)]),
    ),
});

/** Runs jobs until `stop` is called. A runner that stops on a database error is replaced. */
export const startWorker = (context) => {
    const options = { ...buildWorkerOptions(context), crontab: CRONTAB };
    const stopController = new AbortController();
    const logError = ({ stack }) => context.logger.error({ stack }, "job runner failed");

    const runUntilStopped = async () => {
        const runner = await run(options);
        const listener = addAbortListener(stopController.signal, () =>
            runner.stop().catch(logError),
        );
        await runner.promise.finally(() => listener[Symbol.dispose]());
    };

    const superviseRunner = async () => {
        while (!stopController.signal.aborted) {
            await runUntilStopped().catch(logError);
            if (!stopController.signal.aborted) await setTimeout(RESTART_DELAY_MS);
        }
    };
    const supervision = superviseRunner();

    const stop = () => {
        stopController.abort();
        return supervision;
    };
    return { stop };
};
