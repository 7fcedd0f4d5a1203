import { buildMetrics } from "@cuebrief/domain/figures";
import { insertReports } from "../../models/reports.js";
import { createCampaignInStatus, readData } from "./factories.js";

const WEEK_1 = { title: "Week 1", period_start: "2026-03-01", period_end: "2026-03-07" };
export const WEEK_2 = { title: "Week 2", period_start: "2026-03-08", period_end: "2026-03-14" };
export const FULL_RUN = { title: "Final", period_start: "2026-03-01", period_end: "2026-03-14" };
/** Partly overlaps both weeks. */
export const MID_RUN = { title: "Mid-run", period_start: "2026-03-05", period_end: "2026-03-10" };

export const TIKTOK_BRIEF = {
    destination: "tiktok",
    package_id: "tiktok-200",
    content_url: "https://www.tiktok.com/@novaquill",
};

/** For `test.extend`: an active YouTube campaign of `artist`, with a $200 budget and a views goal. */
export const activeCampaignFixture = {
    campaign: async ({ server, artist, staff }, provide) =>
        provide(await createCampaignInStatus({ server, artist, staff }, "active")),
};

export const buildReport = (fields = {}) => ({
    ...WEEK_1,
    metrics: buildMetrics({ views: 12_400 }),
    notes: "Evening placements did best.",
    ...fields,
});

export const createDraftReport = (staff, campaign, fields) =>
    readData(staff.post(`/staff/campaigns/${campaign.id}/reports`, buildReport(fields)));

export const requestPublish = (staff, report) => staff.post(`/staff/reports/${report.id}/publish`);

export const createPublishedReport = async (staff, campaign, fields) =>
    readData(requestPublish(staff, await createDraftReport(staff, campaign, fields)));

/** Inserts a draft as an import would, with both breakdowns. */
export const insertImportedReport = async (server, campaign, fields) => {
    const [report] = await insertReports(server.db, [
        buildReport({
            campaign_id: campaign.id,
            source: "imported",
            platform: "google",
            spend_cents: 6_000,
            metrics: buildMetrics({ impressions: 40_000, views: 12_400 }),
            by_day: [
                { date: "2026-03-01", spend_cents: 2_000, views: 4_000 },
                { date: "2026-03-03", spend_cents: 4_000, views: 8_400 },
            ],
            by_region: [
                { name: "Canada", spend_cents: 1_500, views: 3_100 },
                { name: "Brazil", spend_cents: 4_500, views: 9_300 },
            ],
            ...fields,
        }),
    ]);
    return report;
};

export const fetchReport = (client, report) => readData(client.get(`/reports/${report.id}`));

export const fetchReports = (client, campaign) =>
    readData(client.get(`/campaigns/${campaign.id}/reports`));

export const fetchBudget = (client, campaign) =>
    readData(client.get(`/campaigns/${campaign.id}/budget`));
