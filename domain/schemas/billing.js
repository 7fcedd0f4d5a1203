import { z } from "zod";
import { countrySchema, createTextSchema } from "./fields.js";

export const billingProfileSchema = z.object({
    billing_name: createTextSchema({ maxLength: 120, requiredMessage: "Enter a billing name." }),
    country: countrySchema,
    tax_id: createTextSchema({ maxLength: 40 }).transform((taxId) => taxId || null),
});
