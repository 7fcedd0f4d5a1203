import { paymentQuerySchema, paySchema } from "@cuebrief/domain/schemas/payments";
import express from "express";
import { PAY_LIMITS, PDF_LIMITS } from "../config/rateLimits.js";
import * as payments from "../controllers/payments.js";
import { limitRequests } from "../middleware/rateLimit.js";
import { findPaymentDetails } from "../models/payments.js";
import { campaignResource } from "./resources.js";

const paymentResource = { name: "payment", find: findPaymentDetails };

export default [
    {
        method: "post",
        path: "/campaigns/:id/pay",
        summary: "Start or resume a payment attempt",
        access: "artist",
        resource: campaignResource,
        body: paySchema,
        rateLimit: limitRequests(PAY_LIMITS),
        handler: payments.payForCampaign,
    },
    {
        method: "get",
        path: "/payments",
        summary: "List payments, newest first",
        access: "user",
        query: paymentQuerySchema,
        handler: payments.getPayments,
    },
    {
        method: "get",
        path: "/payments/:id",
        summary: "Get a payment",
        access: "user",
        resource: paymentResource,
        handler: payments.getPayment,
    },
    {
        method: "get",
        path: "/payments/:id/receipt",
        summary: "Download a charged payment's receipt as a PDF",
        access: "user",
        resource: paymentResource,
        rateLimit: limitRequests(PDF_LIMITS),
        handler: payments.downloadReceipt,
    },
    {
        method: "post",
        path: "/payments/:id/abandon",
        summary: "Close a payment attempt, unless it was charged",
        access: "artist",
        resource: paymentResource,
        handler: payments.abandonPayment,
    },
    {
        method: "post",
        path: "/webhooks/payments",
        summary: "Receive a signed event from the card processor",
        access: "public",
        // The signature covers the exact bytes of the body.
        bodyParser: express.raw({ type: "*/*", limit: "1mb" }),
        handler: payments.receiveProcessorEvent,
    },
];
