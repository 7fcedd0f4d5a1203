import { listActivePackages } from "../models/packages.js";
import { sendPage } from "./envelope.js";

// @route   GET /api/packages
// @access  Public
export const getActivePackages = async (req, res) => {
    sendPage(res, { rows: await listActivePackages(req.app.locals.db) });
};
