import { describe, expect } from "vitest";
import {
    buildBrief,
    createArtist,
    createCampaign,
    createCampaignInStatus,
    readData,
} from "./support/factories.js";
import { test } from "./support/fixtures.js";

const listTitles = async (client, queryString = "") => {
    const cards = await readData(client.get(`/campaigns?${queryString}`));
    return cards.map(({ title }) => title);
};

describe("listing campaigns", () => {
    test("puts the newest update first", async ({ artist }) => {
        const first = await createCampaign(artist, { title: "First" });
        await createCampaign(artist, { title: "Second" });

        await artist.put(`/campaigns/${first.id}`, buildBrief({ title: "First, edited" }));

        expect(await listTitles(artist)).toEqual(["First, edited", "Second"]);
    });

    test("omits other artists' campaigns", async ({ server, artist }) => {
        await createCampaign(await createArtist(server));

        expect(await listTitles(artist)).toEqual([]);
    });

    test("filters by status", async ({ server, artist }) => {
        await createCampaign(artist, { title: "Unpaid" });
        await createCampaignInStatus({ server, artist }, "paid", { title: "Paid" });

        expect(await listTitles(artist, "status=paid&q=")).toEqual(["Paid"]);
    });

    test("searches the release name in any letter case", async ({ artist }) => {
        await createCampaign(artist, { title: "Match", release_name: "Paper Moons" });
        await createCampaign(artist, { title: "Other" });

        expect(await listTitles(artist, "q=PAPER")).toEqual(["Match"]);
    });

    test("treats % in a search as text", async ({ artist }) => {
        await createCampaign(artist, { title: "100% live" });
        await createCampaign(artist, { title: "Other" });

        expect(await listTitles(artist, "q=%25")).toEqual(["100% live"]);
    });

    test("pages through campaigns with equal timestamps exactly once", async ({
        server,
        artist,
    }) => {
        for (const title of ["a", "b", "c"]) await createCampaign(artist, { title });
        await server.db("campaigns").update({ updated_at: new Date() });

        const { body: firstPage } = await artist.get("/campaigns?limit=2");
        const { body: lastPage } = await artist.get(`/campaigns?cursor=${firstPage.next_cursor}`);

        const titles = [...firstPage.data, ...lastPage.data].map(({ title }) => title);
        expect(titles.sort()).toEqual(["a", "b", "c"]);
        expect(lastPage.next_cursor).toBeNull();
    });

    test("answers 422 for an invalid cursor", async ({ artist }) => {
        const { status, body } = await artist.get("/campaigns?cursor=nonsense");

        expect([status, Object.keys(body.errors)]).toEqual([422, ["cursor"]]);
    });
});
