import { deleteExpiredArtwork } from "../models/artwork.js";
import { deleteExpiredCodes } from "../models/mailedCodes.js";
import { deleteExpiredRateLimits } from "../models/rateLimits.js";
import { deleteExpiredSessions } from "../models/sessions.js";
import { repeatRecentErasures } from "../services/deletions.js";

export const deleteExpiredRecords = async ({ db }) => {
    await deleteExpiredSessions(db);
    await deleteExpiredCodes(db);
    await deleteExpiredRateLimits(db);
    await deleteExpiredArtwork(db);
    await repeatRecentErasures(db);
};
