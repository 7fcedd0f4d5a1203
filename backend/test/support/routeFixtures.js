import { startSession } from "../../services/sessions.js";
import { createPng } from "./artwork.js";
import { createArtist, createClient, createStaff } from "./factories.js";
import { test as baseTest } from "./fixtures.js";
import { buildMetaCsv, buildMetaRow } from "./imports.js";
import { RECORD_FACTORIES } from "./routeRecords.js";
import { ROUTE_TABLE } from "./routeTable.js";

const FILES = { image: await createPng(), csv: buildMetaCsv([buildMetaRow("Launch", 10)]) };

export const getRouteName = ({ method, path }) => `${method} ${path}`;

export const getRouteRow = (route) => {
    const [refusals, recordName, { file, ...input } = {}] = ROUTE_TABLE[getRouteName(route)];
    return { refusals, recordName, input, file: FILES[file] };
};

/** Sends `input` as the route expects it: as a query string, multipart fields or JSON. */
export const sendToRoute = (client, route, { id, input, file }) => {
    const request = client[route.method](route.path.replace(":id", id));
    if (file) return request.field(input).attach("file", file, "upload");
    return route.query ? request.query(`${new URLSearchParams(input)}`) : request.send(input);
};

const createRouteHarness = async (server) => {
    await createArtist(server, { email: "known@example.com" });
    const accounts = {
        owner: await createArtist(server),
        otherArtist: await createArtist(server),
        staff: await createStaff(server),
        admin: await createStaff(server, { is_admin: true }),
    };

    // A new session each time, because some routes end the caller's sessions.
    const signInAs = async (caller) =>
        createClient(
            server,
            accounts[caller] && (await startSession(server.db, accounts[caller].user.id)),
        );

    const createRecordId = async (route) => {
        const createRecord = RECORD_FACTORIES[getRouteRow(route).recordName];
        const actors = { server, artist: await signInAs("owner"), staff: await signInAs("admin") };
        return (await createRecord?.(actors))?.id;
    };
    return { server, signInAs, createRecordId };
};

/** One set of accounts serves a whole file, because these files have a test for every route. */
export const test = baseTest.extend({
    harness: [
        async ({ fileServer }, provide) => provide(await createRouteHarness(fileServer)),
        { scope: "file" },
    ],
});
