import { MAX_ARTWORK_BYTES } from "@cuebrief/domain/artwork";
import {
    artworkRemovalQuerySchema,
    artworkSelectionSchema,
} from "@cuebrief/domain/schemas/artwork";
import { pageQuerySchema } from "@cuebrief/domain/schemas/fields";
import { ARTWORK_UPLOAD_LIMITS } from "../config/rateLimits.js";
import * as artwork from "../controllers/artwork.js";
import { limitRequests } from "../middleware/rateLimit.js";
import { findArtwork } from "../models/artwork.js";
import { campaignResource } from "./resources.js";

const imageResource = { name: "image", find: findArtwork };

export default [
    {
        method: "get",
        path: "/campaigns/:id/artwork",
        summary: "List a campaign's images, oldest first",
        access: "user",
        resource: campaignResource,
        query: pageQuerySchema,
        handler: artwork.getCampaignArtwork,
    },
    {
        method: "post",
        path: "/campaigns/:id/artwork",
        summary: "Upload an image and add it to a campaign",
        access: "artist",
        resource: campaignResource,
        maxFileBytes: MAX_ARTWORK_BYTES,
        rateLimit: limitRequests(ARTWORK_UPLOAD_LIMITS),
        handler: artwork.uploadCampaignArtwork,
    },
    {
        method: "put",
        path: "/campaigns/:id/artwork",
        summary: "Set a campaign's images from those that the account has uploaded",
        access: "artist",
        resource: campaignResource,
        body: artworkSelectionSchema,
        handler: artwork.setCampaignArtwork,
    },
    {
        method: "delete",
        path: "/campaigns/:id/artwork",
        summary: "Remove one image from a campaign",
        access: "artist",
        resource: campaignResource,
        query: artworkRemovalQuerySchema,
        handler: artwork.removeImage,
    },
    {
        method: "post",
        path: "/artwork",
        summary: "Upload an image for a brief that is not saved yet",
        access: "artist",
        maxFileBytes: MAX_ARTWORK_BYTES,
        rateLimit: limitRequests(ARTWORK_UPLOAD_LIMITS),
        handler: artwork.uploadDraftArtwork,
    },
    {
        method: "get",
        path: "/artwork/:id",
        summary: "Get an image at full size, as JPEG or PNG",
        access: "user",
        resource: imageResource,
        handler: artwork.getImage,
    },
    {
        method: "get",
        path: "/artwork/:id/thumbnail",
        summary: "Get an image's thumbnail, as WebP",
        access: "user",
        resource: imageResource,
        handler: artwork.getThumbnail,
    },
];
