import { paymentQuerySchema, paySchema } from "@cuebrief/domain/schemas/payments";
import express from "express";
import * as payments from "../controllers/payments.js";
import { campaignResource, paymentResource } from "./resources.js";

export default [
    {
        method: "post",
        path: "/campaigns/:id/pay",
        summary: "Start or resume a payment attempt",
        access: "artist",
        resource: campaignResource,
        body: paySchema,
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
