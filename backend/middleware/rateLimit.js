import { countAttempt } from "../services/rateLimits.js";

/** Builds a route's `rateLimit`. `limits` can be keyed by ip, the body's email and userId. */
export const limitRequests = (limits) => async (req, _res, next) => {
    const caller = { ip: req.ip, email: req.body?.email, userId: req.user?.id };
    await countAttempt(req.app.locals.db, limits, caller);
    next();
};
