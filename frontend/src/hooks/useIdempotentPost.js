import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { api } from "../api/client";

/** Returns `post(body)`. While the caller stays mounted, a retry creates no second record. */
export const useIdempotentPost = (path) => {
    const [idempotencyKey] = useState(randomUUID);
    return (body) => api.post(path, body, { headers: { "Idempotency-Key": idempotencyKey } });
};
