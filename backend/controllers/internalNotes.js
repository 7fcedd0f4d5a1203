import { insertInternalNote, listInternalNotes } from "../models/internalNotes.js";
import { sendCreated, sendPage } from "./envelope.js";
import { deriveRecordId } from "./recordId.js";

// @route   GET /api/staff/campaigns/:id/internal-notes
// @access  Staff
export const getInternalNotes = async (req, res) => {
    sendPage(res, await listInternalNotes(req.app.locals.db, req.campaign.id, req.validQuery));
};

// @route   POST /api/staff/campaigns/:id/internal-notes
// @access  Staff
export const createInternalNote = async (req, res) => {
    const note = await insertInternalNote(req.app.locals.db, {
        id: deriveRecordId(req),
        campaign_id: req.campaign.id,
        author_id: req.user.id,
        text: req.body.text,
    });
    sendCreated(res, note);
};
