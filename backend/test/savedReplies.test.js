import { expect } from "vitest";
import { readData } from "./support/factories.js";
import { test } from "./support/fixtures.js";

const PATH = "/staff/saved-replies";

const createReply = (staff, title, body = "We review briefs within a day.") =>
    readData(staff.post(PATH, { title, body }));

const listTitles = async (staff, queryString = "") =>
    (await readData(staff.get(`${PATH}?${queryString}`))).map(({ title }) => title);

test("colleagues share saved replies, sorted by title in any case", async ({ staff, admin }) => {
    await createReply(staff, "Timing");
    await createReply(staff, "budget");

    expect(await listTitles(admin)).toEqual(["budget", "Timing"]);
});

test("search matches a reply's title or text", async ({ staff }) => {
    await createReply(staff, "Refunds");
    await createReply(staff, "Budget", "We refund what we don't spend.");
    await createReply(staff, "Timing");

    expect(await listTitles(staff, "q=refund")).toEqual(["Budget", "Refunds"]);
});

test("a saved reply can be edited", async ({ staff }) => {
    const { id } = await createReply(staff, "Timing");
    const changes = { title: "Review time", body: "Two days." };

    await readData(staff.put(`${PATH}/${id}`, changes));

    expect(await readData(staff.get(PATH))).toMatchObject([changes]);
});

test("a saved reply can be deleted", async ({ staff }) => {
    const { id } = await createReply(staff, "Timing");

    await readData(staff.delete(`${PATH}/${id}`));

    expect(await listTitles(staff)).toEqual([]);
});

test("a duplicate title is refused", async ({ staff }) => {
    await createReply(staff, "Timing");

    const response = await staff.post(PATH, { title: "TIMING", body: "Two days." });

    expect(response.status).toBe(422);
    expect(response.body.errors).toHaveProperty("title");
});

test("an artist cannot read saved replies", async ({ artist }) => {
    expect((await artist.get(PATH)).status).toBe(403);
});
