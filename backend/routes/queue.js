import { optionQuerySchema } from "@cuebrief/domain/schemas/fields";
import { assignmentSchema, queueQuerySchema } from "@cuebrief/domain/schemas/queue";
import * as queue from "../controllers/queue.js";
import { campaignResource } from "./resources.js";

export default [
    {
        method: "get",
        path: "/staff/queue",
        summary: "List campaigns for staff, paid first and longest wait on top",
        access: "staff",
        query: queueQuerySchema,
        handler: queue.getQueue,
    },
    {
        method: "get",
        path: "/staff/queue/counts",
        summary: "Count the campaigns in each queue view and live status",
        access: "staff",
        handler: queue.getQueueCounts,
    },
    {
        method: "get",
        path: "/staff/campaigns/:id",
        summary: "Get a campaign with its owner, assignee and queue flags",
        access: "staff",
        resource: campaignResource,
        handler: queue.getStaffCampaign,
    },
    {
        method: "get",
        path: "/staff/assignees",
        summary: "List the staff who can be assigned a campaign",
        access: "staff",
        query: optionQuerySchema,
        handler: queue.getAssignees,
    },
    {
        method: "put",
        path: "/staff/campaigns/:id/assignee",
        summary: "Assign or unassign a campaign",
        access: "staff",
        resource: campaignResource,
        body: assignmentSchema,
        handler: queue.assignCampaign,
    },
];
