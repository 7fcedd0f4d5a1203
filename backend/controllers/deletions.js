import { countDeletionRequests, updateUser } from "../models/users.js";
import { deleteAccount, listRequestsWithBlockers, markForDeletion } from "../services/deletions.js";
import { sendData, sendPage } from "./envelope.js";

// @route   POST /api/account/deletion-request
// @access  Signed in
export const requestDeletion = async (req, res) => {
    sendData(res, await markForDeletion(req.app.locals, req.user.id));
};

// @route   DELETE /api/account/deletion-request
// @access  Signed in
export const withdrawDeletionRequest = async (req, res) => {
    const changes = { deletion_requested_at: null };
    sendData(res, await updateUser(req.app.locals.db, req.user.id, changes));
};

// @route   GET /api/staff/deletion-requests
// @access  Staff
export const getDeletionRequests = async (req, res) => {
    sendPage(res, await listRequestsWithBlockers(req.app.locals, req.validQuery));
};

// @route   GET /api/staff/deletion-requests/count
// @access  Staff
export const getDeletionRequestCount = async (req, res) => {
    sendData(res, await countDeletionRequests(req.app.locals.db));
};

// @route   POST /api/staff/deletion-requests/:id/complete
// @access  Staff
export const completeDeletion = async (req, res) => {
    await deleteAccount(req.app.locals, req.account.id);
    sendData(res);
};
