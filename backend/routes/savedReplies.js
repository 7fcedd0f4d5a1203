import { searchQuerySchema } from "@cuebrief/domain/schemas/fields";
import { savedReplySchema } from "@cuebrief/domain/schemas/messages";
import * as savedReplies from "../controllers/savedReplies.js";
import { findSavedReply } from "../models/savedReplies.js";

const replyResource = { name: "reply", find: findSavedReply };

export default [
    {
        method: "get",
        path: "/staff/saved-replies",
        summary: "List the team's saved replies by title",
        access: "staff",
        query: searchQuerySchema,
        handler: savedReplies.getSavedReplies,
    },
    {
        method: "post",
        path: "/staff/saved-replies",
        summary: "Create a saved reply",
        access: "staff",
        body: savedReplySchema,
        handler: savedReplies.createSavedReply,
    },
    {
        method: "put",
        path: "/staff/saved-replies/:id",
        summary: "Replace a saved reply",
        access: "staff",
        resource: replyResource,
        body: savedReplySchema,
        handler: savedReplies.editSavedReply,
    },
    {
        method: "delete",
        path: "/staff/saved-replies/:id",
        summary: "Delete a saved reply",
        access: "staff",
        resource: replyResource,
        handler: savedReplies.removeSavedReply,
    },
];
