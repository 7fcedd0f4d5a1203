import express from "express";
import { runOnce } from "graphile-worker";
import { createTemporaryDatabase, dropDatabase } from "../../../dev/databases.js";
import { createLocalContext, LOOPBACK, startFakeServices } from "../../../dev/fakeServices.js";
import { createApp } from "../../app.js";
import { closeDatabase } from "../../config/database.js";
import { startHttpServer } from "../../httpServer.js";
import { buildWorkerOptions } from "../../jobs/worker.js";

/**
 * Starts the real app on a free port, with its own database, fake Stripe and mail inbox.
 * No worker runs, so that a test decides when jobs and sweeps happen.
 */
export const startTestServer = async ({ webDirectory, environment } = {}) => {
    const databaseUrl = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL);
    const fakeServices = await startFakeServices();

    // The app is mounted after listening, because PUBLIC_URL needs the port.
    const rootApp = express().disable("x-powered-by");
    const httpServer = await startHttpServer(rootApp, { host: LOOPBACK, port: 0 });
    const url = `http://${LOOPBACK}:${httpServer.port}`;
    const context = createLocalContext(
        {
            ...fakeServices.environment,
            DATABASE_URL: databaseUrl,
            DATABASE_POOL_SIZE: 5,
            PUBLIC_URL: url,
            LOG_LEVEL: process.env.LOG_LEVEL ?? "silent",
            ...environment,
        },
        fakeServices.stripe.port,
    );
    rootApp.use(createApp(context, { webDirectory }));
    fakeServices.setWebhookPort(httpServer.port);

    /** Runs the jobs that are due. */
    const runDueJobs = () => runOnce(buildWorkerOptions(context));

    /** Runs every queued job, including delayed ones and those waiting for a retry. */
    const runAllJobs = async () => {
        await context.db.raw(`select graphile_worker.reschedule_jobs(
            array(select id from graphile_worker.jobs), run_at => now()
        )`);
        await runDueJobs();
    };

    const stop = async () => {
        await httpServer.stop();
        await Promise.all([fakeServices.stop(), closeDatabase(context.db)]);
        await dropDatabase(databaseUrl);
    };

    const { stripe, inbox } = fakeServices;
    return { url, context, db: context.db, stripe, inbox, runDueJobs, runAllJobs, stop };
};
