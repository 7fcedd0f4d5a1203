import { isDeepStrictEqual } from "node:util";
import { reconcileBreakdowns } from "@cuebrief/domain/breakdowns";
import { DEFAULT_AD_PLATFORMS } from "@cuebrief/domain/figures";
import { findPublishError } from "@cuebrief/domain/spend";
import { ConflictError, NotFoundError } from "../../errors.js";
import { lockCampaign, lockCampaigns } from "../../models/campaigns.js";
import { enqueueJob } from "../../models/jobs.js";
import {
    deleteReports,
    findReport,
    insertReports,
    listPublishedReports,
    listReportsByIds,
    updateReports,
} from "../../models/reports.js";
import { addTimelineNote } from "../timeline.js";
import { listCampaignIds, refreshReportTotals } from "./counting.js";

/** Locks the campaign of `report`, and returns the report as it is under that lock. */
const lockReport = async (trx, { id, campaign_id }, staff) => {
    await lockCampaign(trx, campaign_id);
    const report = await findReport(trx, id, staff);
    if (!report) throw new NotFoundError("report");
    return report;
};

const assertDraft = (report) => {
    if (report.status === "draft") return;
    throw new ConflictError("This report has been published, so it can only be corrected.");
};

const hasSameFigures = (a, b) =>
    a.spend_cents === b.spend_cents && isDeepStrictEqual(a.metrics, b.metrics);

const applyCorrection = async (trx, report, changes, staffId) => {
    const { campaign } = report;
    const publishedReports = await listPublishedReports(trx, [campaign.id]);
    const reason = findPublishError(campaign, { ...report, ...changes }, publishedReports);
    if (reason) throw new ConflictError(`This correction can't be published. ${reason}`);

    await updateReports(trx, [report.id], { ...changes, corrected_at: trx.fn.now() });
    await refreshReportTotals(trx, [campaign]);
    await addTimelineNote(trx, campaign.id, {
        text: `Report corrected: “${changes.title}”. ${changes.correction_note}`.trim(),
        authorId: staffId,
    });
    await enqueueJob(trx, "sendCorrectionNotice", { reportId: report.id });
};

export const saveDraftReport = async ({ db }, campaign, fields) => {
    const platform = fields.platform ?? DEFAULT_AD_PLATFORMS[campaign.destination];
    await insertReports(db, [{ ...fields, platform, campaign_id: campaign.id }]);
};

/** Edits a draft or corrects a published report. A revision that changes nothing is ignored. */
export const reviseReport = ({ db }, loadedReport, staff, revision) =>
    db.transaction(async (trx) => {
        const { expected_status, correction_note, ...fields } = revision;
        const report = await lockReport(trx, loadedReport, staff);
        if (expected_status === "draft") assertDraft(report);

        const revisedReport = { ...report, ...fields };
        if (isDeepStrictEqual(revisedReport, report)) return;
        const changes = {
            ...fields,
            ...reconcileBreakdowns(report, revisedReport),
            has_edited_figures: report.has_edited_figures || !hasSameFigures(report, revisedReport),
        };
        if (report.status === "draft") await updateReports(trx, [report.id], changes);
        else await applyCorrection(trx, report, { ...changes, correction_note }, staff.id);
    });

export const saveDraftNotes = ({ db }, report, staff, notes) =>
    db.transaction(async (trx) => {
        assertDraft(await lockReport(trx, report, staff));
        await updateReports(trx, [report.id], { notes });
    });

/** Deletes all of `reportIds` or, if one has been published, none. */
export const discardDraftReports = ({ db }, reportIds) =>
    db.transaction(async (trx) => {
        await lockCampaigns(trx, listCampaignIds(await listReportsByIds(trx, reportIds)));
        for (const report of await listReportsByIds(trx, reportIds)) assertDraft(report);
        await deleteReports(trx, reportIds);
    });
