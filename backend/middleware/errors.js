import { isDatabaseOutage } from "../config/database.js";
import { HttpError, NotFoundError, UnavailableError } from "../errors.js";

const convertToHttpError = (error) => {
    if (error instanceof HttpError) return error;
    // Express and its body parsers set `status` on the errors that the request caused.
    if (error.status === 413) return new HttpError(413, "That request is too large.");
    if (error.status >= 400 && error.status < 500) {
        return new HttpError(error.status, "That request is malformed, so nothing was changed.");
    }
    if (isDatabaseOutage(error)) {
        return new UnavailableError("Cuebrief is unavailable for a moment. Please try again.");
    }
    return new HttpError(500, "Something went wrong on our side. Please try again.");
};

export const rejectUnknownRoute = () => {
    throw new NotFoundError("page");
};

export const handleError = (error, req, res, _next) => {
    const { status, message, errors, headers = {} } = convertToHttpError(error);
    if (status >= 500) {
        // Only the stack: pg and Stripe errors carry row values and client secrets in other fields.
        const { code, stack } = error.cause ?? error;
        req.app.locals.logger.error({ request_id: req.id, code, stack }, "request failed");
    }
    // Aborting keeps a partly streamed download from looking complete.
    if (res.headersSent) return res.destroy();
    res.status(status).set(headers).json({ success: false, message, errors });
};
