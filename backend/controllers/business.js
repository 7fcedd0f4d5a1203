import { findBusinessDetails } from "../models/businessDetails.js";
import { sendData } from "./envelope.js";

// @route   GET /api/business
// @access  Public
export const getBusinessDetails = async (req, res) => {
    sendData(res, await findBusinessDetails(req.app.locals.db));
};
