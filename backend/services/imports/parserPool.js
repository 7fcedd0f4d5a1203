import { FileError } from "../../errors.js";
import { createFilePool } from "../filePool.js";

const PARSE_TIMEOUT_MS = 120_000;

const runParser = createFilePool(new URL("./parser/worker.js", import.meta.url), {
    maxThreads: 2,
    maxQueueLength: 8,
    idleTimeout: 30_000,
    resourceLimits: { maxOldGenerationSizeMb: 1_024 },
});

/** Runs parseExport in a worker thread. */
export const parseInWorker = (bytes, { includeBreakdowns }) => {
    const signal = AbortSignal.timeout(PARSE_TIMEOUT_MS);
    return runParser({ bytes, includeBreakdowns }, { signal }).catch((error) => {
        if (!signal.aborted && error.code !== "ERR_WORKER_OUT_OF_MEMORY") throw error;
        throw new FileError("That file is too large to read. Export fewer rows or columns.");
    });
};
