import { chromium } from "@playwright/test";
import which from "which";
import { readEnvironment } from "../backend/config/settings.js";
import { StartupError } from "../backend/errors.js";

/** Playwright's launch options: CHROMIUM_PATH, else Chromium on PATH, else an installed Chrome. */
export const getLaunchOptions = () => {
    const executablePath =
        readEnvironment().CHROMIUM_PATH ??
        which.sync("chromium", { nothrow: true }) ??
        which.sync("chromium-browser", { nothrow: true });
    return executablePath ? { executablePath } : { channel: "chrome" };
};

export const launchChromium = () =>
    chromium.launch(getLaunchOptions()).catch((error) => {
        throw new StartupError(
            `Cannot start Chromium: ${error.message.split("\n")[0]}\n` +
                "Set CHROMIUM_PATH to a Chromium or Chrome executable, in the environment or .env.",
        );
    });
