import { billingProfileSchema } from "@cuebrief/domain/schemas/billing";
import * as billing from "../controllers/billing.js";

export default [
    {
        method: "get",
        path: "/billing",
        summary: "Get the billing profile, or null if none is saved",
        access: "artist",
        handler: billing.getBillingProfile,
    },
    {
        method: "put",
        path: "/billing",
        summary: "Replace the billing profile that later receipts show",
        access: "artist",
        body: billingProfileSchema,
        handler: billing.saveBillingProfile,
    },
];
