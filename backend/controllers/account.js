import { findUser, updateUser } from "../models/users.js";
import {
    changeEmail,
    changePassword,
    confirmEmail,
    requestConfirmationCode,
} from "../services/account.js";
import { sendData } from "./envelope.js";

// @route   GET /api/account
// @access  Signed in
export const getAccount = async (req, res) => {
    sendData(res, await findUser(req.app.locals.db, req.user.id));
};

// @route   PUT /api/account
// @access  Signed in
export const editProfile = async (req, res) => {
    const { display_name } = req.body;
    sendData(res, await updateUser(req.app.locals.db, req.user.id, { display_name }));
};

// @route   PUT /api/account/notices
// @access  Signed in
export const editNotices = async (req, res) => {
    const { notices_enabled } = req.body;
    sendData(res, await updateUser(req.app.locals.db, req.user.id, { notices_enabled }));
};

// @route   PUT /api/account/password
// @access  Signed in
export const editPassword = async (req, res) => {
    sendData(res, await changePassword(req.app.locals, req.user.id, { ...req.body, ip: req.ip }));
};

// @route   PUT /api/account/email
// @access  Signed in
export const editEmail = async (req, res) => {
    sendData(res, await changeEmail(req.app.locals, req.user.id, { ...req.body, ip: req.ip }));
};

// @route   POST /api/account/email/code
// @access  Signed in
export const resendConfirmationCode = async (req, res) => {
    await requestConfirmationCode(req.app.locals, req.user.id);
    sendData(res);
};

// @route   POST /api/account/email/confirm
// @access  Signed in
export const submitConfirmationCode = async (req, res) => {
    sendData(res, await confirmEmail(req.app.locals, req.user.id, req.body.code));
};
