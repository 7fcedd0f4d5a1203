import {
    deleteSavedReply,
    insertSavedReply,
    listSavedReplies,
    updateSavedReply,
} from "../models/savedReplies.js";
import { sendCreated, sendData, sendPage } from "./envelope.js";

// @route   GET /api/staff/saved-replies
// @access  Staff
export const getSavedReplies = async (req, res) => {
    sendPage(res, await listSavedReplies(req.app.locals.db, req.validQuery));
};

// @route   POST /api/staff/saved-replies
// @access  Staff
export const createSavedReply = async (req, res) => {
    sendCreated(res, await insertSavedReply(req.app.locals.db, req.body));
};

// @route   PUT /api/staff/saved-replies/:id
// @access  Staff
export const editSavedReply = async (req, res) => {
    sendData(res, await updateSavedReply(req.app.locals.db, req.reply.id, req.body));
};

// @route   DELETE /api/staff/saved-replies/:id
// @access  Staff
export const removeSavedReply = async (req, res) => {
    await deleteSavedReply(req.app.locals.db, req.reply.id);
    sendData(res);
};
