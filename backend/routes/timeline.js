import { pageQuerySchema } from "@cuebrief/domain/schemas/fields";
import { noteSchema, transitionSchema } from "@cuebrief/domain/schemas/timeline";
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
        method: "post",
        path: "/staff/campaigns/:id/notes",
        summary: "Add a timeline note that the artist sees",
        access: "staff",
        resource: campaignResource,
        body: noteSchema,
        handler: timeline.createTimelineNote,
    },
];
