import { z } from "zod";
import {
    adPlatformSchema,
    centsSchema,
    dateSchema,
    dollarInputSchema,
    idSchema,
    periodOrderCheck,
} from "./fields.js";

// No currency's unit is worth more, so a larger rate was entered the wrong way round.
const MAX_RATE = 5;
const RATE_MESSAGE = "Enter what one unit is worth in dollars, like 1.27 or 0.000061.";

const campaignIdSchema = idSchema.toLowerCase();

const rateSchema = z.number(RATE_MESSAGE).positive(RATE_MESSAGE).max(MAX_RATE, RATE_MESSAGE);

// A rate has no thousands, so a comma in it is a decimal mark.
const rateInputSchema = z
    .string()
    .transform((text) => Number(text.replace(",", ".")))
    .pipe(rateSchema);

// "0.0" counts as empty, so that typing 0.000061 shows no error along the way.
const allowEmptyInput = (inputSchema) =>
    z
        .string()
        .transform((text) => (/^[\s0.,]*$/.test(text) ? null : text))
        .pipe(inputSchema.nullable());

/**
 * Builds the schema of what a file does not say; `fields` are added or replace its own.
 * `spend_cents` is the whole file's spend, and `rate` is dollars for one unit of its currency.
 */
const createDetailsSchema = (fields) =>
    z
        .object({
            platform: adPlatformSchema.nullish(),
            period_start: dateSchema.nullish(),
            period_end: dateSchema.nullish(),
            spend_cents: centsSchema.nullish(),
            rate: rateSchema.nullish(),
            ...fields,
        })
        .check(periodOrderCheck)
        .refine(
            ({ spend_cents, rate }) => !(spend_cents && rate),
            "Give the dollar amount or the rate, not both.",
        );

export const importDetailsFormSchema = createDetailsSchema({
    spend_cents: allowEmptyInput(dollarInputSchema),
    rate: allowEmptyInput(rateInputSchema),
});

/** A null `campaign_id` skips the ad campaign whose `key` the preview gave. */
const matchSchema = z.object({ key: z.string(), campaign_id: campaignIdSchema.nullable() });

/** `campaign_id` limits the import to one campaign. */
const choicesSchema = createDetailsSchema({
    campaign_id: campaignIdSchema.nullish(),
    matches: z.array(matchSchema).default([]),
});

const parseJson = (text, ctx) => {
    try {
        return JSON.parse(text);
    } catch {
        ctx.issues.push({ code: "custom", message: "choices must be JSON.", input: text });
        return z.NEVER;
    }
};

/** The multipart fields beside `file`. */
export const importRequestSchema = z.object({
    choices: z.string().default("{}").transform(parseJson).pipe(choicesSchema),
});
