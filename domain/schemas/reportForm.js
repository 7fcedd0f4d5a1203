// The report form holds numbers as typed text. These convert between it and the API's body.
import { z } from "zod";
import { formatIsoDate, getToday } from "../dates.js";
import { DEFAULT_AD_PLATFORMS, FIGURES, findFigureId, RESULT_FIGURE_IDS } from "../figures.js";
import { formatCentsAsDecimal } from "../money.js";
import { parseTypedNumber } from "../typedNumbers.js";
import { dollarInputSchema } from "./fields.js";
import { correctionNoteSchema, createReportSchema, metricSchema } from "./reports.js";

const SPEND_LABEL = /^(?:(?:ad|total|amount) )?(?:spend|spent|cost)$/i;

const spendInputSchema = z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(dollarInputSchema.nullable());

const typedMetricSchema = metricSchema
    .refine(({ label }) => !SPEND_LABEL.test(label), {
        path: ["label"],
        message: "Enter this under Ad spend, so that it counts against the budget.",
    })
    .refine((metric) => Number.isInteger(metric.value) || !findFigureId(metric), {
        path: ["value"],
        message: "Enter a whole number, like 12,400.",
    });

/** Returns null for a row left blank: its figure is absent from the report, not zero. */
const parseMetricRow = (row) => {
    const isCount = Boolean(findFigureId(row));
    if (!row.value.trim() && (isCount || !row.label.trim())) return null;
    const [symbol = ""] = row.value.match(/[%$]/) ?? [];
    return {
        label: row.label,
        value: parseTypedNumber(row.value.replace(symbol, ""), { isCount }),
        unit: row.unit || symbol,
    };
};

const metricRowSchema = z
    .object({ label: z.string(), value: z.string(), unit: z.string() })
    .transform(parseMetricRow)
    .pipe(typedMetricSchema.nullable());

export const reportFormSchema = createReportSchema({
    spend_cents: spendInputSchema,
    metrics: z.array(metricRowSchema).transform((metrics) => metrics.filter(Boolean)),
    correction_note: correctionNoteSchema,
});

export const buildMetricRow = ({ label = "", value = "", unit = "" }) => ({
    label,
    value: String(value),
    unit,
});

export const buildReportFormValues = (report) => ({
    title: report.title,
    period_start: report.period_start,
    period_end: report.period_end,
    platform: report.platform,
    spend_cents: report.spend_cents === null ? "" : formatCentsAsDecimal(report.spend_cents),
    metrics: report.metrics.map(buildMetricRow),
    notes: report.notes,
    correction_note: "",
});

/** Covers the run so far, with blank rows for the goal's result and impressions. */
export const buildNewReportFormValues = (campaign) =>
    buildReportFormValues({
        title: "",
        period_start: formatIsoDate(campaign.started_at ?? getToday()),
        period_end:
            campaign.status === "completed"
                ? formatIsoDate(campaign.status_changed_at)
                : getToday(),
        platform: DEFAULT_AD_PLATFORMS[campaign.destination],
        spend_cents: null,
        metrics: [FIGURES[RESULT_FIGURE_IDS[campaign.goal]], FIGURES.impressions],
        notes: "",
    });
