import {
    canAddArtwork,
    canRemoveArtwork,
    MAX_ARTWORK_COUNT,
    TOO_MANY_IMAGES,
} from "@cuebrief/domain/artwork";
import { isAwaitingPayment } from "@cuebrief/domain/statuses";
import { ConflictError, ValidationError } from "../../errors.js";
import {
    deleteArtworkIfUnused,
    deleteExcessArtwork,
    findArtwork,
    lockUserArtwork,
    upsertArtwork,
} from "../../models/artwork.js";
import {
    deleteCampaignArtwork,
    insertCampaignArtwork,
    selectCampaignArtwork,
} from "../../models/campaignArtwork.js";
import { lockCampaign } from "../../models/campaigns.js";
import { addTimelineNote } from "../timeline.js";
import { convertUpload } from "./conversionPool.js";

/** Locks a campaign whose artwork can still change. Returns it with its current `images`. */
const lockCampaignArtwork = async (trx, campaignId) => {
    const campaign = await lockCampaign(trx, campaignId);
    if (!canAddArtwork(campaign)) {
        throw new ConflictError("This campaign has ended, so its artwork can't be changed.");
    }
    await lockUserArtwork(trx, campaign.user_id);
    return { campaign, images: await selectCampaignArtwork(trx, campaignId) };
};

const recordChangeIfPaid = async (trx, campaign, text) => {
    if (isAwaitingPayment(campaign)) return;
    await addTimelineNote(trx, campaign.id, { text, authorId: campaign.user_id });
};

const attachImage = async (trx, campaign, artworkId) => {
    const image = await findArtwork(trx, artworkId);
    if (image?.user_id !== campaign.user_id) {
        throw new ValidationError({
            artwork_ids: "An image is no longer available. Remove it, then add it again.",
        });
    }
    await insertCampaignArtwork(trx, {
        campaign_id: campaign.id,
        artwork_id: artworkId,
        added_after_payment: !isAwaitingPayment(campaign),
    });
    await recordChangeIfPaid(trx, campaign, "Added an image to the artwork.");
};

const detachImage = async (trx, campaign, image) => {
    if (!canRemoveArtwork(campaign, image)) {
        throw new ConflictError(
            "That image is part of the paid brief. Ask for a change if it shouldn't be used.",
        );
    }
    await deleteCampaignArtwork(trx, campaign.id, image.id);
    await deleteArtworkIfUnused(trx, image.id);
    await recordChangeIfPaid(trx, campaign, "Removed an image that was added after payment.");
};

/** Stores an image for a brief that is not saved yet. */
export const saveDraftArtwork = async ({ db }, userId, fileBytes) => {
    const fields = await convertUpload(fileBytes);
    return db.transaction(async (trx) => {
        await lockUserArtwork(trx, userId);
        const image = await upsertArtwork(trx, { ...fields, user_id: userId });
        await deleteExcessArtwork(trx, userId);
        return image;
    });
};

export const addCampaignArtwork = async ({ db }, campaignId, fileBytes) => {
    const fields = await convertUpload(fileBytes);
    return db.transaction(async (trx) => {
        const { campaign, images } = await lockCampaignArtwork(trx, campaignId);
        const image = await upsertArtwork(trx, { ...fields, user_id: campaign.user_id });
        if (images.some(({ id }) => id === image.id)) return image;
        if (images.length >= MAX_ARTWORK_COUNT) throw new ConflictError(TOO_MANY_IMAGES);
        await attachImage(trx, campaign, image.id);
        return image;
    });
};

export const replaceCampaignArtwork = ({ db }, campaignId, artworkIds) =>
    db.transaction(async (trx) => {
        const { campaign, images } = await lockCampaignArtwork(trx, campaignId);
        const removedImages = images.filter((image) => !artworkIds.includes(image.id));
        const addedIds = artworkIds.filter((id) => !images.some((image) => image.id === id));
        for (const image of removedImages) await detachImage(trx, campaign, image);
        for (const id of addedIds) await attachImage(trx, campaign, id);
    });

export const removeCampaignArtwork = ({ db }, campaignId, artworkId) =>
    db.transaction(async (trx) => {
        const { campaign, images } = await lockCampaignArtwork(trx, campaignId);
        const image = images.find(({ id }) => id === artworkId);
        if (image) await detachImage(trx, campaign, image);
    });
