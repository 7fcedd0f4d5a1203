import { buildReportFileName } from "@cuebrief/domain/reportText";
import { findBusinessDetails } from "../models/businessDetails.js";
import { findReport, listCampaignReports, listDraftReports } from "../models/reports.js";
import { annotateReports, getBudgetSummary } from "../services/reports/counting.js";
import {
    discardDraftReports,
    reviseReport,
    saveDraftNotes,
    saveDraftReport,
} from "../services/reports/editing.js";
import { renderReportPdf } from "../services/reports/pdf.js";
import { publishReports } from "../services/reports/publishing.js";
import { sendFile } from "./download.js";
import { sendCreated, sendData, sendPage } from "./envelope.js";
import { deriveRecordId } from "./recordId.js";

// @route   GET /api/campaigns/:id/budget
// @access  Owner or staff
export const getBudget = async (req, res) => {
    sendData(res, await getBudgetSummary(req.app.locals.db, req.campaign));
};

// @route   GET /api/campaigns/:id/reports
// @access  Owner or staff
export const getCampaignReports = async (req, res) => {
    const { db } = req.app.locals;
    const page = await listCampaignReports(db, req.campaign.id, req.user, req.validQuery);
    sendPage(res, { ...page, rows: await annotateReports(db, page.rows) });
};

// @route   GET /api/reports/:id
// @access  Owner or staff
export const getReport = async (req, res) => {
    const [report] = await annotateReports(req.app.locals.db, [req.report]);
    sendData(res, report);
};

// @route   GET /api/reports/:id/pdf
// @access  Owner or staff
export const downloadReport = async (req, res) => {
    const { db } = req.app.locals;
    const [report] = await annotateReports(db, [req.report]);
    const pdf = await renderReportPdf(report, await findBusinessDetails(db));
    sendFile(res, buildReportFileName(report), pdf);
};

// @route   GET /api/staff/report-drafts
// @access  Staff
export const getDrafts = async (req, res) => {
    const { db } = req.app.locals;
    const page = await listDraftReports(db, req.validQuery);
    sendPage(res, { ...page, rows: await annotateReports(db, page.rows) });
};

// @route   POST /api/staff/campaigns/:id/reports
// @access  Staff
export const createDraft = async (req, res) => {
    const fields = { ...req.body, id: deriveRecordId(req) };
    await saveDraftReport(req.app.locals, req.campaign, fields);
    sendCreated(res, await findReport(req.app.locals.db, fields.id, req.user));
};

// @route   PUT /api/staff/reports/:id
// @access  Staff
export const editReport = async (req, res) => {
    const { app, report, user, body } = req;
    await reviseReport(app.locals, report, user, body);
    sendData(res, await findReport(app.locals.db, report.id, user));
};

// @route   PUT /api/staff/reports/:id/notes
// @access  Staff
export const editDraftNotes = async (req, res) => {
    await saveDraftNotes(req.app.locals, req.report, req.user, req.body.notes);
    sendData(res);
};

// @route   DELETE /api/staff/reports/:id
// @access  Staff
export const deleteDraft = async (req, res) => {
    await discardDraftReports(req.app.locals, [req.report.id]);
    sendData(res);
};

// @route   POST /api/staff/report-drafts/delete
// @access  Staff
export const deleteDrafts = async (req, res) => {
    await discardDraftReports(req.app.locals, req.body.ids);
    sendData(res);
};

// @route   POST /api/staff/reports/:id/publish
// @access  Staff
export const publishDraft = async (req, res) => {
    const { app, report, user } = req;
    await publishReports(app.locals, [report.id], user.id);
    sendData(res, await findReport(app.locals.db, report.id, user));
};

// @route   POST /api/staff/report-drafts/publish
// @access  Staff
export const publishDrafts = async (req, res) => {
    sendData(res, await publishReports(req.app.locals, req.body.ids, req.user.id));
};
