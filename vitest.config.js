import { defineConfig } from "vitest/config";

// A timeout only catches a hang; no test measures time.
const TIMEOUT_MS = 120_000;

export default defineConfig({
    test: {
        // Keeps the connection count under PostgreSQL's default limit of 100.
        maxWorkers: 4,
        projects: [
            {
                test: {
                    name: "domain",
                    include: ["domain/test/**/*.test.js"],
                    testTimeout: TIMEOUT_MS,
                },
            },
            {
                test: {
                    name: "backend",
                    include: ["{backend,dev}/test/**/*.test.js"],
                    globalSetup: "backend/test/support/templateDatabase.js",
                    testTimeout: TIMEOUT_MS,
                    hookTimeout: TIMEOUT_MS,
                    // Tests share no module state, and loading the server once per worker is faster.
                    isolate: false,
                },
            },
        ],
    },
});
