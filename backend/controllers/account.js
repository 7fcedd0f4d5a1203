import { findUser } from "../models/users.js";
import { sendData } from "./envelope.js";

// @route   GET /api/account
// @access  Signed in
export const getAccount = async (req, res) => {
    sendData(res, await findUser(req.app.locals.db, req.user.id));
};
