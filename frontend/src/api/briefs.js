import { pickChangedFields } from "@cuebrief/domain/briefForm";
import { isAwaitingPayment } from "@cuebrief/domain/statuses";
import { api } from "./client";

const matchesBrief = (campaign, brief) =>
    Object.keys(pickChangedFields(brief, campaign)).length === 0;

const listIds = (images) => images.map(({ id }) => id);

const putArtwork = (campaign, artwork) =>
    api.put(`/campaigns/${campaign.id}/artwork`, { artwork_ids: listIds(artwork) });

const putBrief = async ({ id, brief_version }, brief) => {
    try {
        await api.put(`/campaigns/${id}`, { ...brief, brief_version });
    } catch (error) {
        if (error.status !== 409) throw error;
        // A retry conflicts with its own first attempt if only that attempt's response was lost.
        const current = await api.get(`/campaigns/${id}`);
        if (current.brief_version === brief_version || !matchesBrief(current, brief)) throw error;
    }
};

/** Creates a campaign from the form's parsed `values`. Safe to repeat, also with changed values. */
export const sendNewBrief = async (values, idempotencyKey) => {
    const { artwork, ...brief } = values;
    const headers = { "Idempotency-Key": idempotencyKey };
    // A repeated key returns the campaign of the first attempt, as it is now.
    const campaign = await api.post("/campaigns", brief, { headers });
    const isUpToDate = matchesBrief(campaign, brief);

    if (!isAwaitingPayment(campaign)) {
        // It was paid or cancelled since, so a changed brief is a new campaign under a new key.
        return isUpToDate ? campaign : sendNewBrief(values, campaign.id);
    }
    if (!isUpToDate) await putBrief(campaign, brief);
    await putArtwork(campaign, artwork);
    return campaign;
};

/** Saves the form's parsed `values` over `campaign`, whose images were `loadedArtwork`. */
export const sendEditedBrief = async ({ artwork, ...brief }, campaign, loadedArtwork) => {
    await putBrief(campaign, brief);
    if (listIds(artwork).join() !== listIds(loadedArtwork).join()) {
        await putArtwork(campaign, artwork);
    }
    return campaign;
};
