import { findBillingProfile, upsertBillingProfile } from "../models/billingProfiles.js";
import { sendData } from "./envelope.js";

// @route   GET /api/billing
// @access  Artist
export const getBillingProfile = async (req, res) => {
    sendData(res, await findBillingProfile(req.app.locals.db, req.user.id));
};

// @route   PUT /api/billing
// @access  Artist
export const saveBillingProfile = async (req, res) => {
    sendData(res, await upsertBillingProfile(req.app.locals.db, req.user.id, req.body));
};
