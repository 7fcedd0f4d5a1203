import { findCampaign } from "../models/campaigns.js";
import { findPaymentDetails } from "../models/payments.js";

export const campaignResource = { name: "campaign", find: findCampaign };

export const paymentResource = { name: "payment", find: findPaymentDetails };
