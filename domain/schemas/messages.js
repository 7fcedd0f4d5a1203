import { z } from "zod";
import { createTextSchema, idSchema, pageQuerySchema } from "./fields.js";

export const MAX_MESSAGE_LENGTH = 2_000;
export const MAX_REPLY_TITLE_LENGTH = 60;

const bodySchema = createTextSchema({
    maxLength: MAX_MESSAGE_LENGTH,
    requiredMessage: "Write a message.",
    isMultiline: true,
});

export const messageSchema = z.object({ body: bodySchema });

/** `message_id` is the newest message that the reader has seen. */
export const readMarkerSchema = z.object({ message_id: idSchema });

export const conversationQuerySchema = pageQuerySchema.extend({
    view: z.enum(["unread", "needs_reply", "mine"], "Choose a valid view.").optional(),
});

export const savedReplySchema = z.object({
    title: createTextSchema({
        maxLength: MAX_REPLY_TITLE_LENGTH,
        requiredMessage: "Enter a title.",
    }),
    body: bodySchema,
});
