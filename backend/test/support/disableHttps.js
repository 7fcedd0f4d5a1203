// Preloaded into a child process, so that a test of the production entry never calls Stripe.
import https from "node:https";
import { syncBuiltinESMExports } from "node:module";

https.request = () => {
    throw new Error("Outbound HTTPS is disabled in tests");
};
syncBuiltinESMExports();
