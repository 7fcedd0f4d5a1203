import { entryQuerySchema, periodQuerySchema } from "@cuebrief/domain/schemas/accounting";
import { pageQuerySchema } from "@cuebrief/domain/schemas/fields";
import * as accounting from "../controllers/accounting.js";

export default [
    {
        method: "get",
        path: "/staff/accounting/totals",
        summary: "Total a period's budgets, fees, refunds and chargebacks",
        access: "staff",
        query: periodQuerySchema,
        handler: accounting.getTotals,
    },
    {
        method: "get",
        path: "/staff/accounting/entries",
        summary: "List a period's accounting entries, newest first",
        access: "staff",
        query: entryQuerySchema,
        handler: accounting.getEntries,
    },
    {
        method: "get",
        path: "/staff/accounting/export",
        summary: "Download a period's accounting entries as CSV",
        access: "staff",
        query: periodQuerySchema,
        handler: accounting.exportEntries,
    },
    {
        method: "get",
        path: "/staff/accounting/alerts",
        summary: "List open disputes and unexpected charges, oldest first",
        access: "staff",
        query: pageQuerySchema,
        handler: accounting.getAlerts,
    },
];
