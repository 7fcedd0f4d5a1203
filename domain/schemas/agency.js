import { z } from "zod";
import { DESTINATION_IDS } from "../destinations.js";
import { formatCents } from "../money.js";
import { calculatePrice } from "../pricing.js";
import {
    centsSchema,
    createTextSchema,
    dollarInputSchema,
    emailSchema,
    pageQuerySchema,
} from "./fields.js";

const MIN_BUDGET_CENTS = 100;
const MAX_DAY_COUNT = 365;
export const MAX_POLICY_LENGTH = 1_000;

const budgetSchema = centsSchema
    .min(MIN_BUDGET_CENTS, `Enter at least ${formatCents(MIN_BUDGET_CENTS)}.`)
    .refine(
        (cents) => centsSchema.safeParse(calculatePrice(cents).total_cents).success,
        "With the fee, this is more than one card payment can be. Enter a smaller budget.",
    );

export const budgetInputSchema = dollarInputSchema.pipe(budgetSchema);

const dayCountSchema = z
    .int("Enter whole days.")
    .min(1, "Enter at least 1 day.")
    .max(MAX_DAY_COUNT, `Enter ${MAX_DAY_COUNT} days or fewer.`);

const dayCountInputSchema = z.string().transform(Number).pipe(dayCountSchema);

const destinationSchema = z.enum(DESTINATION_IDS, "Choose a destination.");

/** A starter package has an id such as "youtube-200"; later ones have a UUID. */
export const packageIdSchema = z.string().regex(/^[\w-]{1,80}$/);

export const packageQuerySchema = pageQuerySchema.extend({
    destination: destinationSchema.optional(),
});

const packageFieldsSchema = z.object({
    destination: destinationSchema,
    name: createTextSchema({ maxLength: 60, requiredMessage: "Enter a name." }),
    ad_budget_cents: budgetSchema,
    min_days: dayCountSchema,
    max_days: dayCountSchema,
});

const addDurationRule = (schema) =>
    schema.refine(({ min_days, max_days }) => min_days <= max_days, {
        path: ["max_days"],
        message: "The longest run can't be below the shortest.",
    });

export const packageSchema = addDurationRule(packageFieldsSchema);

/** A package keeps its destination, so a revision may omit it. */
export const packageRevisionSchema = addDurationRule(
    packageFieldsSchema.partial({ destination: true }),
);

export const packageFormSchema = addDurationRule(
    packageFieldsSchema.extend({
        ad_budget_cents: budgetInputSchema,
        min_days: dayCountInputSchema,
        max_days: dayCountInputSchema,
    }),
);

export const businessDetailsSchema = z.object({
    name: createTextSchema({ maxLength: 120, requiredMessage: "Enter the business name." }),
    address: createTextSchema({ maxLength: 300, isMultiline: true }),
    tax_id: createTextSchema({ maxLength: 40 }),
    support_email: createTextSchema({ maxLength: 254 })
        .transform((text) => text || undefined)
        .pipe(emailSchema.default("")),
    unspent_budget_policy: createTextSchema({
        maxLength: MAX_POLICY_LENGTH,
        requiredMessage: "Say what happens to budget that you don't spend.",
        isMultiline: true,
    }),
});
