import { findReferences } from "@cuebrief/domain/references";
import { NotFoundError } from "../../errors.js";
import { listRememberedMatches } from "../../models/adCampaignMatches.js";
import { listCampaignsByIdOrReference } from "../../models/campaigns.js";

const indexByKey = (matches) => new Map(matches.map(({ key, campaign_id }) => [key, campaign_id]));

const describeMissingMatch = ({ key, references }) => {
    if (references.length > 1) return "Its name has more than one reference.";
    if (references.length === 1) return `No campaign has the reference ${references[0]}.`;
    return key === "" ? "The file doesn't say which campaign they are for." : null;
};

const describeChangedMatch = (previousCampaign, campaignId) =>
    previousCampaign && previousCampaign.id !== campaignId
        ? `Earlier imports gave this spend to ${previousCampaign.reference}. Check its reports.`
        : null;

/** Returns `{ source, campaignId }`, where a null id skips, or `{}` if staff must decide. */
const decideMatch = ({ key, referencedId }, { chosenIds, rememberedIds, defaultId }) => {
    if (chosenIds.has(key)) return { source: "manual", campaignId: chosenIds.get(key) };
    if (rememberedIds.has(key)) return { source: "remembered", campaignId: rememberedIds.get(key) };
    if (referencedId) return { source: "reference", campaignId: referencedId };
    return defaultId ? { source: "default", campaignId: defaultId } : {};
};

const getMatchStatus = (campaignId, onlyCampaignId) => {
    if (campaignId === undefined) return "unmatched";
    if (campaignId === null) return "skipped";
    return onlyCampaignId && campaignId !== onlyCampaignId ? "other_campaign" : "matched";
};

/** Adds `status`, `source`, `campaign` and `hint` to each of `adCampaigns`. */
export const matchAdCampaigns = async (db, adCampaigns, platform, choices) => {
    const onlyCampaignId = choices.campaign_id;
    const referenceLists = adCampaigns.map(({ name }) => findReferences(name));
    const keys = adCampaigns.map(({ key }) => key);
    const chosenIds = indexByKey(choices.matches);
    const rememberedIds = indexByKey(await listRememberedMatches(db, platform, keys));

    const requestedIds = [onlyCampaignId, ...chosenIds.values()].filter(Boolean);
    const campaigns = await listCampaignsByIdOrReference(db, {
        ids: [...requestedIds, ...rememberedIds.values()],
        references: referenceLists.flat(),
    });
    const campaignsById = new Map(campaigns.map((campaign) => [campaign.id, campaign]));
    const idsByReference = new Map(campaigns.map(({ reference, id }) => [reference, id]));
    if (!requestedIds.every((id) => campaignsById.has(id))) throw new NotFoundError("campaign");

    // Once a file has any reference, it may cover the whole ad account, so nothing is assumed.
    const defaultId = referenceLists.flat().length === 0 && onlyCampaignId;
    return adCampaigns.map((adCampaign, index) => {
        const references = referenceLists[index];
        const referencedId = references.length === 1 && idsByReference.get(references[0]);
        const match = { ...adCampaign, references, referencedId };
        const { source, campaignId } = decideMatch(match, { chosenIds, rememberedIds, defaultId });
        const previousCampaign = campaignsById.get(rememberedIds.get(match.key));
        return {
            ...match,
            status: getMatchStatus(campaignId, onlyCampaignId),
            source: source ?? null,
            campaign: campaignsById.get(campaignId) ?? null,
            hint: source
                ? describeChangedMatch(previousCampaign, campaignId)
                : describeMissingMatch(match),
        };
    });
};

/**
 * Rows without a name differ from file to file. A skip of a name that has a valid reference holds
 * for one import, because remembering it would keep that campaign's spend out of every later one.
 */
export const shouldRememberMatch = ({ source, key, status, referencedId }) =>
    source === "manual" && key !== "" && !(status === "skipped" && referencedId);
