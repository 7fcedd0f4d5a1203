const RETRY_DELAY_SECONDS = 5;

/** A refusal. Its message is sent to the client, so it is worded for the person who reads it. */
export class HttpError extends Error {
    constructor(status, message, { cause, errors, headers } = {}) {
        super(message, { cause });
        this.status = status;
        this.errors = errors;
        this.headers = headers;
    }
}

export class NotFoundError extends HttpError {
    constructor(resourceName) {
        super(404, `We couldn't find that ${resourceName}.`);
    }
}

export class ConflictError extends HttpError {
    constructor(message) {
        super(409, message);
    }
}

export class ValidationError extends HttpError {
    /** `errors` maps each invalid field to its message. */
    constructor(errors) {
        super(422, Object.values(errors)[0], { errors });
    }
}

export class FileError extends ValidationError {
    constructor(message) {
        super({ file: message });
    }
}

/** A temporary failure on the server's side, which the client can retry. */
export class UnavailableError extends HttpError {
    constructor(message, cause) {
        super(503, message, { cause, headers: { "Retry-After": RETRY_DELAY_SECONDS } });
    }
}

/** A configuration problem. Entry points print its message without a stack trace. */
export class StartupError extends Error {}
