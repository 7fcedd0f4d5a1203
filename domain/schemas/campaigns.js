import { z } from "zod";
import { DESTINATION_IDS, DESTINATIONS, GOAL_IDS } from "../destinations.js";
import { checkLink } from "../links.js";
import { STATUS_IDS } from "../statuses.js";
import { countrySchema, createTextSchema, dateSchema, searchQuerySchema } from "./fields.js";

export const MAX_TITLE_LENGTH = 80;
const MAX_NAME_LENGTH = 80;
export const MAX_AUDIENCE_NOTES_LENGTH = 1_000;
export const MAX_AD_TEXT_LENGTH = 500;
export const MAX_COUNTRY_COUNT = 30;
export const MAX_CLIP_COUNT = 5;

/** For use in a zod transform: returns the normalized link, or reports its error at `path`. */
export const normalizeLink = (text, { destination, path = [] }, ctx) => {
    const { url, error } = checkLink(text, destination);
    if (error) ctx.issues.push({ code: "custom", message: error, path, input: text });
    return url;
};

const countriesSchema = z
    .array(countrySchema, "Choose at least one country.")
    .overwrite((codes) => [...new Set(codes)])
    .min(1, "Choose at least one country.")
    .max(MAX_COUNTRY_COUNT, `Choose up to ${MAX_COUNTRY_COUNT} countries.`);

const clipUrlsSchema = z
    .array(z.string("Paste a link.").transform((text, ctx) => normalizeLink(text, {}, ctx)))
    .max(MAX_CLIP_COUNT, `Add up to ${MAX_CLIP_COUNT} clips.`);

export const briefFieldsSchema = z.object({
    destination: z.enum(DESTINATION_IDS, "Choose a destination."),
    content_url: z.string("Paste the link to promote."),
    goal: z.enum(GOAL_IDS, "Choose a goal."),
    package_id: createTextSchema({ maxLength: 80, requiredMessage: "Choose a package." }),
    duration_days: z.int("Enter the duration in whole days."),
    countries: countriesSchema,
    preferred_start_date: dateSchema.nullable().default(null),
    title: createTextSchema({ maxLength: MAX_TITLE_LENGTH, requiredMessage: "Enter a title." }),
    audience_notes: createTextSchema({ maxLength: MAX_AUDIENCE_NOTES_LENGTH, isMultiline: true }),
    artist_name: createTextSchema({ maxLength: MAX_NAME_LENGTH }),
    release_name: createTextSchema({ maxLength: MAX_NAME_LENGTH }),
    ad_text: createTextSchema({ maxLength: MAX_AD_TEXT_LENGTH, isMultiline: true }),
    clip_urls: clipUrlsSchema.default([]),
});

/** A zod transform that normalizes `content_url` for the brief's destination. */
export const normalizeContentLink = (brief, ctx) => {
    const options = { destination: brief.destination, path: ["content_url"] };
    return { ...brief, content_url: normalizeLink(brief.content_url, options, ctx) };
};

const addDestinationRules = (schema) =>
    schema
        .refine(({ destination, goal }) => DESTINATIONS[destination].goals.includes(goal), {
            path: ["goal"],
            message: "Spotify campaigns send traffic to your link, so the goal is link traffic.",
        })
        .transform(normalizeContentLink);

export const briefSchema = addDestinationRules(briefFieldsSchema);

/** `brief_version` is the version that the editor loaded; a stale one is a conflict. */
export const briefRevisionSchema = addDestinationRules(
    briefFieldsSchema.extend({ brief_version: z.int().optional() }),
);

/** Returns `{ field: message }` if `brief` does not fit `adPackage`, else null. */
export const findPackageErrors = (brief, adPackage) => {
    if (!adPackage?.active || adPackage.destination !== brief.destination) {
        const { label } = DESTINATIONS[brief.destination];
        return { package_id: `Choose one of the current ${label} packages.` };
    }
    const { min_days, max_days } = adPackage;
    if (brief.duration_days < min_days || brief.duration_days > max_days) {
        return { duration_days: `This package runs for ${min_days} to ${max_days} days.` };
    }
    return null;
};

export const statusSchema = z.enum(STATUS_IDS, "Choose a valid status.");

export const campaignQuerySchema = searchQuerySchema.extend({ status: statusSchema.optional() });
