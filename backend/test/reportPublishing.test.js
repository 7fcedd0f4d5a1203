import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { sendReportNotice } from "../jobs/reportNotices.js";
import {
    collectMail,
    createCampaign,
    createCampaignInStatus,
    readData,
} from "./support/factories.js";
import { test as baseTest } from "./support/fixtures.js";
import {
    activeCampaignFixture,
    createDraftReport,
    createPublishedReport,
    FULL_RUN,
    fetchBudget,
    fetchReport,
    fetchReports,
    insertImportedReport,
    MID_RUN,
    requestPublish,
    WEEK_2,
} from "./support/reports.js";
import { fetchTimelineTexts } from "./support/timeline.js";

const test = baseTest.extend(activeCampaignFixture);

const requestPublishMany = (staff, reports) =>
    staff.post("/staff/report-drafts/publish", { ids: reports.map(({ id }) => id) });

describe("publishing one report", () => {
    test("shows the artist its figures and notes", async ({ artist, staff, campaign }) => {
        const { metrics, notes } = await createPublishedReport(staff, campaign);

        expect(await fetchReports(artist, campaign)).toMatchObject([
            { status: "published", metrics, notes, published_at: expect.any(String) },
        ]);
    });

    test("mails the artist a link to it", async ({ server, artist, staff, campaign }) => {
        const report = await createPublishedReport(staff, campaign);

        const mails = await collectMail(server, artist.user.email);

        const mail = mails.find(({ subject }) => subject === "New report for “Glass Tide video”");
        expect(mail.text).toContain("Views: 12,400");
        expect(mail.text).toContain(`${server.url}/reports/${report.id}`);
    });

    test("happens once under concurrent requests", async ({ server, artist, staff, campaign }) => {
        const draft = await createDraftReport(staff, campaign);

        await Promise.all([1, 2, 3].map(() => readData(requestPublish(staff, draft))));

        const mails = await collectMail(server, artist.user.email);
        expect(mails.filter(({ subject }) => subject.includes("report"))).toHaveLength(1);
        expect(await fetchTimelineTexts(artist, campaign, "note")).toEqual([
            "Report published: “Week 1” (Mar 1, 2026 – Mar 7, 2026).",
        ]);
    });

    test("drops its mail if the report is erased first", async ({ server, staff, campaign }) => {
        const report = await createPublishedReport(staff, campaign);
        await server.db("reports").delete();

        await sendReportNotice(server.context, { reportIds: [report.id] });

        expect(server.inbox.messages).toEqual([]);
    });

    test("counts its spend against the budget", async ({ artist, staff, campaign }) => {
        await createPublishedReport(staff, campaign, { spend_cents: 7_550 });

        expect(await fetchBudget(artist, campaign)).toEqual({
            budget_cents: 20_000,
            spent_cents: 7_550,
            remaining_cents: 12_450,
            refunded_cents: 0,
            as_of: "2026-03-07",
        });
    });

    test("a typed final replaces an imported week", async ({ server, artist, staff, campaign }) => {
        const week = await insertImportedReport(server, campaign);
        await readData(requestPublish(staff, week));

        const final = await createPublishedReport(staff, campaign, {
            ...FULL_RUN,
            spend_cents: 19_000,
        });

        expect((await fetchBudget(artist, campaign)).spent_cents).toBe(19_000);
        expect((await fetchReport(artist, week)).replaced_by).toEqual({
            id: final.id,
            title: "Final",
            measures: ["spend_cents", "views"],
        });
    });

    test("refuses spend on an unpaid campaign", async ({ artist, staff }) => {
        const draft = await createDraftReport(staff, await createCampaign(artist), {
            spend_cents: 1,
        });

        const response = await requestPublish(staff, draft);

        expect(response.status).toBe(409);
        expect(response.body.message).toContain("hasn't been paid for");
    });
});

describe("a partial overlap", () => {
    test("is refused, also when both are published at once", async ({ staff, campaign }) => {
        const drafts = [
            await createDraftReport(staff, campaign, { spend_cents: 100 }),
            await createDraftReport(staff, campaign, { ...MID_RUN, spend_cents: 100 }),
        ];

        const responses = await Promise.all(drafts.map((draft) => requestPublish(staff, draft)));

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    });

    test("is flagged in the draft list before publishing", async ({ staff, campaign }) => {
        await createPublishedReport(staff, campaign, { spend_cents: 100 });
        await createDraftReport(staff, campaign, { ...MID_RUN, spend_cents: 100 });

        const [draft] = await readData(staff.get("/staff/report-drafts"));

        expect(draft.publish_error).toContain("partly overlaps “Week 1”");
    });
});

describe("publishing many", () => {
    test("sends an artist one mail for the batch", async ({ server, artist, staff, campaign }) => {
        const drafts = [
            await createDraftReport(staff, campaign),
            await createDraftReport(staff, campaign, WEEK_2),
        ];

        await readData(requestPublishMany(staff, drafts));

        const mails = await collectMail(server, artist.user.email);
        expect(mails.filter(({ subject }) => subject.includes("report"))).toMatchObject([
            { subject: "2 new reports on your campaigns" },
        ]);
    });

    test("publishes none and names the draft that blocks", async ({ artist, staff, campaign }) => {
        const week = await createDraftReport(staff, campaign, { spend_cents: 100 });
        const midRun = await createDraftReport(staff, campaign, { ...MID_RUN, spend_cents: 100 });

        const { status, body } = await requestPublishMany(staff, [week, midRun]);

        expect(status).toBe(409);
        expect(body.message).toContain(`“Mid-run” for ${campaign.reference} can't be published`);
        expect(await fetchReports(artist, campaign)).toEqual([]);
    });

    test("publishes none if one has been deleted", async ({ artist, staff, campaign }) => {
        const draft = await createDraftReport(staff, campaign);

        const response = await requestPublishMany(staff, [draft, { id: randomUUID() }]);

        expect(response.status).toBe(409);
        expect(await fetchReports(artist, campaign)).toEqual([]);
    });

    test("two batches in opposite order publish each once", async ({ server, artist, staff }) => {
        const drafts = [];
        for (const status of ["paid", "active", "completed"]) {
            const campaign = await createCampaignInStatus({ server, artist, staff }, status);
            drafts.push(await createDraftReport(staff, campaign));
        }

        const results = await Promise.all(
            [drafts, drafts.toReversed()].map((batch) =>
                readData(requestPublishMany(staff, batch)),
            ),
        );

        expect(results.map(({ published_count }) => published_count).sort()).toEqual([0, 3]);
    });

    test("refuses more than 200", async ({ staff }) => {
        const reports = Array.from({ length: 201 }, () => ({ id: randomUUID() }));

        const { body } = await requestPublishMany(staff, reports);

        expect(body.errors).toEqual({ ids: "Choose up to 200 reports at a time." });
    });
});
