import { buildMetrics } from "@cuebrief/domain/figures";
import { expect } from "vitest";
import { collectMail, readData } from "./support/factories.js";
import { test as baseTest } from "./support/fixtures.js";
import {
    activeCampaignFixture,
    buildReport,
    createPublishedReport,
    fetchBudget,
    fetchReport,
    insertImportedReport,
    requestPublish,
    WEEK_2,
} from "./support/reports.js";
import { fetchTimelineTexts } from "./support/timeline.js";

const CORRECTION = { spend_cents: 5_500, correction_note: "Google credited invalid views." };

const test = baseTest.extend({
    ...activeCampaignFixture,
    report: async ({ server, staff, campaign }, provide) => {
        const draft = await insertImportedReport(server, campaign);
        await provide(await readData(requestPublish(staff, draft)));
    },
});

const requestCorrection = (staff, { id, metrics }, fields) =>
    staff.put(`/staff/reports/${id}`, buildReport({ metrics, ...fields }));

test("the artist sees when and why a report was corrected", async ({ artist, staff, report }) => {
    await readData(requestCorrection(staff, report, CORRECTION));

    expect(await fetchReport(artist, report)).toMatchObject({
        ...CORRECTION,
        published_at: report.published_at,
        corrected_at: expect.any(String),
    });
});

test("a correction updates the budget and Overview", async ({ artist, staff, report }) => {
    await readData(requestCorrection(staff, report, CORRECTION));

    expect((await fetchBudget(artist, report.campaign)).spent_cents).toBe(5_500);
    expect((await readData(artist.get("/overview"))).spent_cents).toBe(5_500);
});

test("a correction is mailed to the artist", async ({ server, artist, staff, report }) => {
    await readData(requestCorrection(staff, report, CORRECTION));

    const mails = await collectMail(server, artist.user.email);

    const mail = mails.find(({ subject }) => subject.startsWith("Corrected report"));
    expect(mail.text).toContain(CORRECTION.correction_note);
});

test("a repeated correction is noted on the timeline once", async ({ artist, staff, report }) => {
    await readData(requestCorrection(staff, report, CORRECTION));
    await readData(requestCorrection(staff, report, CORRECTION));

    expect(await fetchTimelineTexts(artist, report.campaign, "note")).toEqual([
        expect.stringContaining("Report published"),
        "Report corrected: “Week 1”. Google credited invalid views.",
    ]);
});

test("a corrected figure leaves the breakdowns, and the others stay", async ({ staff, report }) => {
    const metrics = buildMetrics({ impressions: 40_000, views: 11_000 });

    const correctedReport = await readData(requestCorrection(staff, report, { metrics }));

    expect(correctedReport.by_day[0]).toEqual({ date: "2026-03-01", spend_cents: 2_000 });
    expect(correctedReport.by_region[0]).toEqual({ name: "Canada", spend_cents: 1_500 });
});

test("only a changed figure marks an import as edited by hand", async ({ staff, report }) => {
    const retitledReport = await readData(requestCorrection(staff, report, { title: "Launch" }));
    const correctedReport = await readData(requestCorrection(staff, report, CORRECTION));

    expect(retitledReport.has_edited_figures).toBe(false);
    expect(correctedReport.has_edited_figures).toBe(true);
});

test("a correction into a partial overlap changes nothing", async ({ staff, campaign, report }) => {
    await createPublishedReport(staff, campaign, { ...WEEK_2, spend_cents: 100 });

    const { status, body } = await requestCorrection(staff, report, { period_end: "2026-03-09" });

    expect(status).toBe(409);
    expect(body.message).toContain("partly overlaps “Week 2”");
    expect(await fetchReport(staff, report)).toMatchObject(report);
});
