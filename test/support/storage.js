/** Returns Playwright's `storageState` for a device that is signed in. */
export const buildSignedInState = (origin, { token, user }) => ({
    cookies: [],
    origins: [
        { origin, localStorage: [{ name: "session", value: JSON.stringify({ token, user }) }] },
    ],
});

export const readDeviceStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));
