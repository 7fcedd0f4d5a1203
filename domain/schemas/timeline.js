import { z } from "zod";
import { statusSchema } from "./campaigns.js";
import { centsSchema, createTextSchema, dollarInputSchema } from "./fields.js";

export const MAX_NOTE_LENGTH = 2_000;

const noteTextSchema = createTextSchema({
    maxLength: MAX_NOTE_LENGTH,
    requiredMessage: "Write a note.",
    isMultiline: true,
});

export const noteSchema = z.object({ text: noteTextSchema });

/** What staff give with a transition or a decision: a note, and any refund due. */
export const outcomeSchema = z.object({
    note: noteTextSchema,
    refund_due_cents: centsSchema.optional(),
});

export const transitionSchema = outcomeSchema
    .extend({ to_status: statusSchema })
    .refine((body) => body.to_status === "completed" || body.refund_due_cents === undefined, {
        path: ["refund_due_cents"],
        message: "Enter a refund only when completing a campaign.",
    });

export const refundDueSchema = outcomeSchema.extend({ refund_due_cents: centsSchema });

export const refundDueFormSchema = outcomeSchema.extend({ refund_due_cents: dollarInputSchema });
