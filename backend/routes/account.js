import {
    emailChangeSchema,
    emailConfirmationSchema,
    noticesSchema,
    passwordChangeSchema,
    profileSchema,
} from "@cuebrief/domain/schemas/auth";
import { CODE_ENTRY_LIMITS, CONFIRMATION_MAIL_LIMITS } from "../config/rateLimits.js";
import * as account from "../controllers/account.js";
import { limitRequests } from "../middleware/rateLimit.js";

export default [
    {
        method: "get",
        path: "/account",
        summary: "Get the signed-in user",
        access: "user",
        handler: account.getAccount,
    },
    {
        method: "put",
        path: "/account",
        summary: "Edit the profile",
        access: "user",
        body: profileSchema,
        handler: account.editProfile,
    },
    {
        method: "put",
        path: "/account/notices",
        summary: "Turn the optional notices on or off",
        access: "user",
        body: noticesSchema,
        handler: account.editNotices,
    },
    {
        method: "put",
        path: "/account/password",
        summary: "Change the password, and replace every session",
        access: "user",
        body: passwordChangeSchema,
        handler: account.editPassword,
    },
    {
        method: "put",
        path: "/account/email",
        summary: "Change the email address, and mail it a confirmation code",
        access: "user",
        body: emailChangeSchema,
        rateLimit: limitRequests(CONFIRMATION_MAIL_LIMITS),
        handler: account.editEmail,
    },
    {
        method: "post",
        path: "/account/email/code",
        summary: "Mail a new confirmation code",
        access: "user",
        rateLimit: limitRequests(CONFIRMATION_MAIL_LIMITS),
        handler: account.resendConfirmationCode,
    },
    {
        method: "post",
        path: "/account/email/confirm",
        summary: "Confirm the email address with its mailed code",
        access: "user",
        body: emailConfirmationSchema,
        rateLimit: limitRequests(CODE_ENTRY_LIMITS),
        handler: account.submitConfirmationCode,
    },
];
