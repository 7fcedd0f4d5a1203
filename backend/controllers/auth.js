import { authenticateUser, registerArtist } from "../services/auth.js";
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
    sendData(res, await authenticateUser(req.app.locals, req.body));
};

// @route   POST /api/auth/signout
// @access  Signed in
export const signOut = async (req, res) => {
    await endSession(req.app.locals, req.token);
    sendData(res);
};
