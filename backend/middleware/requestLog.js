import { randomUUID } from "node:crypto";

/** Logs one line per request. Headers, query strings and bodies can hold secrets and are omitted. */
export const logRequest = (req, res, next) => {
    const startTime = performance.now();
    const { method, path } = req;
    req.id = randomUUID();
    res.setHeader("X-Request-Id", req.id);
    res.on("finish", () => {
        req.app.locals.logger.info({
            request_id: req.id,
            method,
            path,
            status: res.statusCode,
            duration_ms: Math.round(performance.now() - startTime),
            user_id: req.user?.id,
        });
    });
    next();
};
