import { hash, verify } from "@node-rs/argon2";
import pLimit from "p-limit";
import { UnavailableError } from "../errors.js";

const MAX_QUEUE_LENGTH = 500;

// One Argon2 task at a time, so that a burst of sign-ins occupies a single core.
const hashQueue = pLimit(1);

const enqueueHashTask = async (task) => {
    if (hashQueue.activeCount + hashQueue.pendingCount >= MAX_QUEUE_LENGTH) {
        throw new UnavailableError("A lot of people are signing in. Try again in a moment.");
    }
    return hashQueue(task);
};

// Keyboards encode accented letters differently; NFKC makes the same password match on each.
const normalizePassword = (password) => password.normalize("NFKC");

export const hashPassword = (password) => enqueueHashTask(() => hash(normalizePassword(password)));

/** Without a `passwordHash` it does the same work, so timing does not reveal unknown accounts. */
export const verifyPassword = async (passwordHash, password) => {
    if (!passwordHash) {
        await hashPassword(password);
        return false;
    }
    return enqueueHashTask(() => verify(passwordHash, normalizePassword(password)));
};
