import { z } from "zod";
import { statusSchema } from "./campaigns.js";
import { createTextSchema } from "./fields.js";

export const MAX_NOTE_LENGTH = 2_000;

export const noteTextSchema = createTextSchema({
    maxLength: MAX_NOTE_LENGTH,
    requiredMessage: "Write a note.",
    isMultiline: true,
});

export const noteSchema = z.object({ text: noteTextSchema });

export const transitionSchema = z.object({ to_status: statusSchema, note: noteTextSchema });
