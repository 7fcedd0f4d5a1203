import { HttpError, ValidationError } from "../../errors.js";

const MAX_QUEUED_COUNT = 20;
// Ending the idle thread is the only way to release the HEIC decoder's WebAssembly memory.
const IDLE_TIMEOUT_MS = 2_000;

let poolPromise;

const createPool = async () => {
    // sharp requires the main thread to load it first, so that libvips outlives each worker.
    const [{ Piscina }] = await Promise.all([import("piscina"), import("sharp")]);
    return new Piscina({
        filename: new URL("./conversionWorker.js", import.meta.url).href,
        minThreads: 0,
        // One image at a time bounds memory.
        maxThreads: 1,
        idleTimeout: IDLE_TIMEOUT_MS,
    });
};

/** Validates and re-encodes an uploaded file in a worker thread. Returns its artwork columns. */
export const convertUpload = async (fileBytes) => {
    poolPromise ??= createPool();
    const pool = await poolPromise;
    if (pool.queueSize >= MAX_QUEUED_COUNT) {
        throw new HttpError(503, "We're busy with other images. Try again in a moment.");
    }
    const { error, content, thumbnail, ...fields } = await pool.run(fileBytes);
    if (error) throw new ValidationError({ file: error });
    // A Buffer arrives from another thread as a Uint8Array.
    return { ...fields, content: Buffer.from(content), thumbnail: Buffer.from(thumbnail) };
};
