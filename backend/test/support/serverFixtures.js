import { createArtist, createClient, createStaff } from "./factories.js";
import { startTestServer } from "./testServer.js";

/** Fixtures for `test.extend` in Vitest and Playwright: API clients of the `server` fixture. */
export const CLIENT_FIXTURES = {
    guest: ({ server }, provide) => provide(createClient(server)),
    artist: async ({ server }, provide) => provide(await createArtist(server)),
    staff: async ({ server }, provide) => provide(await createStaff(server)),
    admin: async ({ server }, provide) =>
        provide(await createStaff(server, { display_name: "Maya Lindqvist", is_admin: true })),
};

/** Returns a fixture that starts a server with a new database, and stops it afterwards. */
export const createServerFixture =
    (serverOptions) =>
    // biome-ignore lint/correctness/noEmptyPattern: both runners read dependencies from this pattern
    async ({}, provide) => {
        const server = await startTestServer(serverOptions);
        await provide(server);
        await server.stop();
    };
