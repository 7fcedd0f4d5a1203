import { z } from "zod";
import { findPackageById } from "../briefForm.js";
import { DESTINATIONS } from "../destinations.js";
import { isPastDate } from "../guidance.js";
import {
    briefFieldsSchema,
    findPackageErrors,
    normalizeContentLink,
    normalizeLink,
} from "./campaigns.js";

const clipInputsSchema = z
    .array(
        z
            .string()
            .trim()
            .transform((text, ctx) => text && normalizeLink(text, {}, ctx)),
    )
    .overwrite((urls) => urls.filter(Boolean));

const formFieldsSchema = briefFieldsSchema.extend({
    preferred_start_date: briefFieldsSchema.shape.preferred_start_date.refine(
        (date) => !isPastDate(date),
        "That date has passed. Choose another, or clear it.",
    ),
    clip_urls: clipInputsSchema,
    artwork: z.array(z.object({ id: z.string() })),
});

// The form keeps the chosen goal while Spotify is selected, in case the destination changes back.
const applyFixedGoal = (values) => {
    const { goals } = DESTINATIONS[values.destination];
    return goals.includes(values.goal) ? values : { ...values, goal: goals[0] };
};

/** Converts the form's values to the API's brief, plus `artwork`. `packages` are the active ones. */
export const createBriefFormSchema = (packages) =>
    formFieldsSchema
        .superRefine(
            (values, ctx) => {
                const errors = findPackageErrors(
                    values,
                    findPackageById(packages, values.package_id),
                );
                for (const [name, message] of Object.entries(errors ?? {})) {
                    ctx.addIssue({ code: "custom", path: [name], message });
                }
            },
            // Step 2 needs this check while the fields of step 3 are still invalid.
            { when: ({ value }) => value.destination in DESTINATIONS },
        )
        .transform(applyFixedGoal)
        .transform(normalizeContentLink);
