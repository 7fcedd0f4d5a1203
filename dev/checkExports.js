// Exports the production app for web, iOS and Android, and fails if it bundles a file from dev/.
import { readdir, readFile, rm } from "node:fs/promises";
import { join } from "node:path";
import { FRONTEND_DIRECTORY, runExpo } from "./expo.js";

const OUTPUT_DIRECTORY = join(FRONTEND_DIRECTORY, ".expo", "export-check");

const listBundledSources = async (platform) => {
    const bundleDirectory = join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
    const mapNames = (await readdir(bundleDirectory)).filter((name) => name.endsWith(".map"));
    const maps = await Promise.all(mapNames.map((name) => readFile(join(bundleDirectory, name))));
    return maps.flatMap((map) => JSON.parse(map).sources);
};

const exportArguments = ["--platform", "all", "--source-maps", "--output-dir", OUTPUT_DIRECTORY];
// Expo ships no Hermes compiler for Linux on Arm.
await runExpo(FRONTEND_DIRECTORY, ["export", ...exportArguments, "--no-bytecode"]);

for (const platform of ["web", "ios", "android"]) {
    const sources = await listBundledSources(platform);
    const devSources = sources.filter((source) => source.startsWith("/dev/"));
    if (devSources.length > 0) throw new Error(`The ${platform} export contains ${devSources}`);
    if (!sources.includes("/frontend/index.js")) {
        throw new Error(`The ${platform} export lacks /frontend/index.js`);
    }
    console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
await rm(OUTPUT_DIRECTORY, { recursive: true });
