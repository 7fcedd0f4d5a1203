import { once } from "node:events";
import { createServer } from "node:http";
import closeWithGrace from "close-with-grace";
import { createApp } from "./app.js";
import { migrateDatabase } from "./config/database.js";
import { StartupError } from "./errors.js";
import { startWorker } from "./jobs/worker.js";

const SHUTDOWN_TIMEOUT_MS = 25_000;
// Longer than the 60 s for which common proxies reuse an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Serves `app`. The returned `stop` waits for the requests in progress. */
export const startHttpServer = async (app, { host, port }) => {
    const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
    await once(server.listen(port, host), "listening").catch((cause) => {
        throw new StartupError(`Cannot listen on port ${port} (${cause.code}). Set PORT.`);
    });

    const stop = async () => {
        // close() ends only the connections that are idle when it is called.
        const timer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
        server.prependListener("request", (_req, res) => res.setHeader("Connection", "close"));
        await once(server.close(), "close");
        clearInterval(timer);
    };
    return { port: server.address().port, stop };
};

/** Migrates the database, then starts the HTTP server and the job worker. */
export const startServer = async (context, { webDirectory } = {}) => {
    const { db, logger, settings } = context;
    await migrateDatabase(context);
    const app = createApp(context, { webDirectory });
    const httpServer = await startHttpServer(app, { host: settings.HOST, port: settings.PORT });
    const worker = await startWorker(context);
    logger.info({ port: httpServer.port }, "server started");

    const stop = async () => {
        logger.info("server stopping");
        await Promise.all([httpServer.stop(), worker.stop()]);
        await db.destroy();
    };
    return { port: httpServer.port, stop };
};

/** Calls `stop` and exits on a termination signal or an uncaught error. */
export const stopOnSignal = ({ logger }, stop) =>
    closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err }) => {
        if (err) logger.error({ stack: err.stack }, "uncaught error");
        await stop();
    });
