import { createArtist, createClient, createStaff } from "./factories.js";
import { startTestServer } from "./testServer.js";

/** Fixtures for `test.extend` in Vitest and Playwright. Each test gets a new server and database. */
export const createServerFixtures = (serverOptions) => ({
    // biome-ignore lint/correctness/noEmptyPattern: both runners read dependencies from this pattern
    server: async ({}, provide) => {
        const server = await startTestServer(serverOptions);
        await provide(server);
        await server.stop();
    },
    guest: ({ server }, provide) => provide(createClient(server)),
    artist: async ({ server }, provide) => provide(await createArtist(server)),
    staff: async ({ server }, provide) => provide(await createStaff(server)),
    admin: async ({ server }, provide) =>
        provide(await createStaff(server, { display_name: "Maya Lindqvist", is_admin: true })),
});
