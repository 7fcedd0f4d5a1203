import { api } from "../api/client";
import { useApiMutation } from "./useApiMutation";
import { useApiQuery } from "./useApiQuery";

// A campaign's images always fit in the first page.
export const useCampaignArtwork = (campaignId, options) =>
    useApiQuery(`/campaigns/${campaignId}/artwork`, options);

export const useRemoveArtwork = (campaignId, artworkId) =>
    useApiMutation(() => api.delete(`/campaigns/${campaignId}/artwork?artwork_id=${artworkId}`));
