import { z } from "zod";
import { findFigureId } from "../figures.js";
import {
    adPlatformSchema,
    centsSchema,
    createTextSchema,
    dateSchema,
    idSchema,
    periodOrderCheck,
} from "./fields.js";

const MAX_REPORT_TITLE_LENGTH = 120;
export const MAX_REPORT_NOTES_LENGTH = 5_000;
export const MAX_CORRECTION_NOTE_LENGTH = 300;
export const MAX_METRIC_COUNT = 50;
export const MAX_BATCH_SIZE = 200;
const MAX_METRIC_VALUE = 1e12;

export const metricSchema = z
    .object(
        {
            label: createTextSchema({ maxLength: 80, requiredMessage: "Name the figure." }),
            value: z
                .number("Enter a number, like 12,400 or 3.5.")
                .min(-MAX_METRIC_VALUE, "That number is too small.")
                .max(MAX_METRIC_VALUE, "That number is too large."),
            unit: createTextSchema({ maxLength: 20 }),
        },
        "Give each figure a label and a value.",
    )
    .refine((metric) => metric.value >= 0 || !findFigureId(metric), {
        path: ["value"],
        message: "A count can't be negative.",
    })
    .transform(({ unit, ...metric }) => (unit ? { ...metric, unit } : metric));

export const reportNotesSchema = z.object({
    notes: createTextSchema({ maxLength: MAX_REPORT_NOTES_LENGTH, isMultiline: true }),
});

/** Builds a report's schema. `fields` are added to its own, or replace them. */
export const createReportSchema = (fields) =>
    z
        .object({
            title: createTextSchema({
                maxLength: MAX_REPORT_TITLE_LENGTH,
                requiredMessage: "Enter a title.",
            }),
            period_start: dateSchema,
            period_end: dateSchema,
            platform: adPlatformSchema.optional(),
            spend_cents: centsSchema.nullish(),
            metrics: z
                .array(metricSchema, "Send the figures as a list.")
                .max(MAX_METRIC_COUNT, `Add up to ${MAX_METRIC_COUNT} figures.`),
            ...reportNotesSchema.shape,
            ...fields,
        })
        .check(periodOrderCheck);

export const correctionNoteSchema = createTextSchema({ maxLength: MAX_CORRECTION_NOTE_LENGTH });

export const reportSchema = createReportSchema();

/**
 * An omitted `platform` or `spend_cents` keeps its stored value. `expected_status` is the status
 * that the editor saw, so that an edit to a draft never becomes an unintended correction.
 */
export const reportRevisionSchema = createReportSchema({
    correction_note: correctionNoteSchema,
    expected_status: z.enum(["draft", "published"]).optional(),
});

export const reportBatchSchema = z.object({
    ids: z
        .array(idSchema.toLowerCase(), "Choose at least one draft.")
        .overwrite((ids) => [...new Set(ids)])
        .min(1, "Choose at least one draft.")
        .max(MAX_BATCH_SIZE, `Choose up to ${MAX_BATCH_SIZE} reports at a time.`),
});
