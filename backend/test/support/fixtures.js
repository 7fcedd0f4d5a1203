import { test as baseTest, vi } from "vitest";
import { readSnapshot, restoreSnapshot } from "./database.js";
import { CLIENT_FIXTURES, createServerFixture } from "./serverFixtures.js";

const readState = async ({ db, stripe, inbox }) => ({
    snapshot: await readSnapshot(db),
    stripeControls: { ...stripe.controls },
    inboxControls: { ...inbox.controls },
});

const restoreState = async ({ db, stripe, inbox }, state) => {
    vi.restoreAllMocks();
    await restoreSnapshot(db, state.snapshot);
    Object.assign(stripe.controls, state.stripeControls);
    Object.assign(inbox.controls, state.inboxControls);
    stripe.objects.clear();
    inbox.messages.length = 0;
};

/** The tests of one file share a server, whose initial state is restored after each of them. */
export const createServerTest = (serverOptions) =>
    baseTest.extend({
        fileServer: [createServerFixture(serverOptions), { scope: "file" }],
        initialState: [
            async ({ fileServer }, provide) => provide(await readState(fileServer)),
            { scope: "file" },
        ],
        server: async ({ fileServer, initialState }, provide) => {
            await provide(fileServer);
            await restoreState(fileServer, initialState);
        },
        ...CLIENT_FIXTURES,
    });

export const test = createServerTest();
