import { StartupError } from "../errors.js";

/** Runs a program's `main`. A StartupError prints its message and exits with status 1. */
export const runEntryPoint = async (main) => {
    try {
        await main();
    } catch (error) {
        if (!(error instanceof StartupError)) throw error;
        console.error(error.message);
        process.exit(1);
    }
};
