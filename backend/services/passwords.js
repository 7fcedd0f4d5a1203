import { hash, verify } from "@node-rs/argon2";
import { HttpError } from "../errors.js";

const MAX_QUEUE_LENGTH = 500;

let queueTail = Promise.resolve();
let queueLength = 0;

/** Runs one Argon2 task at a time, so that a burst of sign-ins occupies a single core. */
const enqueueHashTask = async (task) => {
    if (queueLength >= MAX_QUEUE_LENGTH) {
        throw new HttpError(503, "A lot of people are signing in. Try again in a moment.");
    }
    queueLength += 1;
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]).then(() => {
        queueLength -= 1;
    });
    return result;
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
