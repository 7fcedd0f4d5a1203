import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");
const DEV_APP_DIRECTORY = fileURLToPath(new URL("app", import.meta.url));

// With these, Expo needs no network and no account, and leaves Ctrl-C to its parent.
const OFFLINE_ENVIRONMENT = {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
    EXPO_UNSTABLE_BONJOUR: "0",
    BROWSER: "none",
};

/** Runs the Expo CLI on the development entry point. Returns the child process. */
export const spawnExpo = (args, environment = {}) =>
    spawn(process.execPath, [EXPO_CLI, ...args], {
        cwd: DEV_APP_DIRECTORY,
        env: { ...OFFLINE_ENVIRONMENT, ...process.env, ...environment },
        stdio: ["ignore", "inherit", "inherit"],
    });

/** Builds the minified web app, with the fake payment sheet, into DEV_WEB_DIRECTORY. */
export const exportDevWebApp = async () => {
    const [exitCode] = await once(spawnExpo(["export", "--platform", "web"]), "exit");
    if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
};

export const DEV_WEB_DIRECTORY = `${DEV_APP_DIRECTORY}/dist`;
