import { createApp } from "../../backend/app.js";
import { startHttpServer } from "../../backend/httpServer.js";
import { LOOPBACK } from "../fakeServices.js";
import { createAccounts, setUpAgency } from "./accounts.js";
import { createBackdater } from "./backdating.js";
import { OTHER_CAMPAIGNS } from "./otherCampaigns.js";
import { SOLO_CAMPAIGNS } from "./soloCampaigns.js";

const ACCOUNT_AGE_DAYS = 60;

/** Returns every campaign's steps, oldest first, so that receipts are numbered in date order. */
const listSteps = (clients, stripe) =>
    [...SOLO_CAMPAIGNS, ...OTHER_CAMPAIGNS]
        .flatMap(({ owner, assignee = "maya", brief, history }) => {
            const state = { artist: clients[owner], staff: clients[assignee], stripe, brief };
            return history.map(([daysAgo, action]) => ({ daysAgo, runStep: () => action(state) }));
        })
        .sort((a, b) => b.daysAgo - a.daysAgo);

/** Fills the database through the real API, on a private port so that no client sees half a seed. */
export const seedDatabase = async (context, fakeServices) => {
    const { db } = context;
    // Removes what an interrupted seed left. loadStripeObjects has ruled out real accounts.
    await db.raw("truncate users, saved_replies cascade");

    const httpServer = await startHttpServer(createApp(context), { host: LOOPBACK, port: 0 });
    fakeServices.setWebhookPort(httpServer.port);
    const backdateNewRecords = await createBackdater(db);

    const clients = await createAccounts(db, `http://${LOOPBACK}:${httpServer.port}`);
    await setUpAgency(clients.maya);
    await backdateNewRecords(ACCOUNT_AGE_DAYS);
    for (const { daysAgo, runStep } of listSteps(clients, fakeServices.stripe)) {
        await runStep();
        await backdateNewRecords(daysAgo);
    }

    // The seeded events lie in the past, so their mail is discarded.
    await db.raw(
        "select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))",
    );
    await httpServer.stop();
};
