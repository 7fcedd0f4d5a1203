import { z } from "zod";
import { AD_PLATFORM_LABELS } from "../figures.js";
import { centsSchema, dateSchema, idSchema } from "./fields.js";

// No currency's unit is worth more, so a larger rate was entered the wrong way round.
const MAX_RATE = 5;
const RATE_MESSAGE = "Enter what one unit is worth in dollars, like 1.27 or 0.000061.";

const campaignIdSchema = idSchema.toLowerCase();

const rateSchema = z.number(RATE_MESSAGE).positive(RATE_MESSAGE).max(MAX_RATE, RATE_MESSAGE);

/** For forms: converts a typed rate. A rate has no thousands, so a comma is a decimal mark. */
export const rateInputSchema = z
    .string()
    .transform((text) => Number(text.replace(",", ".")))
    .pipe(rateSchema);

/** A null `campaign_id` skips the ad campaign whose `key` the preview gave. */
const matchSchema = z.object({ key: z.string(), campaign_id: campaignIdSchema.nullable() });

/**
 * What staff decide about a file. `campaign_id` limits the import to one campaign. The platform and
 * period apply only if the file has none. `spend_cents` is the whole file's spend in dollars, and
 * `rate` is dollars for one unit of its currency; they apply only if the file is not in dollars.
 */
const choicesSchema = z
    .object({
        campaign_id: campaignIdSchema.nullish(),
        platform: z.enum(Object.keys(AD_PLATFORM_LABELS), "Choose an ad platform.").nullish(),
        period_start: dateSchema.nullish(),
        period_end: dateSchema.nullish(),
        spend_cents: centsSchema.nullish(),
        rate: rateSchema.nullish(),
        matches: z.array(matchSchema).default([]),
    })
    .refine(
        ({ spend_cents, rate }) => !(spend_cents && rate),
        "Give the dollar amount or the rate, not both.",
    );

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
