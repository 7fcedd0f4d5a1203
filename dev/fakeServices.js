import { randomBytes } from "node:crypto";
import { createContext } from "../backend/config/context.js";
import { parseSettings } from "../backend/config/settings.js";
import { createStripeProcessor } from "../backend/services/stripeProcessor.js";
import { startMailInbox } from "./mail/inbox.js";
import { startFakeStripe } from "./stripe/server.js";

export const LOOPBACK = "127.0.0.1";

/**
 * Starts the fake Stripe and the mail inbox on the three ports after `apiPort`, or on free ports
 * without one. The returned `environment` holds the settings that point a server at them.
 */
export const startFakeServices = async ({ host = LOOPBACK, apiPort, stripeObjects } = {}) => {
    const getPort = (offset) => (apiPort ? apiPort + offset : 0);
    const webhookSecret = `whsec_${randomBytes(16).toString("hex")}`;
    const stripe = await startFakeStripe({
        host,
        port: getPort(1),
        webhookSecret,
        objects: stripeObjects,
    });
    const inbox = await startMailInbox({ host, httpPort: getPort(2), smtpPort: getPort(3) });

    const environment = {
        SMTP_URL: `smtp://${LOOPBACK}:${inbox.smtpPort}`,
        MAIL_FROM: "hello@cuebrief.example",
        STRIPE_SECRET_KEY: "sk_test_local",
        // The fake payment sheet reads the fake Stripe's port from this key.
        STRIPE_PUBLISHABLE_KEY: `pk_test_${stripe.port}`,
        STRIPE_WEBHOOK_SECRET: webhookSecret,
    };
    const setWebhookPort = (port) => {
        stripe.controls.webhookUrl = `http://${LOOPBACK}:${port}/api/webhooks/payments`;
    };
    const stop = () => Promise.all([stripe.stop(), inbox.stop()]);
    return { stripe, inbox, environment, setWebhookPort, stop };
};

/** Builds the production context, with the real Stripe client pointed at `stripePort`. */
export const createLocalContext = (environment, stripePort) => {
    const settings = parseSettings(environment);
    const clientOptions = { protocol: "http", host: LOOPBACK, port: stripePort };
    return createContext({ settings, processor: createStripeProcessor(settings, clientOptions) });
};
