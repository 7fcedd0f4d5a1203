// In each list, the limits on one IP address precede a limit on the account from everywhere.
// A refused attempt does not reach later limits, so one stranger cannot exhaust the account's.

const defineLimits = (action, limits) =>
    limits.map((limit) => ({ ...limit, name: [action, ...limit.keyFields].join(":") }));

export const SIGN_UP_LIMITS = defineLimits("sign-up", [
    { keyFields: ["ip"], maxCount: 500, windowMinutes: 60 },
    { keyFields: ["ip", "email"], maxCount: 10, windowMinutes: 60 },
]);

// Keyed by passwordHash too, so that a password reset starts the account's counters again.
export const WRONG_PASSWORD_LIMITS = defineLimits("wrong-password", [
    { keyFields: ["ip", "email", "passwordHash"], maxCount: 10, windowMinutes: 15 },
    { keyFields: ["ip"], maxCount: 300, windowMinutes: 15 },
    { keyFields: ["email", "passwordHash"], maxCount: 100, windowMinutes: 60 },
]);

export const RESET_MAIL_LIMITS = defineLimits("reset-mail", [
    { keyFields: ["ip"], maxCount: 200, windowMinutes: 60 },
    { keyFields: ["ip", "email"], maxCount: 5, windowMinutes: 60 },
    { keyFields: ["email"], maxCount: 20, windowMinutes: 60 },
]);

export const CODE_ENTRY_LIMITS = defineLimits("code-entry", [
    { keyFields: ["ip"], maxCount: 300, windowMinutes: 15 },
    { keyFields: ["ip", "email", "userId"], maxCount: 20, windowMinutes: 15 },
]);

export const CONFIRMATION_MAIL_LIMITS = defineLimits("confirmation-mail", [
    { keyFields: ["userId"], maxCount: 10, windowMinutes: 60 },
]);

export const INVITATION_MAIL_LIMITS = defineLimits("invitation-mail", [
    { keyFields: ["userId"], maxCount: 100, windowMinutes: 60 },
]);

export const DELETION_REQUEST_LIMITS = defineLimits("deletion-request", [
    { keyFields: ["userId"], maxCount: 10, windowMinutes: 60 },
]);

export const PAY_LIMITS = defineLimits("pay", [
    { keyFields: ["userId"], maxCount: 500, windowMinutes: 60 },
]);

export const PDF_LIMITS = defineLimits("pdf", [
    { keyFields: ["userId"], maxCount: 120, windowMinutes: 5 },
]);

export const ARTWORK_UPLOAD_LIMITS = defineLimits("artwork-upload", [
    { keyFields: ["userId"], maxCount: 100, windowMinutes: 60 },
]);
