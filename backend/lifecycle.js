import closeWithGrace from "close-with-grace";
import { createApp } from "./app.js";
import { closeDatabase, migrateDatabase } from "./config/database.js";
import { startHttpServer } from "./httpServer.js";
import { startWorker } from "./jobs/worker.js";

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Migrates the database, then starts the HTTP server and the job worker. */
export const startServer = async (context, { webDirectory } = {}) => {
    const { db, logger, settings } = context;
    await migrateDatabase(context);
    const app = createApp(context, { webDirectory });
    const httpServer = await startHttpServer(app, { host: settings.HOST, port: settings.PORT });
    const worker = startWorker(context);
    logger.info({ port: httpServer.port }, "server started");

    const stop = async () => {
        logger.info("server stopping");
        await Promise.all([httpServer.stop(), worker.stop()]);
        await closeDatabase(db);
    };
    return { port: httpServer.port, stop };
};

/** Calls `stop` and exits on a termination signal or an uncaught error. */
export const stopOnSignal = ({ logger }, stop) =>
    closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err }) => {
        if (err) logger.error({ stack: err.stack }, "uncaught error");
        await stop();
    });
