// A measure is a report's spend or one of its figures. Its id is its key in a breakdown's rows.
import { FIGURES, readFigures, SUMMABLE_FIGURE_IDS } from "./figures.js";
import { formatCents } from "./money.js";
import { formatNumber } from "./numbers.js";

export const SPEND = "spend_cents";

export const SUMMABLE_MEASURES = [SPEND, ...SUMMABLE_FIGURE_IDS];

export const readMeasures = (report) => ({
    ...readFigures(report.metrics),
    [SPEND]: report.spend_cents,
});

export const hasMeasure = (measures, measure) => Number.isFinite(measures[measure]);

export const getMeasureLabel = (measure) =>
    measure === SPEND ? "Ad spend" : FIGURES[measure].label;

export const formatMeasure = (measure, value) =>
    measure === SPEND ? formatCents(value) : formatNumber(value);

export const formatReportedSpend = (cents) =>
    cents === null ? "Not reported" : formatCents(cents);

/** Keeps two significant digits of a cost under ten cents: 0.43 cents is "$0.0043". */
export const formatUnitCost = (cents) => {
    if (cents === 0 || cents >= 10) return formatCents(cents);
    const dollars = cents / 100;
    const decimalCount = 1 - Math.floor(Math.log10(dollars));
    return `$${dollars.toFixed(decimalCount)}`;
};
