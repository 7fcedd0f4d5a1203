import { spawn } from "node:child_process";
import { once } from "node:events";
import { cpSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

export const FRONTEND_DIRECTORY = fileURLToPath(new URL("../frontend", import.meta.url));
const DEV_APP_DIRECTORY = fileURLToPath(new URL("app", import.meta.url));
export const DEV_WEB_DIRECTORY = join(DEV_APP_DIRECTORY, "dist");

// With these, Expo needs no network and no account, and leaves Ctrl-C to its parent.
const OFFLINE_ENVIRONMENT = {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
    EXPO_UNSTABLE_BONJOUR: "0",
    BROWSER: "none",
};

const spawnExpo = (projectDirectory, args, environment = {}) =>
    spawn(process.execPath, [EXPO_CLI, ...args], {
        cwd: projectDirectory,
        env: { ...OFFLINE_ENVIRONMENT, ...process.env, ...environment },
        stdio: ["ignore", "inherit", "inherit"],
    });

export const runExpo = async (projectDirectory, args) => {
    const [exitCode] = await once(spawnExpo(projectDirectory, args), "exit");
    if (exitCode !== 0) throw new Error(`expo ${args.join(" ")} exited with code ${exitCode}`);
};

// Expo serves a public directory only from inside the project, so the frontend's is copied.
const copyPublicFiles = () =>
    cpSync(join(FRONTEND_DIRECTORY, "public"), join(DEV_APP_DIRECTORY, "public"), {
        recursive: true,
    });

/** Starts Expo's development server for the app with the fake payment sheet. Returns its process. */
export const startDevApp = (args, environment) => {
    copyPublicFiles();
    return spawnExpo(DEV_APP_DIRECTORY, ["start", ...args], environment);
};

/** Builds the minified web app, with the fake payment sheet, into DEV_WEB_DIRECTORY. */
export const exportDevWebApp = () => {
    copyPublicFiles();
    return runExpo(DEV_APP_DIRECTORY, ["export", "--platform", "web"]);
};
