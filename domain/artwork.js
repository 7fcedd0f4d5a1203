import { isAwaitingPayment, LIVE_STATUSES } from "./statuses.js";
import { MEGABYTE } from "./uploads.js";

export const MAX_ARTWORK_BYTES = 10 * MEGABYTE;
export const MAX_ARTWORK_COUNT = 5;

export const TOO_MANY_IMAGES = `A campaign can have up to ${MAX_ARTWORK_COUNT} images.`;

export const canAddArtwork = (campaign) =>
    isAwaitingPayment(campaign) || LIVE_STATUSES.includes(campaign.status);

/** A paid brief is never rewritten, so the images that it had at payment stay. */
export const canRemoveArtwork = (campaign, image) =>
    isAwaitingPayment(campaign) || (canAddArtwork(campaign) && image.added_after_payment);
