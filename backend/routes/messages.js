import { idempotencyHeadersSchema, pageQuerySchema } from "@cuebrief/domain/schemas/fields";
import {
    conversationQuerySchema,
    messageSchema,
    readMarkerSchema,
} from "@cuebrief/domain/schemas/messages";
import * as messages from "../controllers/messages.js";
import { findConversation } from "../models/conversations.js";
import { campaignResource } from "./resources.js";

const conversationResource = { name: "conversation", find: findConversation };

export default [
    {
        method: "get",
        path: "/conversations",
        summary: "List conversations: newest first, or longest wait first in the needs_reply view",
        access: "user",
        query: conversationQuerySchema,
        handler: messages.getConversations,
    },
    {
        method: "get",
        path: "/conversations/unread",
        summary: "Count the caller's unread messages, up to 100",
        access: "user",
        handler: messages.getUnreadTotal,
    },
    {
        method: "get",
        path: "/campaigns/:id/conversation",
        summary: "Get the summary of a campaign's conversation",
        access: "user",
        resource: conversationResource,
        handler: messages.getConversation,
    },
    {
        method: "get",
        path: "/campaigns/:id/messages",
        summary: "List the latest messages, oldest first; the cursor leads to earlier ones",
        access: "user",
        resource: campaignResource,
        query: pageQuerySchema,
        handler: messages.getMessages,
    },
    {
        method: "post",
        path: "/campaigns/:id/messages",
        summary: "Send a message",
        access: "user",
        resource: conversationResource,
        headers: idempotencyHeadersSchema,
        body: messageSchema,
        handler: messages.createMessage,
    },
    {
        method: "post",
        path: "/campaigns/:id/messages/read",
        summary: "Mark a thread read up to a message",
        access: "user",
        resource: campaignResource,
        body: readMarkerSchema,
        handler: messages.markRead,
    },
];
