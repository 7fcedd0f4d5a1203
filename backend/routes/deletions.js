import { pageQuerySchema } from "@cuebrief/domain/schemas/fields";
import { DELETION_REQUEST_LIMITS } from "../config/rateLimits.js";
import * as deletions from "../controllers/deletions.js";
import { limitRequests } from "../middleware/rateLimit.js";
import { findUser } from "../models/users.js";

export default [
    {
        method: "post",
        path: "/account/deletion-request",
        summary: "Ask the team to delete the account",
        access: "user",
        rateLimit: limitRequests(DELETION_REQUEST_LIMITS),
        handler: deletions.requestDeletion,
    },
    {
        method: "delete",
        path: "/account/deletion-request",
        summary: "Withdraw the deletion request",
        access: "user",
        handler: deletions.withdrawDeletionRequest,
    },
    {
        method: "get",
        path: "/staff/deletion-requests",
        summary: "List deletion requests with their blockers, oldest first",
        access: "staff",
        query: pageQuerySchema,
        handler: deletions.getDeletionRequests,
    },
    {
        method: "get",
        path: "/staff/deletion-requests/count",
        summary: "Count the open deletion requests",
        access: "staff",
        handler: deletions.getDeletionRequestCount,
    },
    {
        method: "post",
        path: "/staff/deletion-requests/:id/complete",
        summary: "Erase the account with this id, keeping its payment records",
        access: "staff",
        resource: { name: "account", find: findUser },
        handler: deletions.completeDeletion,
    },
];
