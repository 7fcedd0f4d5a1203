import { findCampaign } from "../models/campaigns.js";

export const campaignResource = { name: "campaign", find: findCampaign };
