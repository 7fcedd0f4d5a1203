import { UnavailableError } from "../errors.js";
import { sendData } from "./envelope.js";

// @route   GET /api/health
// @access  Public
export const checkHealth = async (req, res) => {
    await req.app.locals.db.raw("select 1").catch((cause) => {
        throw new UnavailableError("The database isn't answering.", cause);
    });
    sendData(res, { status: "ok" });
};
