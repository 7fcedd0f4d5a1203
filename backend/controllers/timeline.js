import { listTimelineEvents } from "../models/timelineEvents.js";
import { applyStaffTransition, correctRefundDue } from "../services/staffTransitions.js";
import { saveStaffNote } from "../services/timeline.js";
import { sendCreated, sendData, sendPage } from "./envelope.js";
import { deriveRecordId } from "./recordId.js";

// @route   GET /api/campaigns/:id/timeline
// @access  Owner or staff
export const getTimeline = async (req, res) => {
    sendPage(res, await listTimelineEvents(req.app.locals.db, req.campaign.id, req.validQuery));
};

// @route   POST /api/staff/campaigns/:id/transition
// @access  Staff
export const transitionCampaign = async (req, res) => {
    const { app, campaign, user, body } = req;
    sendData(res, await applyStaffTransition(app.locals, campaign.id, user.id, body));
};

// @route   PUT /api/staff/campaigns/:id/refund-due
// @access  Staff
export const editRefundDue = async (req, res) => {
    const { app, campaign, user, body } = req;
    sendData(res, await correctRefundDue(app.locals, campaign.id, user.id, body));
};

// @route   POST /api/staff/campaigns/:id/notes
// @access  Staff
export const createTimelineNote = async (req, res) => {
    const { app, campaign, user, body } = req;
    const note = { id: deriveRecordId(req), text: body.text, authorId: user.id };
    sendCreated(res, await saveStaffNote(app.locals, campaign.id, note));
};
