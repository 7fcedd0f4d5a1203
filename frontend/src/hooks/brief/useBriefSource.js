import { BLANK_FORM_VALUES, buildFormValues } from "@cuebrief/domain/briefForm";
import { useMemo } from "react";
import { useCampaignArtwork } from "../artwork";
import { useCampaign } from "../campaigns";
import { useReplacementLink } from "../requests";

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

    const replacementLink = useReplacementLink(campaign);
    const baseline = useMemo(() => {
        if (!campaign || !artwork) return BLANK_FORM_VALUES;
        const content_url = replacementLink ?? campaign.content_url;
        return buildFormValues({ ...campaign, content_url }, artwork, mode);
    }, [campaign, artwork, replacementLink, mode]);

    return { campaign, baseline, queries: enabled ? [campaignQuery, artworkQuery] : [] };
};
