import { authenticateUser, registerArtist, resetPassword } from "../services/auth.js";
import { enqueueCodeMail } from "../services/codes.js";
import { joinTeam } from "../services/invitations.js";
import { endSession } from "../services/sessions.js";
import { sendCreated, sendData } from "./envelope.js";

// @route   POST /api/auth/signup
// @access  Public
export const signUp = async (req, res) => {
    sendCreated(res, await registerArtist(req.app.locals, req.body));
};

// @route   POST /api/auth/signin
// @access  Public
export const signIn = async (req, res) => {
    sendData(res, await authenticateUser(req.app.locals, { ...req.body, ip: req.ip }));
};

// @route   POST /api/auth/signout
// @access  Signed in
export const signOut = async (req, res) => {
    await endSession(req.app.locals, req.token);
    sendData(res);
};

// @route   POST /api/auth/reset
// @access  Public
export const requestReset = async (req, res) => {
    await enqueueCodeMail(req.app.locals.db, { email: req.body.email, purpose: "reset" });
    sendData(res);
};

// @route   POST /api/auth/reset/confirm
// @access  Public
export const confirmReset = async (req, res) => {
    sendData(res, await resetPassword(req.app.locals, req.body));
};

// @route   POST /api/auth/invitation/accept
// @access  Public
export const acceptInvitation = async (req, res) => {
    sendData(res, await joinTeam(req.app.locals, req.body));
};
