// Decides which of a campaign's reports count in its totals.

import { countDaysBetween, formatPeriod } from "./dates.js";
import { AD_PLATFORM_LABELS, RESULT_FIGURE_IDS, SUMMABLE_FIGURE_IDS } from "./figures.js";
import { hasMeasure, readMeasures, SPEND, SUMMABLE_MEASURES } from "./measures.js";
import { getReturnedTotal, UNPAID_STATUSES } from "./statuses.js";

const isOverlapping = (a, b) =>
    a.platform === b.platform && a.period_start <= b.period_end && b.period_start <= a.period_end;

const containsPeriod = (outer, inner) =>
    outer.period_start <= inner.period_start && inner.period_end <= outer.period_end;

const comparePrecedence = (a, b) =>
    b.dayCount - a.dayCount ||
    new Date(b.published_at) - new Date(a.published_at) ||
    // Reports published together share published_at.
    new Date(b.created_at) - new Date(a.created_at) ||
    a.id.localeCompare(b.id);

/** Returns the published reports with their measures as keys: longest period first, then latest. */
const rankPublishedReports = (reports) =>
    reports
        .filter(({ status }) => status === "published")
        .map((report) => ({
            ...report,
            ...readMeasures(report),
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
    const { ad_budget_cents, refunded_cents } = campaign;
    const countedReports = selectCountedReports(rankPublishedReports(reports), SPEND);
    const spentCents = sumMeasure(countedReports, SPEND);
    const usedCents = (spentCents ?? 0) + getReturnedTotal(campaign);
    const periodEnds = countedReports.map(({ period_end }) => period_end);
    return {
        budget_cents: ad_budget_cents,
        spent_cents: spentCents,
        remaining_cents: Math.max(0, ad_budget_cents - usedCents),
        refunded_cents,
        as_of: periodEnds.sort().at(-1) ?? null,
    };
};

/** Totals a campaign's reports. A figure that no report states is absent from `figures`. */
export const calculateTotals = (campaign, reports) => {
    const rankedReports = rankPublishedReports(reports);
    const calculateTotal = (measure) =>
        sumMeasure(selectCountedReports(rankedReports, measure), measure);
    const figureEntries = SUMMABLE_FIGURE_IDS.map((id) => [id, calculateTotal(id)]);

    // Spend without its results, or results without their spend, would distort the cost per result.
    const resultId = RESULT_FIGURE_IDS[campaign.goal];
    const costedReports = selectCountedReports(rankedReports, SPEND, resultId);
    return {
        spent_cents: calculateTotal(SPEND),
        figures: Object.fromEntries(figureEntries.filter(([, total]) => total !== null)),
        result_spend_cents: sumMeasure(costedReports, SPEND),
        result_count: sumMeasure(costedReports, resultId),
    };
};

/** Maps the id of each replaced report to `{ id, title, measures }` of the report that counts. */
export const findReplacements = (reports) => {
    const rankedReports = rankPublishedReports(reports);
    const replacements = new Map();
    for (const measure of SUMMABLE_MEASURES) {
        const countedReports = selectCountedReports(rankedReports, measure);
        for (const report of rankedReports) {
            if (!hasMeasure(report, measure) || countedReports.includes(report)) continue;
            const { id, title } = countedReports.find((other) => isOverlapping(other, report));
            const replacement = replacements.get(report.id) ?? { id, title, measures: [] };
            if (replacement.id === id) replacement.measures.push(measure);
            replacements.set(report.id, replacement);
        }
    }
    return replacements;
};

/** Returns why `report` cannot be published beside the `reports` of `campaign`, or null if it can. */
export const findPublishError = (campaign, report, reports) => {
    if (!hasMeasure(report, SPEND)) return null;
    if (UNPAID_STATUSES.includes(campaign.status)) {
        return "The campaign hasn't been paid for, so it has no budget to spend.";
    }
    const conflict = reports.find(
        (other) =>
            other.status === "published" &&
            other.id !== report.id &&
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
