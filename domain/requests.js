export const REQUEST_KIND_LABELS = { change: "Change request", stop: "Stop request" };

/** The most requests of each kind that one campaign can have open. */
export const MAX_OPEN_REQUESTS = { change: 5, stop: 1 };
