import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./dev/chromium.js";

export default defineConfig({
    testDir: "test",
    globalSetup: ["./backend/test/support/templateDatabase.js", "./test/support/webBuild.js"],
    fullyParallel: true,
    // Keeps the connection count under PostgreSQL's default limit of 100.
    workers: 3,
    reporter: "list",
    // Timeouts only catch a hang; no test measures time.
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
        launchOptions: getLaunchOptions(),
        viewport: { width: 390, height: 844 },
        actionTimeout: 20_000,
        screenshot: "only-on-failure",
    },
});
