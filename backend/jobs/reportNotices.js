import { formatPeriod } from "@cuebrief/domain/dates";
import { listHighlights, RESULTS_DISCLAIMER } from "@cuebrief/domain/reportText";
import { buildScreenPath } from "@cuebrief/domain/screenPaths";
import { listReportsByIds } from "../models/reports.js";
import { sendNotice } from "../services/mail/delivery.js";

const summarizeReport = (report) =>
    [
        `${report.title} (${formatPeriod(report.period_start, report.period_end)})`,
        ...listHighlights(report).map(({ label, value }) => `${label}: ${value}`),
    ].join("\n");

const buildReportLink = (report) => ({
    label: "Read the report",
    path: buildScreenPath("ReportView", report.id),
});

const buildReportMail = (report) => ({
    subject: `New report for “${report.campaign.title}”`,
    paragraphs: [
        "The team published a report on your campaign.",
        summarizeReport(report),
        report.notes,
        RESULTS_DISCLAIMER,
    ].filter(Boolean),
    link: buildReportLink(report),
});

const buildDigestMail = (reports) => ({
    subject: `${reports.length} new reports on your campaigns`,
    paragraphs: [
        ...reports.map((report) => `“${report.campaign.title}”\n${summarizeReport(report)}`),
        RESULTS_DISCLAIMER,
    ],
    link: { label: "Open your campaigns", path: buildScreenPath("Campaigns") },
});

/** `reportIds` belong to one artist and were published together. */
export const sendReportNotice = async (context, { reportIds }) => {
    const reports = await listReportsByIds(context.db, reportIds);
    // Deleting an account deletes its reports, but not its queued jobs.
    if (reports.length === 0) return;
    const mail = reports.length === 1 ? buildReportMail(reports[0]) : buildDigestMail(reports);
    await sendNotice(context, reports[0].user_id, mail);
};

export const sendCorrectionNotice = async (context, { reportId }) => {
    const [report] = await listReportsByIds(context.db, [reportId]);
    if (!report) return;
    await sendNotice(context, report.user_id, {
        subject: `Corrected report for “${report.campaign.title}”`,
        paragraphs: [
            "The team corrected a report on your campaign. If you saved its PDF, download it again.",
            report.correction_note,
            summarizeReport(report),
        ].filter(Boolean),
        link: buildReportLink(report),
    });
};
