import { findBusinessDetails, updateBusinessDetails } from "../models/businessDetails.js";
import { sendData } from "./envelope.js";

// @route   GET /api/business
// @access  Public
export const getBusinessDetails = async (req, res) => {
    sendData(res, await findBusinessDetails(req.app.locals.db));
};

// @route   PUT /api/admin/business
// @access  Admin
export const editBusinessDetails = async (req, res) => {
    sendData(res, await updateBusinessDetails(req.app.locals.db, req.body));
};
