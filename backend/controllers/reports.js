import { getBudgetSummary } from "../services/budget.js";
import { sendData } from "./envelope.js";

// @route   GET /api/campaigns/:id/budget
// @access  Owner or staff
export const getBudget = async (req, res) => {
    sendData(res, await getBudgetSummary(req.app.locals.db, req.campaign));
};
