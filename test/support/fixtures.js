import { test as baseTest, expect } from "@playwright/test";
import { CLIENT_FIXTURES, createServerFixture } from "../../backend/test/support/serverFixtures.js";
import { DEV_WEB_DIRECTORY } from "../../dev/expo.js";
import { buildSignedInState } from "./storage.js";

export const LAPTOP_VIEWPORT = { width: 1_280, height: 800 };

const EXPECTED_LOG_PREFIXES = [
    // Chromium logs every 4xx, 5xx and failed request, which many tests cause on purpose.
    "Failed to load resource",
    "Service Worker registration blocked by Playwright",
    // React Native Paper's Button requests the native driver on the web too, and has no option.
    "Animated: `useNativeDriver` is not supported",
];

const isConsoleProblem = (message) =>
    ["error", "warning"].includes(message.type()) &&
    !EXPECTED_LOG_PREFIXES.some((prefix) => message.text().startsWith(prefix));

export const test = baseTest.extend({
    server: createServerFixture({ webDirectory: DEV_WEB_DIRECTORY }),
    ...CLIENT_FIXTURES,

    /**
     * `openApp(client, path, contextOptions)` opens a page on a new device, signed in as `client`
     * (signed out for `guest`), with a clock that `page.clock.fastForward` can advance.
     * The test fails if any page logs a warning or an error.
     */
    openApp: async ({ browser, server }, provide) => {
        const contexts = [];
        const consoleProblems = [];

        await provide(async (client, path = "/", contextOptions = {}) => {
            const context = await browser.newContext({
                baseURL: server.url,
                // page.route cannot intercept requests while a service worker controls the page.
                serviceWorkers: "block",
                storageState: client.token && buildSignedInState(server.url, client),
                ...contextOptions,
            });
            contexts.push(context);
            context.on("weberror", (webError) => consoleProblems.push(webError.error().stack));
            context.on("console", (message) => {
                if (isConsoleProblem(message)) consoleProblems.push(message.text());
            });
            await context.clock.install();
            const page = await context.newPage();
            await page.goto(path);
            return page;
        });

        await Promise.all(contexts.map((context) => context.close()));
        expect(consoleProblems).toEqual([]);
    },
});

export { expect };
