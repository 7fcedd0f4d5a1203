import { expect, onTestFinished } from "vitest";
import { test } from "./support/fixtures.js";

test("malformed JSON answers 400 in the envelope", async ({ artist }) => {
    const { status, body } = await artist.post("/campaigns").type("json").send("{");

    expect([status, body.success]).toEqual([400, false]);
});

test("a body over 256 KB answers 413", async ({ artist }) => {
    const { status } = await artist.post("/campaigns", { title: "a".repeat(300_000) });

    expect(status).toBe(413);
});

test("an unknown API path answers 404 in the envelope", async ({ guest }) => {
    const { status, body } = await guest.get("/nothing-here");

    expect([status, body.success]).toEqual([404, false]);
});

test("an unexpected error answers 500 without its details", async ({ server, guest }) => {
    await server.db.schema.renameTable("business_details", "renamed");
    onTestFinished(() => server.db.schema.renameTable("renamed", "business_details"));

    const { status, body } = await guest.get("/business");

    expect(status).toBe(500);
    expect(JSON.stringify(body)).not.toContain("business_details");
});
