import { expect, onTestFinished, vi } from "vitest";
import { readData } from "./support/factories.js";
import { test as baseTest } from "./support/fixtures.js";
import { readPdfText } from "./support/pdf.js";
import {
    activeCampaignFixture,
    buildReport,
    createDraftReport,
    createPublishedReport,
    insertImportedReport,
    requestPublish,
} from "./support/reports.js";

const test = baseTest.extend(activeCampaignFixture);

const fetchPdfText = async (client, report) => {
    const { body } = await client.get(`/reports/${report.id}/pdf`).expect("Content-Type", /pdf/);
    return readPdfText(body);
};

test("the PDF has every section of the report", async ({ server, artist, staff, campaign }) => {
    const report = await insertImportedReport(server, campaign);
    await readData(requestPublish(staff, report));

    const text = await fetchPdfText(artist, report);

    for (const expectedText of [
        "Cuebrief Week 1 Mar 1, 2026 – Mar 7, 2026",
        campaign.title,
        campaign.reference,
        "Cost per view $0.0048",
        "Views by day 8,400",
        "9,300 (75%)",
        report.notes,
        "imported these figures from a Google Ads export",
        "not guaranteed",
    ]) {
        expect(text).toContain(expectedText);
    }
});

test("the PDF of a corrected report says so", async ({ artist, staff, campaign }) => {
    const report = await createPublishedReport(staff, campaign);
    await readData(staff.put(`/staff/reports/${report.id}`, buildReport({ spend_cents: 100 })));

    expect(await fetchPdfText(artist, report)).toContain("The team corrected this report on");
});

test("the PDF of a draft is marked as one", async ({ staff, campaign }) => {
    const draft = await createDraftReport(staff, campaign, { metrics: [], notes: "" });

    expect(await fetchPdfText(staff, draft)).toContain("Published Not yet (draft)");
});

test("the PDF's dates do not depend on the server's time zone", async ({
    server,
    staff,
    campaign,
}) => {
    const report = await createPublishedReport(staff, campaign);
    await server
        .db("reports")
        .update({ published_at: "2026-03-08T20:00Z", corrected_at: "2026-03-10T20:00Z" });
    vi.stubEnv("TZ", "Pacific/Kiritimati");
    onTestFinished(() => vi.unstubAllEnvs());

    expect(await fetchPdfText(staff, report)).toMatch(/on Mar 10, 2026.*Published Mar 8, 2026/);
});
