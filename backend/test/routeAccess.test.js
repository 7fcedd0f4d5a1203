import { expect } from "vitest";
import { routes } from "../routes/index.js";
import { getRouteName, getRouteRow, sendToRoute, test } from "./support/routeFixtures.js";
import { ROUTE_TABLE } from "./support/routeTable.js";

const CALLERS = ["stranger", "otherArtist", "owner", "staff", "admin"];
const ACCESS_STATUSES = [401, 403, 404];

test("the route table has exactly one row for each route", () => {
    expect(Object.keys(ROUTE_TABLE).sort()).toEqual(routes.map(getRouteName).sort());
});

for (const route of routes) {
    test(`${getRouteName(route)} refuses exactly the callers in its row`, async ({ harness }) => {
        const { refusals, input, file } = getRouteRow(route);
        const actualRefusals = {};
        let id = await harness.createRecordId(route);

        for (const caller of CALLERS) {
            const client = await harness.signInAs(caller);
            const { status, ok } = await sendToRoute(client, route, { id, input, file });
            if (ACCESS_STATUSES.includes(status) || status >= 500) actualRefusals[caller] = status;
            if (ok && route.method === "delete") id = await harness.createRecordId(route);
        }

        expect(actualRefusals).toEqual(refusals);
    });
}
