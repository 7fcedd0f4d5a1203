import { ValidationError } from "../errors.js";

const parseInput = (schema, input) => {
    const { data, error } = schema.safeParse(input);
    if (!error) return data;
    const errors = {};
    for (const { path, message } of error.issues) errors[path[0] ?? "request"] ??= message;
    throw new ValidationError(errors);
};

/** Replaces `req.body` with its parsed value, which drops unknown fields. */
export const validateBody = (schema) => (req, _res, next) => {
    req.body = parseInput(schema, req.body ?? {});
    next();
};

/** Sets `req.validQuery`. An empty parameter, as in `?status=`, counts as absent. */
export const validateQuery = (schema) => (req, _res, next) => {
    const entries = Object.entries(req.query).filter(([, value]) => value !== "");
    req.validQuery = parseInput(schema, Object.fromEntries(entries));
    next();
};

export const validateHeaders = (schema) => (req, _res, next) => {
    parseInput(schema, req.headers);
    next();
};
