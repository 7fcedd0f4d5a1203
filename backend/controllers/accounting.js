import { pipeline } from "node:stream/promises";
import { getExportFileName } from "@cuebrief/domain/accounting";
import { listAccountingEntries, sumAccountingEntries } from "../models/accountingEntries.js";
import { listPaymentAlerts } from "../models/paymentAlerts.js";
import { generateAccountingCsv } from "../services/payments/accountingExport.js";
import { disableCaching } from "./download.js";
import { sendData, sendPage } from "./envelope.js";

// @route   GET /api/staff/accounting/totals
// @access  Staff
export const getTotals = async (req, res) => {
    const totals = await sumAccountingEntries(req.app.locals.db, req.validQuery);
    sendData(res, { ...req.validQuery, ...totals });
};

// @route   GET /api/staff/accounting/entries
// @access  Staff
export const getEntries = async (req, res) => {
    sendPage(res, await listAccountingEntries(req.app.locals.db, req.validQuery));
};

// @route   GET /api/staff/accounting/export
// @access  Staff
export const exportEntries = async (req, res) => {
    disableCaching(res).attachment(getExportFileName(req.validQuery));
    await pipeline(generateAccountingCsv(req.app.locals.db, req.validQuery), res);
};

// @route   GET /api/staff/accounting/alerts
// @access  Staff
export const getAlerts = async (req, res) => {
    sendPage(res, await listPaymentAlerts(req.app.locals.db, req.validQuery));
};
