import fc from "fast-check";
import { expect } from "vitest";
import { z } from "zod";
import { routes } from "../routes/index.js";
import { getRouteName, getRouteRow, sendToRoute, test } from "./support/routeFixtures.js";

const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 8);
const TEXT_LIMITS = [20, 40, 60, 80, 120, 254, 300, 500, 1_000, 2_000, 5_000];

const invalidText = fc.constantFrom(
    ...[
        "",
        " ",
        "a\0b",
        "\ud800",
        "%",
        "\\",
        "?",
        ":name",
        "$1",
        "'; --",
        "__proto__",
        "constructor",
    ],
    ...["0000-01-01", "2027-02-30", "0000-01-01T00:00:00.000Z", "9999-12-31T23:59:59.999Z"],
    ...["https://", "https://youtu.be/\0", "FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF", "İ".repeat(60)],
);
const textAtLimit = fc
    .tuple(fc.constantFrom(...TEXT_LIMITS), fc.constantFrom(0, 1))
    .map(([limit, excess]) => "🎸".repeat(limit + excess));
const extremeNumber = fc.constantFrom(0, -1, 0.5, 99_999_999, 2 ** 31, 2 ** 53 - 1, 1e308);
const scalar = fc.oneof(
    invalidText,
    invalidText,
    textAtLimit,
    extremeNumber,
    fc.constantFrom(null, true),
);
const cursor = fc
    .array(scalar, { maxLength: 3 })
    .map((values) => Buffer.from(JSON.stringify(values)).toString("base64url"));
const invalidValue = fc.oneof(
    { arbitrary: scalar, weight: 4 },
    cursor,
    fc.array(fc.oneof(scalar, fc.record({ label: scalar, value: scalar })), { maxLength: 3 }),
    fc.jsonValue({ maxDepth: 2 }),
);

const MALFORMED_BODIES = [
    "{",
    "[]",
    "null",
    `${'{"title":'.repeat(20_000)}1${"}".repeat(20_000)}`,
    JSON.stringify({ text: "a".repeat(1_100_000) }),
];
const MALFORMED_IDS = ["1", "%00", "%E0%A4%A", "'", "00000000-0000-0000-0000-000000000000"];

const listFieldNames = (route) => {
    const schema = route.query ?? route.body ?? z.object({});
    return Object.keys(z.toJSONSchema(schema, { io: "input" }).properties);
};

const signInAsAllowed = async (harness, route) => {
    // A 429 would keep later inputs from reaching the handler.
    await harness.server.db("rate_limits").delete();
    return harness.signInAs(getRouteRow(route).refusals.owner ? "admin" : "owner");
};

for (const route of routes.filter((candidate) => listFieldNames(candidate).length > 0)) {
    test(`${getRouteName(route)} answers no invalid field with a 500`, async ({ harness }) => {
        const { input: validInput, file } = getRouteRow(route);
        const id = await harness.createRecordId(route);
        const fieldNames = listFieldNames(route);

        const property = fc.asyncProperty(
            fc.constantFrom(...fieldNames),
            invalidValue,
            async (name, value) => {
                const needsText = (file || route.query) && typeof value !== "string";
                const input = { ...validInput, [name]: needsText ? JSON.stringify(value) : value };
                const client = await signInAsAllowed(harness, route);
                const { status } = await sendToRoute(client, route, { id, input, file });
                expect(status).toBeLessThan(500);
            },
        );
        await fc.assert(property, {
            seed: routes.indexOf(route),
            numRuns: RUNS_PER_FIELD * fieldNames.length,
        });
    });
}

for (const route of routes.filter(({ method }) => method !== "get")) {
    test(`${getRouteName(route)} answers no malformed body with a 500`, async ({ harness }) => {
        const path = route.path.replace(":id", await harness.createRecordId(route));

        for (const body of MALFORMED_BODIES) {
            const client = await signInAsAllowed(harness, route);
            const { status } = await client[route.method](path)
                .set("Connection", "keep-alive")
                .type("json")
                .send(body);
            expect(status).toBeLessThan(500);
        }
    });
}

for (const route of routes.filter(({ resource }) => resource)) {
    test(`${getRouteName(route)} refuses a malformed id`, async ({ harness }) => {
        const client = await signInAsAllowed(harness, route);

        for (const id of MALFORMED_IDS) {
            const { status } = await sendToRoute(client, route, { id, input: {} });
            expect(status).toBeOneOf([400, 404]);
        }
    });
}
