import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

const PROJECT_DIRECTORY = fileURLToPath(new URL("../../..", import.meta.url));

/** Runs one of the project's entry points with only `environment` set, and collects its output. */
export const startProcess = (args, environment) => {
    const child = spawn(process.execPath, args, { cwd: PROJECT_DIRECTORY, env: environment });
    let output = "";
    for (const stream of [child.stdout, child.stderr]) {
        stream.on("data", (chunk) => {
            output += chunk;
        });
    }
    const exitPromise = once(child, "close").then(([exitCode]) => ({ exitCode, output }));

    const waitForOutput = async (pattern) => {
        while (!pattern.test(output)) {
            const result = await Promise.race([once(child.stdout, "data"), exitPromise]);
            if ("exitCode" in result) {
                throw new Error(`${args} exited before ${pattern}:\n${output}`);
            }
        }
        return pattern.exec(output);
    };

    /** Resolves to `{ exitCode, output }`. */
    const stop = (signal = "SIGTERM") => {
        child.kill(signal);
        return exitPromise;
    };
    return { waitForOutput, waitForExit: () => exitPromise, stop };
};
