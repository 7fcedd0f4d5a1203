import { z } from "zod";
import { MAX_ARTWORK_COUNT, TOO_MANY_IMAGES } from "../artwork.js";
import { idSchema } from "./fields.js";

// PostgreSQL returns ids in lower case, and the service compares them as strings.
const artworkIdSchema = idSchema.toLowerCase();

export const artworkSelectionSchema = z.object({
    artwork_ids: z
        .array(artworkIdSchema, "Choose the campaign's images.")
        .overwrite((ids) => [...new Set(ids)])
        .max(MAX_ARTWORK_COUNT, TOO_MANY_IMAGES),
});

export const artworkRemovalQuerySchema = z.object({ artwork_id: artworkIdSchema });
