import { describe, expect } from "vitest";
import { createArtist, readData } from "./support/factories.js";
import { test as baseTest } from "./support/fixtures.js";
import {
    activeCampaignFixture,
    buildReport,
    createDraftReport,
    createPublishedReport,
    FULL_RUN,
    fetchBudget,
    fetchReport,
    fetchReports,
    insertImportedReport,
    WEEK_2,
} from "./support/reports.js";

const test = baseTest.extend(activeCampaignFixture);

const listTitlesByPage = async (client, path) => {
    const { body: firstPage } = await client.get(`${path}?limit=1`);
    const { body: secondPage } = await client.get(`${path}?cursor=${firstPage.next_cursor}`);
    return [firstPage, secondPage].map(({ data }) => data.map(({ title }) => title));
};

describe("creating a draft", () => {
    test("stores the metrics as they were sent", async ({ staff, campaign }) => {
        const metrics = [
            { label: "views", value: 900 },
            { label: "Watched to the end", value: 31.5, unit: "%" },
        ];

        const draft = await createDraftReport(staff, campaign, { metrics });

        expect(draft.metrics).toEqual(metrics);
    });

    test("ignores a status or source from the client", async ({ staff, campaign }) => {
        const fields = { status: "published", source: "imported" };

        const draft = await createDraftReport(staff, campaign, fields);

        expect(draft).toMatchObject({ status: "draft", source: "typed", published_at: null });
    });

    test("takes the ad platform from the destination", async ({ staff, campaign }) => {
        const draft = await createDraftReport(staff, campaign);

        expect(draft.platform).toBe("google");
    });

    test("names each invalid field and saves nothing", async ({ staff, campaign }) => {
        const fields = {
            title: " ",
            spend_cents: -1,
            metrics: [{ label: "Views", value: "many" }],
        };

        const response = await staff.post(
            `/staff/campaigns/${campaign.id}/reports`,
            buildReport(fields),
        );

        expect(response.status).toBe(422);
        expect(Object.keys(response.body.errors)).toEqual(["title", "spend_cents", "metrics"]);
        expect(await fetchReports(staff, campaign)).toEqual([]);
    });
});

describe("visibility", () => {
    test("only staff see a draft in the campaign's list", async ({ artist, staff, campaign }) => {
        await createDraftReport(staff, campaign);

        expect(await fetchReports(artist, campaign)).toEqual([]);
        expect(await fetchReports(staff, campaign)).toHaveLength(1);
    });

    test("a draft and its PDF answer the owner 404", async ({ artist, staff, campaign }) => {
        const draft = await createDraftReport(staff, campaign);

        expect((await artist.get(`/reports/${draft.id}`)).status).toBe(404);
        expect((await artist.get(`/reports/${draft.id}/pdf`)).status).toBe(404);
    });

    test("a published report answers another artist 404", async ({ server, staff, campaign }) => {
        const report = await createPublishedReport(staff, campaign);
        const otherArtist = await createArtist(server);

        expect((await otherArtist.get(`/reports/${report.id}`)).status).toBe(404);
    });

    test("a draft's spend is not in the budget", async ({ staff, campaign }) => {
        await createDraftReport(staff, campaign, { spend_cents: 5_000 });

        expect(await fetchBudget(staff, campaign)).toMatchObject({
            spent_cents: null,
            as_of: null,
        });
    });
});

describe("lists", () => {
    test("a campaign's reports page by latest period", async ({ artist, staff, campaign }) => {
        await createPublishedReport(staff, campaign, WEEK_2);
        await createPublishedReport(staff, campaign);

        const titles = await listTitlesByPage(artist, `/campaigns/${campaign.id}/reports`);

        expect(titles).toEqual([["Week 2"], ["Week 1"]]);
    });

    test("the draft list pages through drafts only", async ({ staff, campaign }) => {
        await createDraftReport(staff, campaign);
        await createDraftReport(staff, campaign, WEEK_2);
        await createPublishedReport(staff, campaign, FULL_RUN);

        const titles = await listTitlesByPage(staff, "/staff/report-drafts");

        expect(titles).toEqual([["Week 2"], ["Week 1"]]);
    });
});

describe("changing a draft", () => {
    test("an edit is not marked as a correction", async ({ staff, campaign }) => {
        const { id } = await createDraftReport(staff, campaign);

        const draft = await readData(staff.put(`/staff/reports/${id}`, buildReport(WEEK_2)));

        expect(draft).toMatchObject({ ...WEEK_2, status: "draft", corrected_at: null });
    });

    test("an edit keeps the fields that it omits", async ({ server, staff, campaign }) => {
        const { id, metrics } = await insertImportedReport(server, campaign, { platform: "meta" });
        const revision = buildReport({ title: "Launch week", metrics });

        const draft = await readData(staff.put(`/staff/reports/${id}`, revision));

        expect(draft).toMatchObject({ title: "Launch week", platform: "meta", spend_cents: 6_000 });
        expect(draft.by_day[0]).toEqual({ date: "2026-03-01", spend_cents: 2_000, views: 4_000 });
    });

    test("notes are saved without the other fields", async ({ staff, campaign }) => {
        const draft = await createDraftReport(staff, campaign);

        await readData(staff.put(`/staff/reports/${draft.id}/notes`, { notes: "A good start." }));

        expect(await fetchReport(staff, draft)).toMatchObject({ ...draft, notes: "A good start." });
    });

    test("deleting removes it", async ({ staff, campaign }) => {
        const draft = await createDraftReport(staff, campaign);

        await readData(staff.delete(`/staff/reports/${draft.id}`));

        expect(await fetchReports(staff, campaign)).toEqual([]);
    });

    test("is refused once it has been published", async ({ staff, campaign }) => {
        const report = await createPublishedReport(staff, campaign);
        const path = `/staff/reports/${report.id}`;

        const responses = await Promise.all([
            staff.put(path, buildReport({ notes: "Late", expected_status: "draft" })),
            staff.put(`${path}/notes`, { notes: "Late" }),
            staff.delete(path),
        ]);

        expect(responses.map(({ status }) => status)).toEqual([409, 409, 409]);
        expect(await fetchReport(staff, report)).toMatchObject(report);
    });
});
