import { createFilePool } from "../filePool.js";

const runConversion = createFilePool(new URL("./conversionWorker.js", import.meta.url), {
    // One image at a time bounds memory.
    maxThreads: 1,
    maxQueueLength: 20,
    // Ending the idle thread is the only way to release the HEIC decoder's WebAssembly memory.
    idleTimeout: 2_000,
});

/** Validates and re-encodes an uploaded file in a worker thread. Returns its artwork columns. */
export const convertUpload = async (fileBytes) => {
    // sharp requires the main thread to load it first, so that libvips outlives each worker.
    await import("sharp");
    const { content, thumbnail, ...fields } = await runConversion(fileBytes);
    // A Buffer arrives from another thread as a Uint8Array.
    return { ...fields, content: Buffer.from(content), thumbnail: Buffer.from(thumbnail) };
};
