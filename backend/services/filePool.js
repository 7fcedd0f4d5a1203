import { Piscina } from "piscina";
import { FileError, UnavailableError } from "../errors.js";

/**
 * Returns a function that processes a file in a worker thread, so that this thread keeps answering
 * requests. An error loses its class between threads, so the module at `workerUrl` returns
 * `{ result }` or `{ refusal }`. Threads start on demand. `poolOptions` are Piscina's.
 */
export const createFilePool = (workerUrl, { maxQueueLength, ...poolOptions }) => {
    const pool = new Piscina({ filename: workerUrl.href, minThreads: 0, ...poolOptions });
    return async (task, runOptions) => {
        if (pool.queueSize >= maxQueueLength) {
            throw new UnavailableError("We're busy with other files. Try again in a moment.");
        }
        const { result, refusal } = await pool.run(task, runOptions);
        if (refusal) throw new FileError(refusal);
        return result;
    };
};
