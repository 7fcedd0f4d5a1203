import { idempotencyHeadersSchema, pageQuerySchema } from "@cuebrief/domain/schemas/fields";
import { decisionSchema, requestSchema } from "@cuebrief/domain/schemas/requests";
import * as requests from "../controllers/requests.js";
import { findRequest } from "../models/campaignRequests.js";
import { campaignResource } from "./resources.js";

export default [
    {
        method: "get",
        path: "/campaigns/:id/requests",
        summary: "List a campaign's change and stop requests, newest first",
        access: "user",
        resource: campaignResource,
        query: pageQuerySchema,
        handler: requests.getRequests,
    },
    {
        method: "post",
        path: "/campaigns/:id/requests",
        summary: "Ask to change or stop a paid campaign",
        access: "artist",
        resource: campaignResource,
        headers: idempotencyHeadersSchema,
        body: requestSchema,
        handler: requests.createRequest,
    },
    {
        method: "post",
        path: "/staff/requests/:id/decision",
        summary: "Accept or decline a request; accepting a stop ends the campaign",
        access: "staff",
        resource: { name: "request", find: findRequest },
        body: decisionSchema,
        handler: requests.decideRequest,
    },
];
