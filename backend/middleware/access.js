import { idSchema } from "@cuebrief/domain/schemas/fields";
import { HttpError, NotFoundError } from "../errors.js";
import { findUserByToken } from "../services/sessions.js";

const ROLE_RULES = {
    user: { isAllowed: () => true },
    artist: {
        isAllowed: (user) => user.role === "artist",
        message: "Only an artist's account can do this.",
    },
    staff: { isAllowed: (user) => user.role === "staff", message: "Only the team can do this." },
    admin: { isAllowed: (user) => user.is_admin, message: "Only an admin can do this." },
};

/** Authenticates the bearer token, checks the role, and sets `req.user` and `req.token`. */
export const requireRole = (role) => {
    const { isAllowed, message } = ROLE_RULES[role];
    return async (req, _res, next) => {
        req.token = /^Bearer (\S+)$/i.exec(req.headers.authorization ?? "")?.[1];
        req.user = req.token && (await findUserByToken(req.app.locals, req.token));
        if (!req.user) throw new HttpError(401, "Your session has ended. Sign in again.");
        if (!isAllowed(req.user)) throw new HttpError(403, message);
        next();
    };
};

/** Returns the user id that limits which records `user` sees, or undefined for staff. */
export const getOwnerScope = (user) => (user.role === "staff" ? undefined : user.id);

/**
 * Loads the record at `:id` into `req[name]`. `find(db, id, user)` returns it with its owner's
 * `user_id`. Another artist's record answers 404, exactly as a missing one does.
 */
export const loadResource =
    ({ name, find, keySchema = idSchema }) =>
    async (req, _res, next) => {
        const { data: id } = keySchema.safeParse(req.params.id);
        const record = id && (await find(req.app.locals.db, id, req.user));
        const ownerId = getOwnerScope(req.user);
        if (!record || (ownerId && record.user_id !== ownerId)) throw new NotFoundError(name);
        req[name] = record;
        next();
    };
