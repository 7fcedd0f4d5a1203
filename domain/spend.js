// Decides which of a campaign's reports count in totals. A measure is "spend_cents" or a figure id.
import { countDaysBetween, formatPeriod } from "./dates.js";
import { AD_PLATFORM_LABELS, readFigures } from "./figures.js";

const SPEND = "spend_cents";

const isOverlapping = (a, b) =>
    a.platform === b.platform && a.period_start <= b.period_end && b.period_start <= a.period_end;

const containsPeriod = (outer, inner) =>
    outer.period_start <= inner.period_start && inner.period_end <= outer.period_end;

const hasMeasure = (report, measure) => Number.isFinite(report[measure]);

const comparePrecedence = (a, b) =>
    b.dayCount - a.dayCount ||
    new Date(b.published_at) - new Date(a.published_at) ||
    // Reports published together share published_at.
    new Date(b.created_at) - new Date(a.created_at) ||
    a.id.localeCompare(b.id);

/** Returns the published reports with their figures as keys: longest period first, then latest. */
const rankPublishedReports = (reports) =>
    reports
        .filter(({ status }) => status === "published")
        .map((report) => ({
            ...report,
            ...readFigures(report.metrics),
            dayCount: countDaysBetween(report.period_start, report.period_end),
        }))
        .sort(comparePrecedence);

/**
 * Selects reports that state all of `measures` and share no day on one platform. Each measure has
 * its own selection, so a report replaces only the measures that it states.
 */
const selectCountedReports = (rankedReports, ...measures) => {
    const countedReports = [];
    for (const report of rankedReports) {
        const isCounted =
            measures.every((measure) => hasMeasure(report, measure)) &&
            !countedReports.some((countedReport) => isOverlapping(countedReport, report));
        if (isCounted) countedReports.push(report);
    }
    return countedReports;
};

const sumMeasure = (reports, measure) =>
    reports.length > 0 ? reports.reduce((total, report) => total + report[measure], 0) : null;

/**
 * `spent_cents` and `as_of`, the last day that it covers, are null until a published report states
 * spend. `remaining_cents` is the budget neither reported as spent nor returned; never negative.
 */
export const summarizeBudget = (campaign, reports) => {
    const { ad_budget_cents, refunded_cents, charged_back_cents } = campaign;
    const countedReports = selectCountedReports(rankPublishedReports(reports), SPEND);
    const spentCents = sumMeasure(countedReports, SPEND);
    const usedCents = (spentCents ?? 0) + refunded_cents + charged_back_cents;
    const periodEnds = countedReports.map(({ period_end }) => period_end);
    return {
        budget_cents: ad_budget_cents,
        spent_cents: spentCents,
        remaining_cents: Math.max(0, ad_budget_cents - usedCents),
        refunded_cents,
        as_of: periodEnds.sort().at(-1) ?? null,
    };
};

/** Returns why `report` cannot be published beside its campaign's `reports`, or null if it can. */
export const findOverlapError = (report, reports) => {
    const conflict = reports.find(
        (other) =>
            other.status === "published" &&
            other.id !== report.id &&
            hasMeasure(report, SPEND) &&
            hasMeasure(other, SPEND) &&
            isOverlapping(report, other) &&
            !containsPeriod(report, other) &&
            !containsPeriod(other, report),
    );
    if (!conflict) return null;
    const period = formatPeriod(conflict.period_start, conflict.period_end);
    return (
        `Its period partly overlaps “${conflict.title}” (${period}) on ` +
        `${AD_PLATFORM_LABELS[report.platform]}, so some spend would count twice. ` +
        "Use a period that covers all of that report's days or none of them."
    );
};
