import { ValidationError } from "../errors.js";
import {
    insertPackage,
    listActivePackages,
    listPackages,
    updatePackage,
} from "../models/packages.js";
import { sendCreated, sendData, sendPage } from "./envelope.js";

// @route   GET /api/packages
// @access  Public
export const getActivePackages = async (req, res) => {
    sendPage(res, await listActivePackages(req.app.locals.db, req.validQuery));
};

// @route   GET /api/admin/packages
// @access  Admin
export const getPackages = async (req, res) => {
    sendPage(res, await listPackages(req.app.locals.db, req.validQuery));
};

// @route   POST /api/admin/packages
// @access  Admin
export const createPackage = async (req, res) => {
    sendCreated(res, await insertPackage(req.app.locals.db, req.body));
};

// @route   PUT /api/admin/packages/:id
// @access  Admin
export const editPackage = async (req, res) => {
    const { destination, ...changes } = req.body;
    if (destination && destination !== req.package.destination) {
        throw new ValidationError({
            destination: "A package's destination can't change. Create a new package instead.",
        });
    }
    sendData(res, await updatePackage(req.app.locals.db, req.package.id, changes));
};

// @route   POST /api/admin/packages/:id/retire
// @access  Admin
export const retirePackage = async (req, res) => {
    sendData(res, await updatePackage(req.app.locals.db, req.package.id, { active: false }));
};

// @route   POST /api/admin/packages/:id/restore
// @access  Admin
export const restorePackage = async (req, res) => {
    sendData(res, await updatePackage(req.app.locals.db, req.package.id, { active: true }));
};
