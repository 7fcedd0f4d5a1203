import { countQueueEntries, findQueueEntry, listQueueEntries } from "../models/queue.js";
import { listAssignees } from "../models/users.js";
import { setAssignee } from "../services/team.js";
import { sendData, sendPage } from "./envelope.js";

// @route   GET /api/staff/queue
// @access  Staff
export const getQueue = async (req, res) => {
    sendPage(res, await listQueueEntries(req.app.locals.db, req.user.id, req.validQuery));
};

// @route   GET /api/staff/queue/counts
// @access  Staff
export const getQueueCounts = async (req, res) => {
    sendData(res, await countQueueEntries(req.app.locals.db, req.user.id));
};

// @route   GET /api/staff/campaigns/:id
// @access  Staff
export const getStaffCampaign = async (req, res) => {
    const entry = await findQueueEntry(req.app.locals.db, req.campaign.id);
    sendData(res, { ...entry, ...req.campaign });
};

// @route   GET /api/staff/assignees
// @access  Staff
export const getAssignees = async (req, res) => {
    sendPage(res, await listAssignees(req.app.locals.db, req.validQuery));
};

// @route   PUT /api/staff/campaigns/:id/assignee
// @access  Staff
export const assignCampaign = async (req, res) => {
    await setAssignee(req.app.locals, req.campaign.id, req.body.assignee_id);
    sendData(res, await findQueueEntry(req.app.locals.db, req.campaign.id));
};
