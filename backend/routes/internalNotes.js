import { idempotencyHeadersSchema, pageQuerySchema } from "@cuebrief/domain/schemas/fields";
import { noteSchema } from "@cuebrief/domain/schemas/timeline";
import * as internalNotes from "../controllers/internalNotes.js";
import { campaignResource } from "./resources.js";

export default [
    {
        method: "get",
        path: "/staff/campaigns/:id/internal-notes",
        summary: "List a campaign's internal notes, newest first",
        access: "staff",
        resource: campaignResource,
        query: pageQuerySchema,
        handler: internalNotes.getInternalNotes,
    },
    {
        method: "post",
        path: "/staff/campaigns/:id/internal-notes",
        summary: "Add a note that only staff see",
        access: "staff",
        resource: campaignResource,
        headers: idempotencyHeadersSchema,
        body: noteSchema,
        handler: internalNotes.createInternalNote,
    },
];
