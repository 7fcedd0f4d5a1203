import { listInvitations } from "../models/invitations.js";
import { listStaff, updateUser } from "../models/users.js";
import { cancelInvitation, inviteColleague } from "../services/invitations.js";
import { deactivateStaff, setAdminFlag } from "../services/team.js";
import { sendCreated, sendData, sendPage } from "./envelope.js";

// @route   GET /api/admin/team
// @access  Admin
export const getMembers = async (req, res) => {
    sendPage(res, await listStaff(req.app.locals.db, req.validQuery));
};

// @route   PUT /api/admin/team/:id
// @access  Admin
export const editMember = async (req, res) => {
    sendData(res, await setAdminFlag(req.app.locals, req.member.id, req.body.is_admin));
};

// @route   POST /api/admin/team/:id/deactivate
// @access  Admin
export const deactivateMember = async (req, res) => {
    sendData(res, await deactivateStaff(req.app.locals, req.member.id));
};

// @route   POST /api/admin/team/:id/reactivate
// @access  Admin
export const reactivateMember = async (req, res) => {
    sendData(res, await updateUser(req.app.locals.db, req.member.id, { deactivated_at: null }));
};

// @route   GET /api/admin/invitations
// @access  Admin
export const getInvitations = async (req, res) => {
    sendPage(res, await listInvitations(req.app.locals.db, req.validQuery));
};

// @route   POST /api/admin/invitations
// @access  Admin
export const createInvitation = async (req, res) => {
    sendCreated(res, await inviteColleague(req.app.locals, req.user.id, req.body));
};

// @route   POST /api/admin/invitations/:id/resend
// @access  Admin
export const resendInvitation = async (req, res) => {
    sendData(res, await inviteColleague(req.app.locals, req.user.id, req.invitation));
};

// @route   DELETE /api/admin/invitations/:id
// @access  Admin
export const deleteInvitation = async (req, res) => {
    await cancelInvitation(req.app.locals, req.invitation.id);
    sendData(res);
};
