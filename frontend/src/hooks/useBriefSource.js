import { BLANK_FORM_VALUES, buildFormValues } from "@cuebrief/domain/briefForm";
import { useMemo } from "react";
import { useCampaignArtwork } from "./artwork";
import { useCampaign } from "./campaigns";

/**
 * Loads the `baseline` values that the form starts from: blank without a `campaignId`, else that
 * campaign's, as buildFormValues gives them for `mode`. They are ready once all `queries` have data.
 */
export const useBriefSource = (campaignId, mode) => {
    const enabled = Boolean(campaignId);
    const campaignQuery = useCampaign(campaignId, { enabled });
    const artworkQuery = useCampaignArtwork(campaignId, { enabled });
    const campaign = campaignQuery.data;
    const artwork = artworkQuery.data;

    const baseline = useMemo(
        () => (campaign && artwork ? buildFormValues(campaign, artwork, mode) : BLANK_FORM_VALUES),
        [campaign, artwork, mode],
    );

    return { campaign, baseline, queries: enabled ? [campaignQuery, artworkQuery] : [] };
};
