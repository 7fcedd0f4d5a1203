import { fileURLToPath } from "node:url";
import { createContext } from "./config/context.js";
import { runEntryPoint } from "./config/entryPoint.js";
import { parseSettings, readEnvironment } from "./config/settings.js";
import { startServer, stopOnSignal } from "./lifecycle.js";
import { createStripeProcessor } from "./services/stripeProcessor.js";

const WEB_DIRECTORY = fileURLToPath(new URL("../frontend/dist", import.meta.url));

await runEntryPoint(async () => {
    const settings = parseSettings(readEnvironment());
    const context = createContext({ settings, processor: createStripeProcessor(settings) });
    const server = await startServer(context, { webDirectory: WEB_DIRECTORY });
    stopOnSignal(context, server.stop);
});
