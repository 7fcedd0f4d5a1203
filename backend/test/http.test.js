import { expect, vi } from "vitest";
import { createApp } from "../app.js";
import { rejectWrites } from "./support/database.js";
import { buildBrief, readData } from "./support/factories.js";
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

test("an unexpected error answers 500 without its details", async ({ server, artist }) => {
    await rejectWrites(server, "campaigns");

    const { status, body } = await artist.post("/campaigns", buildBrief());

    expect(status).toBe(500);
    expect(JSON.stringify(body)).not.toContain("campaigns");
});

test("the package list follows limit and cursor", async ({ guest }) => {
    const { body } = await guest.get("/packages").query({ limit: 7 });
    const remainingPackages = await readData(
        guest.get("/packages").query({ cursor: body.next_cursor }),
    );

    expect([body.data.length, remainingPackages.length]).toEqual([7, 13]);
});

test("a server without a web build logs how to make one", ({ server }) => {
    const logWarning = vi.spyOn(server.context.logger, "warn");

    createApp(server.context, { webDirectory: import.meta.dirname });

    expect(logWarning).toHaveBeenCalledWith(expect.stringContaining("npm run build"));
});

test("the bookkeeper's CSV is never cached", async ({ staff }) => {
    const period = { period_start: "2027-01-01", period_end: "2027-01-31" };

    const { headers } = await staff.get("/staff/accounting/export").query(period);

    expect(headers["cache-control"]).toBe("private, no-store");
});
