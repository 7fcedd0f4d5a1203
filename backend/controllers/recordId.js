import { hash, randomUUID } from "node:crypto";

/** Returns the id for a new record. A repeat with the same Idempotency-Key and body gets the same id. */
export const deriveRecordId = (req) => {
    const idempotencyKey = req.get("Idempotency-Key");
    if (!idempotencyKey) return randomUUID();
    return hash("sha256", JSON.stringify([req.user.id, req.path, idempotencyKey, req.body])).slice(
        0,
        32,
    );
};
