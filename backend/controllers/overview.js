import { listReleaseTotals, listResultCosts, sumAccountTotals } from "../models/reportTotals.js";
import { sendData, sendPage } from "./envelope.js";

// @route   GET /api/overview
// @access  Artist
export const getOverview = async (req, res) => {
    const { db } = req.app.locals;
    const [totals, resultCosts] = await Promise.all([
        sumAccountTotals(db, req.user.id),
        listResultCosts(db, req.user.id),
    ]);
    sendData(res, { ...totals, result_costs: resultCosts });
};

// @route   GET /api/overview/releases
// @access  Artist
export const getReleases = async (req, res) => {
    sendPage(res, await listReleaseTotals(req.app.locals.db, req.user.id, req.validQuery));
};
