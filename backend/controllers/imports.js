import { confirmImport } from "../services/imports/confirmation.js";
import { previewImport } from "../services/imports/preview.js";
import { sendCreated, sendData } from "./envelope.js";

// @route   POST /api/staff/imports/preview
// @access  Staff
export const createImportPreview = async (req, res) => {
    sendData(res, await previewImport(req.app.locals, req.file.buffer, req.body.choices));
};

// @route   POST /api/staff/imports
// @access  Staff
export const createImport = async (req, res) => {
    sendCreated(res, await confirmImport(req.app.locals, req.file.buffer, req.body.choices));
};
