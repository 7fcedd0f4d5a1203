import { Piscina } from "piscina";
import { HttpError } from "../../errors.js";
import { FileError } from "./parser/fileErrors.js";

const MAX_THREADS = 2;
const MAX_QUEUED_FILES = 8;
const MAX_HEAP_MB = 1_024;
const IDLE_TIMEOUT_MS = 30_000;
const PARSE_TIMEOUT_MS = 120_000;

// Threads start on demand, and an idle one does not keep the process alive.
const pool = new Piscina({
    filename: new URL("./parser/worker.js", import.meta.url).href,
    minThreads: 0,
    maxThreads: MAX_THREADS,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
});

/** Runs parseExport in a worker thread, so that this thread keeps answering requests. */
export const parseInWorker = async (bytes, { includeBreakdowns }) => {
    if (pool.queueSize >= MAX_QUEUED_FILES) {
        throw new HttpError(429, "Other files are being read. Try again in a moment.", {
            headers: { "Retry-After": "5" },
        });
    }
    const signal = AbortSignal.timeout(PARSE_TIMEOUT_MS);
    const { adExport, refusal } = await pool
        .run({ bytes, includeBreakdowns }, { signal })
        .catch((error) => {
            if (!signal.aborted && error.code !== "ERR_WORKER_OUT_OF_MEMORY") throw error;
            return { refusal: "That file is too large to read. Export fewer rows or columns." };
        });
    if (refusal) throw new FileError(refusal);
    return adExport;
};
