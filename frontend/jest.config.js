const buildProject = (platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.js"],
    setupFilesAfterEnv: ["<rootDir>/test/support/nativeMocks.js"],
});

module.exports = {
    projects: ["ios", "android"].map(buildProject),
    // Covers compiling the app on a cold cache; no test measures time.
    testTimeout: 180_000,
};
