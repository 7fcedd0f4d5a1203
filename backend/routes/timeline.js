import { idempotencyHeadersSchema, pageQuerySchema } from "@cuebrief/domain/schemas/fields";
import { noteSchema, refundDueSchema, transitionSchema } from "@cuebrief/domain/schemas/timeline";
import * as timeline from "../controllers/timeline.js";
import { campaignResource } from "./resources.js";

export default [
    {
        method: "get",
        path: "/campaigns/:id/timeline",
        summary: "List a campaign's timeline, oldest first",
        access: "user",
        resource: campaignResource,
        query: pageQuerySchema,
        handler: timeline.getTimeline,
    },
    {
        method: "post",
        path: "/staff/campaigns/:id/transition",
        summary: "Change a campaign's status, with a note",
        access: "staff",
        resource: campaignResource,
        body: transitionSchema,
        handler: timeline.transitionCampaign,
    },
    {
        method: "put",
        path: "/staff/campaigns/:id/refund-due",
        summary: "Correct the total refund due on a completed or stopped campaign",
        access: "staff",
        resource: campaignResource,
        body: refundDueSchema,
        handler: timeline.editRefundDue,
    },
    {
        method: "post",
        path: "/staff/campaigns/:id/notes",
        summary: "Add a timeline note that the artist sees",
        access: "staff",
        resource: campaignResource,
        headers: idempotencyHeadersSchema,
        body: noteSchema,
        handler: timeline.createTimelineNote,
    },
];
