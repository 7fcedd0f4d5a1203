import nodemailer from "nodemailer";
import pino from "pino";
import { createSessionLoader } from "../services/sessions.js";
import { createDatabase } from "./database.js";

const QUERY_TIMEOUT_MS = 30_000;
const SMTP_TIMEOUT_MS = 15_000;

/**
 * Builds the dependencies that services and jobs take as their first argument.
 * Controllers read the same object from `req.app.locals`.
 */
export const createContext = ({ settings, processor }) => {
    const logger = pino({ level: settings.LOG_LEVEL }, pino.destination({ sync: false }));
    const mailer = nodemailer.createTransport({
        url: settings.SMTP_URL,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
    });
    const db = createDatabase(settings, logger, { timeoutMs: QUERY_TIMEOUT_MS });
    return { settings, processor, logger, mailer, db, sessionLoader: createSessionLoader(db) };
};
