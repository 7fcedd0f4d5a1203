// The development entry point: the real server with fake services handed in, seed data and Expo.
import { parseArgs } from "node:util";
import getPort from "get-port";
import { migrateDatabase } from "../backend/config/database.js";
import { runEntryPoint } from "../backend/config/entryPoint.js";
import { readEnvironment } from "../backend/config/settings.js";
import { startServer, stopOnSignal } from "../backend/lifecycle.js";
import { createDatabaseIfMissing, getDatabaseUrl } from "./databases.js";
import { loadStripeObjects, markAsSeeded, saveStripeObjects } from "./devState.js";
import { startDevApp } from "./expo.js";
import { createLocalContext, LOOPBACK, startFakeServices } from "./fakeServices.js";
import { LOGINS } from "./logins.js";
import { seedDatabase } from "./seed/index.js";

const DEFAULT_EXPO_PORT = 8_081;
const SAVE_INTERVAL_MS = 1_000;

const { values: options } = parseArgs({ options: { "api-only": { type: "boolean" } } });
const { DEV_HOST, PORT = 4_000, LOG_LEVEL = "warn", TRUST_PROXY } = readEnvironment();
const hasExpo = !options["api-only"];
const listenHost = DEV_HOST ? "0.0.0.0" : LOOPBACK;

const buildUrl = (port) => `http://${DEV_HOST ?? "localhost"}:${port}`;

const startExpo = (expoPort) =>
    startDevApp(["--port", expoPort, DEV_HOST ? "--lan" : "--localhost"], {
        EXPO_PUBLIC_SERVER_URL: buildUrl(PORT),
        REACT_NATIVE_PACKAGER_HOSTNAME: DEV_HOST,
    });

const printSummary = ({ stripe, inbox }, expoPort) => {
    const lines = [
        "\nCuebrief is running. Ctrl-C stops it.\n",
        hasExpo && `  App          ${buildUrl(expoPort)}`,
        hasExpo && DEV_HOST && `  Expo Go      exp://${DEV_HOST}:${expoPort}`,
        `  API          ${buildUrl(PORT)}/api`,
        `  Fake Stripe  ${buildUrl(stripe.port)}`,
        `  Mail inbox   ${buildUrl(inbox.httpPort)}\n`,
        ...LOGINS.map(
            ({ role, email, password }) => `  ${role.padEnd(8)}${email.padEnd(25)}${password}`,
        ),
    ];
    console.log(`${lines.filter(Boolean).join("\n")}\n`);
};

await runEntryPoint(async () => {
    const databaseUrl = getDatabaseUrl();
    await createDatabaseIfMissing(databaseUrl);
    const storedObjects = await loadStripeObjects(databaseUrl);
    const stripeObjects = storedObjects ?? new Map();

    const expoPort = await getPort({ port: DEFAULT_EXPO_PORT });
    const fakeServices = await startFakeServices({
        host: listenHost,
        apiPort: Number(PORT),
        stripeObjects,
    });
    const environment = {
        ...fakeServices.environment,
        DATABASE_URL: databaseUrl,
        PUBLIC_URL: buildUrl(expoPort),
        HOST: listenHost,
        PORT,
        LOG_LEVEL,
        TRUST_PROXY,
    };
    const context = createLocalContext(environment, fakeServices.stripe.port);

    if (!storedObjects) {
        await migrateDatabase(context);
        await seedDatabase(context, fakeServices);
        await markAsSeeded(context.db, stripeObjects);
    }

    const server = await startServer(context);
    fakeServices.setWebhookPort(server.port);
    const saveState = () => saveStripeObjects(context.db, stripeObjects).catch(console.error);
    const saveTimer = setInterval(saveState, SAVE_INTERVAL_MS);
    const expo = hasExpo ? startExpo(expoPort) : null;

    stopOnSignal(context, async () => {
        expo?.kill();
        clearInterval(saveTimer);
        await saveState();
        await server.stop();
        await fakeServices.stop();
    });
    printSummary(fakeServices, expoPort);
});
