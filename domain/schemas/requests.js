import { z } from "zod";
import { REQUEST_KIND_LABELS } from "../requests.js";
import { normalizeLink } from "./campaigns.js";
import { createTextSchema } from "./fields.js";
import { outcomeSchema } from "./timeline.js";

export const MAX_REQUEST_LENGTH = 2_000;

export const requestSchema = z
    .object({
        kind: z.enum(Object.keys(REQUEST_KIND_LABELS), "Choose a change or a stop."),
        text: createTextSchema({
            maxLength: MAX_REQUEST_LENGTH,
            requiredMessage: "Write a few words for the team.",
            isMultiline: true,
        }),
        content_url: z.string("Paste the new link.").trim().nullish(),
    })
    .refine(({ kind, content_url }) => kind === "change" || !content_url, {
        path: ["content_url"],
        message: "Only a change can have a new link.",
    });

/** For the form: also checks a new link against the campaign's `destination`. */
export const createRequestFormSchema = (destination) =>
    requestSchema.transform(({ content_url, ...request }, ctx) => {
        const options = { destination, path: ["content_url"] };
        return { ...request, content_url: content_url && normalizeLink(content_url, options, ctx) };
    });

export const decisionSchema = outcomeSchema.extend({
    accept: z.boolean("Choose to accept or decline."),
});
