import { idempotencyHeadersSchema, pageQuerySchema } from "@cuebrief/domain/schemas/fields";
import {
    reportBatchSchema,
    reportNotesSchema,
    reportRevisionSchema,
    reportSchema,
} from "@cuebrief/domain/schemas/reports";
import { PDF_LIMITS } from "../config/rateLimits.js";
import * as reports from "../controllers/reports.js";
import { limitRequests } from "../middleware/rateLimit.js";
import { findReport } from "../models/reports.js";
import { campaignResource } from "./resources.js";

const reportResource = { name: "report", find: findReport };

export default [
    {
        method: "get",
        path: "/campaigns/:id/budget",
        summary: "Get a campaign's budget, spend and remainder, from published reports",
        access: "user",
        resource: campaignResource,
        handler: reports.getBudget,
    },
    {
        method: "get",
        path: "/campaigns/:id/reports",
        summary: "List a campaign's reports, latest period first; only staff see drafts",
        access: "user",
        resource: campaignResource,
        query: pageQuerySchema,
        handler: reports.getCampaignReports,
    },
    {
        method: "get",
        path: "/reports/:id",
        summary: "Get a report with its breakdowns",
        access: "user",
        resource: reportResource,
        handler: reports.getReport,
    },
    {
        method: "get",
        path: "/reports/:id/pdf",
        summary: "Download a report as a PDF",
        access: "user",
        resource: reportResource,
        rateLimit: limitRequests(PDF_LIMITS),
        handler: reports.downloadReport,
    },
    {
        method: "get",
        path: "/staff/report-drafts",
        summary: "List every campaign's draft reports, newest first",
        access: "staff",
        query: pageQuerySchema,
        handler: reports.getDrafts,
    },
    {
        method: "post",
        path: "/staff/report-drafts/publish",
        summary: "Publish several drafts, all or none",
        access: "staff",
        body: reportBatchSchema,
        handler: reports.publishDrafts,
    },
    {
        method: "post",
        path: "/staff/report-drafts/delete",
        summary: "Delete several drafts, all or none",
        access: "staff",
        body: reportBatchSchema,
        handler: reports.deleteDrafts,
    },
    {
        method: "post",
        path: "/staff/campaigns/:id/reports",
        summary: "Create a draft report",
        access: "staff",
        resource: campaignResource,
        headers: idempotencyHeadersSchema,
        body: reportSchema,
        handler: reports.createDraft,
    },
    {
        method: "put",
        path: "/staff/reports/:id",
        summary: "Edit a draft, or correct a published report",
        access: "staff",
        resource: reportResource,
        body: reportRevisionSchema,
        handler: reports.editReport,
    },
    {
        method: "put",
        path: "/staff/reports/:id/notes",
        summary: "Replace a draft's notes",
        access: "staff",
        resource: reportResource,
        body: reportNotesSchema,
        handler: reports.editDraftNotes,
    },
    {
        method: "delete",
        path: "/staff/reports/:id",
        summary: "Delete a draft",
        access: "staff",
        resource: reportResource,
        handler: reports.deleteDraft,
    },
    {
        method: "post",
        path: "/staff/reports/:id/publish",
        summary: "Publish a draft",
        access: "staff",
        resource: reportResource,
        handler: reports.publishDraft,
    },
];
