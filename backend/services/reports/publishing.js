import { formatPeriod } from "@cuebrief/domain/dates";
import { findPublishError } from "@cuebrief/domain/spend";
import { ConflictError } from "../../errors.js";
import { lockCampaigns } from "../../models/campaigns.js";
import { enqueueJob } from "../../models/jobs.js";
import { listReportsByIds, updateReports } from "../../models/reports.js";
import { groupItems } from "../grouping.js";
import { addTimelineNote } from "../timeline.js";
import { listCampaignIds, loadPublishedByCampaign, refreshReportTotals } from "./counting.js";

/** Checks each of `drafts` against the published reports and the drafts before it. */
const assertPublishable = async (trx, drafts) => {
    const publishedByCampaign = await loadPublishedByCampaign(trx, listCampaignIds(drafts));
    for (const draft of drafts) {
        const publishedReports = publishedByCampaign.get(draft.campaign_id);
        const reason = findPublishError(draft.campaign, draft, publishedReports);
        if (reason) {
            throw new ConflictError(
                `“${draft.title}” for ${draft.campaign.reference} can't be published. ${reason}`,
            );
        }
        publishedReports.push({ ...draft, status: "published" });
    }
};

/** Adds a timeline note for each of `reports`, and enqueues one mail for each artist. */
const announceReports = async (trx, reports, staffId) => {
    for (const { campaign_id, title, period_start, period_end } of reports) {
        await addTimelineNote(trx, campaign_id, {
            text: `Report published: “${title}” (${formatPeriod(period_start, period_end)}).`,
            authorId: staffId,
        });
    }
    for (const ownerReports of groupItems(reports, ({ user_id }) => user_id).values()) {
        const reportIds = ownerReports.map(({ id }) => id);
        await enqueueJob(trx, "sendReportNotice", { reportIds });
    }
};

/** Publishes all of `reportIds` or none. One that is already published stays as it is. */
export const publishReports = ({ db }, reportIds, staffId) =>
    db.transaction(async (trx) => {
        const campaignIds = listCampaignIds(await listReportsByIds(trx, reportIds));
        const campaigns = await lockCampaigns(trx, campaignIds);
        const reports = await listReportsByIds(trx, reportIds);
        if (reports.length < reportIds.length) {
            throw new ConflictError(
                "A draft that you chose was deleted, so nothing was published.",
            );
        }
        const drafts = reports.filter(({ status }) => status === "draft");
        await assertPublishable(trx, drafts);

        const draftIds = drafts.map(({ id }) => id);
        await updateReports(trx, draftIds, {
            status: "published",
            published_at: trx.raw("statement_timestamp()"),
        });
        await refreshReportTotals(trx, campaigns);
        await announceReports(trx, drafts, staffId);
        return { published_count: drafts.length };
    });
