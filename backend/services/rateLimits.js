// A limit is `{ name, maxCount, windowMinutes, keyFields }`. It keeps one counter for each
// combination of the values that a caller, such as `{ ip, email, userId }`, has in `keyFields`.

import { hash } from "node:crypto";
import { formatCount } from "@cuebrief/domain/numbers";
import ipaddr from "ipaddr.js";
import { HttpError } from "../errors.js";
import { createRateLimiter } from "../models/rateLimits.js";

// One IPv6 subscriber controls a whole /64, so its addresses share their counters.
const getNetwork = (ip) => {
    if (!ipaddr.isValid(ip)) return ip;
    return ipaddr.process(ip).toByteArray().slice(0, 8);
};

// Hashed, so that the table holds no email or IP address.
const buildKey = ({ keyFields }, caller) => {
    const values = keyFields.map((field) =>
        field === "ip" ? getNetwork(caller.ip) : caller[field],
    );
    return hash("sha256", JSON.stringify(values));
};

const createRateLimitError = ({ msBeforeNext }) => {
    const seconds = Math.max(1, Math.ceil(msBeforeNext / 1_000));
    const delay = formatCount(Math.ceil(seconds / 60), "minute");
    return new HttpError(429, `Too many attempts. Try again in ${delay}.`, {
        headers: { "Retry-After": seconds },
    });
};

/** Counts one attempt against `limits`, in order. Throws a 429 at the first that it exceeds. */
export const countAttempt = async (db, limits, caller) => {
    for (const limit of limits) {
        const counter = await createRateLimiter(db, limit).penalty(buildKey(limit, caller));
        if (counter.consumedPoints > limit.maxCount) throw createRateLimitError(counter);
    }
};

/** Throws a 429 if `caller` has no attempt left under one of `limits`. Counts nothing. */
export const assertAttemptAllowed = async (db, limits, caller) => {
    for (const limit of limits) {
        const counter = await createRateLimiter(db, limit).get(buildKey(limit, caller));
        if (counter?.remainingPoints === 0) throw createRateLimitError(counter);
    }
};
