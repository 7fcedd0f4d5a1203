import {
    briefRevisionSchema,
    briefSchema,
    campaignQuerySchema,
} from "@cuebrief/domain/schemas/campaigns";
import { idempotencyHeadersSchema } from "@cuebrief/domain/schemas/fields";
import * as campaigns from "../controllers/campaigns.js";
import { campaignResource } from "./resources.js";

export default [
    {
        method: "get",
        path: "/campaigns",
        summary: "List campaign cards, newest update first",
        access: "user",
        query: campaignQuerySchema,
        handler: campaigns.getCampaigns,
    },
    {
        method: "post",
        path: "/campaigns",
        summary: "Create a campaign that awaits payment",
        access: "artist",
        headers: idempotencyHeadersSchema,
        body: briefSchema,
        handler: campaigns.createCampaign,
    },
    {
        method: "get",
        path: "/campaigns/:id",
        summary: "Get a campaign",
        access: "user",
        resource: campaignResource,
        handler: campaigns.getCampaign,
    },
    {
        method: "put",
        path: "/campaigns/:id",
        summary: "Replace the brief of an unpaid campaign",
        access: "artist",
        resource: campaignResource,
        body: briefRevisionSchema,
        handler: campaigns.editCampaign,
    },
    {
        method: "post",
        path: "/campaigns/:id/cancel",
        summary: "Cancel an unpaid campaign",
        access: "artist",
        resource: campaignResource,
        handler: campaigns.cancelCampaign,
    },
];
