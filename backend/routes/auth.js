import {
    invitationAcceptanceSchema,
    passwordResetSchema,
    resetRequestSchema,
    signInSchema,
    signUpSchema,
} from "@cuebrief/domain/schemas/auth";
import { CODE_ENTRY_LIMITS, RESET_MAIL_LIMITS, SIGN_UP_LIMITS } from "../config/rateLimits.js";
import * as auth from "../controllers/auth.js";
import { limitRequests } from "../middleware/rateLimit.js";

export default [
    {
        method: "post",
        path: "/auth/signup",
        summary: "Create an artist account and a session",
        access: "public",
        body: signUpSchema,
        rateLimit: limitRequests(SIGN_UP_LIMITS),
        handler: auth.signUp,
    },
    {
        method: "post",
        path: "/auth/signin",
        summary: "Create a session; wrong passwords are rate limited",
        access: "public",
        body: signInSchema,
        handler: auth.signIn,
    },
    {
        method: "post",
        path: "/auth/signout",
        summary: "End the current session",
        access: "user",
        handler: auth.signOut,
    },
    {
        method: "post",
        path: "/auth/reset",
        summary: "Mail a password reset code, if the address has an account",
        access: "public",
        body: resetRequestSchema,
        rateLimit: limitRequests(RESET_MAIL_LIMITS),
        handler: auth.requestReset,
    },
    {
        method: "post",
        path: "/auth/reset/confirm",
        summary: "Set a new password with a mailed code, and replace every session",
        access: "public",
        body: passwordResetSchema,
        rateLimit: limitRequests(CODE_ENTRY_LIMITS),
        handler: auth.confirmReset,
    },
    {
        method: "post",
        path: "/auth/invitation/accept",
        summary: "Join the team with a mailed code, and replace every session",
        access: "public",
        body: invitationAcceptanceSchema,
        rateLimit: limitRequests(CODE_ENTRY_LIMITS),
        handler: auth.acceptInvitation,
    },
];
