import { promisify } from "node:util";
import { describeOversizedFile } from "@cuebrief/domain/uploads";
import multer from "multer";
import { HttpError, ValidationError } from "../errors.js";

/** Parses a multipart body with one `file`. Sets `req.file` and `req.body`. */
export const receiveFile = (maxBytes) => {
    const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldNestingDepth: 0 };
    const parseMultipart = promisify(multer({ limits, defParamCharset: "utf8" }).single("file"));

    return async (req, res, next) => {
        await parseMultipart(req, res).catch((cause) => {
            throw cause.code === "LIMIT_FILE_SIZE"
                ? new HttpError(413, describeOversizedFile(maxBytes))
                : new HttpError(400, "That upload was incomplete or malformed. Try again.");
        });
        if (!req.file) throw new ValidationError({ file: "Choose a file." });
        next();
    };
};
