import { hash, verify } from "@node-rs/argon2";

// Keyboards encode accented letters differently; NFKC makes the same password match on each.
const normalizePassword = (password) => password.normalize("NFKC");

export const hashPassword = (password) => hash(normalizePassword(password));

/** Without a `passwordHash` it does the same work, so timing does not reveal unknown accounts. */
export const verifyPassword = async (passwordHash, password) => {
    if (passwordHash) return verify(passwordHash, normalizePassword(password));
    await hashPassword(password);
    return false;
};
