import {
    calculateTotals,
    findPublishError,
    findReplacements,
    summarizeBudget,
} from "@cuebrief/domain/spend";
import { listPublishedReports } from "../../models/reports.js";
import { upsertReportTotals } from "../../models/reportTotals.js";
import { groupItems } from "../grouping.js";

export const listCampaignIds = (reports) => [
    ...new Set(reports.map(({ campaign_id }) => campaign_id)),
];

/** Returns a Map from each of `campaignIds` to that campaign's published reports. */
export const loadPublishedByCampaign = async (db, campaignIds) => {
    const reports = await listPublishedReports(db, campaignIds);
    const reportsByCampaign = groupItems(reports, ({ campaign_id }) => campaign_id);
    return new Map(campaignIds.map((id) => [id, reportsByCampaign.get(id) ?? []]));
};

/** Call it after any change to a published report. `campaigns` must be locked in `trx`. */
export const refreshReportTotals = async (trx, campaigns) => {
    const campaignIds = campaigns.map(({ id }) => id);
    const publishedByCampaign = await loadPublishedByCampaign(trx, campaignIds);
    const rows = campaigns.map((campaign) => ({
        campaign_id: campaign.id,
        ...calculateTotals(campaign, publishedByCampaign.get(campaign.id)),
    }));
    await upsertReportTotals(trx, rows);
};

/** Adds `replaced_by`, the report that counts instead, and `publish_error`, what blocks a draft. */
export const annotateReports = async (db, reports) => {
    const publishedByCampaign = await loadPublishedByCampaign(db, listCampaignIds(reports));
    const replacements = new Map(
        [...publishedByCampaign.values()].flatMap((published) => [...findReplacements(published)]),
    );
    return reports.map((report) => ({
        ...report,
        replaced_by: replacements.get(report.id) ?? null,
        publish_error: findPublishError(
            report.campaign,
            report,
            publishedByCampaign.get(report.campaign_id),
        ),
    }));
};

export const getBudgetSummary = async (db, campaign) =>
    summarizeBudget(campaign, await listPublishedReports(db, [campaign.id]));
