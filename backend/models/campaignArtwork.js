import { IMAGE_COLUMNS } from "./artwork.js";
import { selectPage } from "./paging.js";

const OLDEST_FIRST = { direction: "asc", columns: { sequence_number: "bigint" } };

export const selectCampaignArtwork = (db, campaignId) =>
    db("campaign_artwork")
        .join("artwork", "artwork.id", "artwork_id")
        .where({ campaign_id: campaignId })
        .select(...IMAGE_COLUMNS, "sequence_number", "added_after_payment");

export const listCampaignArtwork = (db, campaignId, page) =>
    selectPage(selectCampaignArtwork(db, campaignId), OLDEST_FIRST, page);

export const insertCampaignArtwork = (db, fields) => db("campaign_artwork").insert(fields);

export const deleteCampaignArtwork = (db, campaignId, artworkId) =>
    db("campaign_artwork").where({ campaign_id: campaignId, artwork_id: artworkId }).delete();
