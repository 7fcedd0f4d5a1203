import { z } from "zod";
import { COUNTRY_CODES } from "../countries.js";
import { AD_PLATFORM_LABELS } from "../figures.js";
import { formatCents, parseDollars } from "../money.js";
import { formatNumber } from "../numbers.js";

const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
const OPTION_PAGE_SIZE = 1_000;
// The card processor's largest amount.
const MAX_AMOUNT_CENTS = 99_999_999;
// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

/**
 * Builds the schema of a trimmed text field. Like PostgreSQL, zod counts `maxLength` in code
 * points. Without a `requiredMessage` the field is optional and defaults to "".
 */
export const createTextSchema = ({ maxLength, requiredMessage, isMultiline = false }) => {
    const schema = z
        .string(requiredMessage ?? "Enter text.")
        .overwrite((text) => (isMultiline ? text : text.replace(/\s+/g, " ")).trim())
        .max(maxLength, `Use ${formatNumber(maxLength)} characters or fewer.`)
        .refine(
            (text) => !UNSTORABLE_CHARACTER.test(text),
            "This text has a character that can't be saved. Type it again instead of pasting.",
        );
    return requiredMessage
        ? schema.min(1, requiredMessage)
        : schema.nullish().transform((text) => text ?? "");
};

/** Counts `text` as createTextSchema does, for the counter under an input. */
export const countCharacters = (text) => [...text.trim()].length;

export const idSchema = z.guid("That isn't a valid id.");

export const emailSchema = z
    .string("Enter an email address.")
    .trim()
    .toLowerCase()
    .max(254, "That email address is too long.")
    .pipe(z.email("Enter an email address like name@example.com."));

export const countrySchema = z
    .string("Choose a country.")
    .trim()
    .toUpperCase()
    .pipe(z.enum(COUNTRY_CODES, "Choose a country from the list."));

export const dateSchema = z.iso
    .date("Choose a valid date.")
    .refine((date) => date.startsWith("20"), "Choose a date between 2000 and 2099.");

/** For `.check()` on an object: `period_end` is not before `period_start`. Either may be absent. */
export const periodOrderCheck = z.refine(
    ({ period_start, period_end }) => !(period_start > period_end),
    {
        path: ["period_end"],
        message: "The last day can't be before the first.",
    },
);

export const adPlatformSchema = z.enum(Object.keys(AD_PLATFORM_LABELS), "Choose an ad platform.");

export const centsSchema = z
    .int("Enter an amount like 25.00.")
    .min(0, "The amount can't be negative.")
    .max(MAX_AMOUNT_CENTS, `The amount can't be more than ${formatCents(MAX_AMOUNT_CENTS)}.`);

/** For forms: converts a typed dollar amount to cents. */
export const dollarInputSchema = z.string().transform(parseDollars).pipe(centsSchema);

const createPageQuerySchema = (defaultSize, maxSize) =>
    z.object({
        cursor: z.string().max(512).optional(),
        limit: z.coerce
            .number("limit must be a number.")
            .int("limit must be an integer.")
            .min(1, "limit must be at least 1.")
            .overwrite((limit) => Math.min(limit, maxSize))
            .default(defaultSize),
    });

export const pageQuerySchema = createPageQuerySchema(DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE);

/** For the options of a picker, which the app reads as one page. */
export const optionQuerySchema = createPageQuerySchema(OPTION_PAGE_SIZE, OPTION_PAGE_SIZE);

export const MAX_SEARCH_LENGTH = 254;

export const searchQuerySchema = pageQuerySchema.extend({
    q: createTextSchema({ maxLength: MAX_SEARCH_LENGTH }),
});

export const idempotencyHeadersSchema = z.object({
    "idempotency-key": z.string().min(1).max(255).optional(),
});
