// What a report says. Report View and the PDF both draw from here, so that they agree.
import { formatDate } from "./dates.js";
import {
    AD_PLATFORM_LABELS,
    FIGURES,
    findFigureId,
    RESULT_FIGURE_IDS,
    SUMMABLE_FIGURE_IDS,
} from "./figures.js";
import { formatSpend } from "./imports.js";
import {
    formatMeasure,
    formatUnitCost,
    getMeasureLabel,
    hasMeasure,
    readMeasures,
    SPEND,
} from "./measures.js";
import { formatCents } from "./money.js";
import { formatCount } from "./numbers.js";

export const RESULTS_DISCLAIMER =
    "Results depend on the content, the audience and the platform. Views, followers, streams " +
    "and earnings are not guaranteed. Reports are published by the team and are not live feeds.";

const metricFormat = new Intl.NumberFormat("en-US", { maximumFractionDigits: 6 });
const percentFormat = new Intl.NumberFormat("en-US", { maximumSignificantDigits: 2 });

const formatPercent = (fraction) => `${percentFormat.format(fraction * 100)}%`;

// Each divides a measure by impressions.
const RATES = [
    {
        measure: "views",
        label: "View rate",
        hint: "The share of impressions that became views.",
        formatRate: formatPercent,
    },
    {
        measure: "clicks",
        label: "Click rate",
        hint: "The share of impressions that became link clicks.",
        formatRate: formatPercent,
    },
    {
        measure: SPEND,
        label: "Cost per 1,000 impressions",
        hint: "What it cost to show your ad a thousand times.",
        formatRate: (cents) => formatUnitCost(cents * 1_000),
    },
];

const formatMetricValue = ({ value, unit }) => {
    const number = metricFormat.format(value);
    if (unit === "%") return `${number}%`;
    if (unit === "$") return `$${number}`;
    return unit ? `${number} ${unit}` : number;
};

export const getCostLabel = (figureId) => `Cost per ${FIGURES[figureId].noun}`;

/** Returns `{ label, value, hint? }` for the goal's result, the spend and their ratio, where stated. */
export const listHighlights = (report) => {
    const measures = readMeasures(report);
    const resultId = RESULT_FIGURE_IDS[report.campaign.goal];
    const highlights = [resultId, SPEND]
        .filter((measure) => hasMeasure(measures, measure))
        .map((measure) => ({
            label: getMeasureLabel(measure),
            value: formatMeasure(measure, measures[measure]),
        }));
    if (hasMeasure(measures, SPEND) && measures[resultId] > 0) {
        const value = formatUnitCost(measures[SPEND] / measures[resultId]);
        const hint = `Ad spend divided by ${getMeasureLabel(resultId).toLowerCase()}`;
        highlights.push({ label: getCostLabel(resultId), value, hint });
    }
    return highlights;
};

/** Returns `{ label, value, hint? }` for each metric, then for the rates computed from them. */
export const listMetricRows = (report) => {
    const measures = readMeasures(report);
    const metricRows = report.metrics.map((metric) => ({
        label: metric.label,
        value: formatMetricValue(metric),
        hint: FIGURES[findFigureId(metric)]?.explanation,
    }));
    const typedLabels = report.metrics.map(({ label }) => label.toLowerCase());
    const rateRows = RATES.filter(
        ({ measure, label }) =>
            measures.impressions > 0 &&
            hasMeasure(measures, measure) &&
            !typedLabels.includes(label.toLowerCase()),
    ).map(({ measure, label, hint, formatRate }) => ({
        label,
        value: formatRate(measures[measure] / measures.impressions),
        hint,
    }));
    return [...metricRows, ...rateRows];
};

/** Returns one line with the spend and the main figure: "$60.00 spent · 12,400 views". */
export const summarizeMeasures = (report) => {
    const measures = readMeasures(report);
    const figureId = [RESULT_FIGURE_IDS[report.campaign.goal], ...SUMMABLE_FIGURE_IDS].find((id) =>
        hasMeasure(measures, id),
    );
    const spend = hasMeasure(measures, SPEND)
        ? `${formatCents(measures[SPEND])} spent`
        : "No spend stated";
    return figureId
        ? `${spend} · ${formatCount(measures[figureId], FIGURES[figureId].noun)}`
        : spend;
};

export const formatRegionValue = ({ value, share }, measure) =>
    `${formatMeasure(measure, value)} (${formatPercent(share)})`;

export const describeSource = (report) => {
    if (report.source === "typed") return "The team typed these figures by hand.";
    const { platform, original_spend, original_currency, has_edited_figures } = report;
    return [
        `The team imported these figures from a ${AD_PLATFORM_LABELS[platform]} export.`,
        original_spend !== null &&
            `Its spend, ${formatSpend(original_spend, original_currency)}, was converted to US dollars.`,
        has_edited_figures && "Some figures were then edited by hand.",
    ]
        .filter(Boolean)
        .join(" ");
};

export const describeCorrection = ({ corrected_at, correction_note }) =>
    `The team corrected this report on ${formatDate(corrected_at)}. ${correction_note}`.trim();

export const describeReplacement = ({ title, measures }) => {
    const labels = measures.map((measure) => getMeasureLabel(measure).toLowerCase());
    // Hermes has no Intl.ListFormat.
    const list = labels.join(", ").replace(/, ([^,]+)$/, " and $1");
    return `“${title}” also covers days in this period. Totals take ${list} from that report, so nothing counts twice.`;
};

export const buildReportFileName = ({ campaign, period_start, period_end }) =>
    `report-${campaign.reference}-${period_start}-to-${period_end}.pdf`;
