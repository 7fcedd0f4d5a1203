import { formatCents } from "@cuebrief/domain/money";
import { calculateTotals, findPublishError } from "@cuebrief/domain/spend";
import { hasSameScope } from "./draftActions.js";

const describeOverspend = (campaign, draft, otherReports) => {
    const now = new Date();
    const asPublished = [...otherReports, draft].map((report) => ({
        ...report,
        status: "published",
        published_at: report.published_at ?? now,
    }));
    const { spent_cents } = calculateTotals(campaign, asPublished);
    return (
        spent_cents > campaign.ad_budget_cents &&
        `This brings its spend to ${formatCents(spent_cents)}, ` +
            `over its ${formatCents(campaign.ad_budget_cents)} budget.`
    );
};

const describeReplacement = (draft, otherReports) => {
    const replaced = otherReports.find(
        (report) => report.status === "published" && hasSameScope(report, draft),
    );
    return replaced && `Once published, it replaces “${replaced.title}” in the artist's totals.`;
};

const listLosses = (report, changes, { hasDays, hasRegions }) => [
    changes.spend_cents < report.spend_cents &&
        `Its draft has more spend, ${formatCents(report.spend_cents)}. Check that this file is newer.`,
    report.has_days &&
        changes.by_day &&
        !hasDays &&
        "Its draft loses the chart by day, which no longer adds up. Import a file by day next.",
    report.has_regions &&
        changes.by_region &&
        !hasRegions &&
        "Its draft loses the regions, which no longer add up. Import a file by region next.",
];

/** Lists what staff should check before they confirm a planned draft. None of it blocks the import. */
export const listDraftWarnings = (plan, reports, adExport) => {
    const { campaign, adCampaigns, report, changes } = plan;
    if (!changes) return [];
    const draft = { id: "", ...report, ...changes, created_at: new Date() };
    const otherReports = reports.filter((other) => other !== report);
    return [
        !campaign.work_started && "This campaign never started, so it should have no ad results.",
        findPublishError(campaign, draft, otherReports),
        describeReplacement(draft, otherReports),
        describeOverspend(campaign, draft, otherReports),
        ...new Set(adCampaigns.map(({ hint }) => hint)),
        ...(report ? listLosses(report, changes, adExport) : []),
    ].filter(Boolean);
};
