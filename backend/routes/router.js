import express from "express";
import { loadResource, requireRole } from "../middleware/access.js";
import { receiveFile } from "../middleware/upload.js";
import { validateBody, validateHeaders, validateQuery } from "../middleware/validation.js";

const parseJsonBody = express.json({ limit: "256kb" });

const selectBodyParser = ({ bodyParser, maxFileBytes, body }) => {
    if (maxFileBytes) return receiveFile(maxFileBytes);
    return bodyParser ?? (body && parseJsonBody);
};

// The order matters: no body is read until the caller's role and ownership are checked.
const listHandlers = (route) =>
    [
        route.access !== "public" && requireRole(route.access),
        route.resource && loadResource(route.resource),
        route.headers && validateHeaders(route.headers),
        route.query && validateQuery(route.query),
        selectBodyParser(route),
        route.body && validateBody(route.body),
        route.rateLimit,
        route.handler,
    ].filter(Boolean);

/**
 * Builds the API from route definitions, which have these keys:
 *   method, path, summary  required
 *   access                 "public", "user", "artist", "staff" or "admin"; required
 *   resource               the record at `:id`; see loadResource
 *   headers, query, body   zod schemas
 *   maxFileBytes           makes the body multipart, with one `file` of up to this size
 *   bodyParser             middleware for any other body that is not JSON
 *   rateLimit              middleware that runs on the validated request
 *   handler                the controller; required
 */
export const createRouter = (routes) => {
    const router = express.Router();
    for (const route of routes) router[route.method](route.path, listHandlers(route));
    return router;
};
