import { adminFlagSchema, invitationSchema } from "@cuebrief/domain/schemas/auth";
import { pageQuerySchema } from "@cuebrief/domain/schemas/fields";
import { INVITATION_MAIL_LIMITS } from "../config/rateLimits.js";
import * as team from "../controllers/team.js";
import { limitRequests } from "../middleware/rateLimit.js";
import { findInvitation } from "../models/invitations.js";
import { findStaffMember } from "../models/users.js";

const memberResource = { name: "member", find: findStaffMember };
const invitationResource = { name: "invitation", find: findInvitation };

export default [
    {
        method: "get",
        path: "/admin/team",
        summary: "List staff by name, deactivated ones included",
        access: "admin",
        query: pageQuerySchema,
        handler: team.getMembers,
    },
    {
        method: "put",
        path: "/admin/team/:id",
        summary: "Set a member's admin flag",
        access: "admin",
        resource: memberResource,
        body: adminFlagSchema,
        handler: team.editMember,
    },
    {
        method: "post",
        path: "/admin/team/:id/deactivate",
        summary: "End a member's access and unassign their campaigns",
        access: "admin",
        resource: memberResource,
        handler: team.deactivateMember,
    },
    {
        method: "post",
        path: "/admin/team/:id/reactivate",
        summary: "Let a deactivated member sign in again",
        access: "admin",
        resource: memberResource,
        handler: team.reactivateMember,
    },
    {
        method: "get",
        path: "/admin/invitations",
        summary: "List the invitations that nobody has accepted",
        access: "admin",
        query: pageQuerySchema,
        handler: team.getInvitations,
    },
    {
        method: "post",
        path: "/admin/invitations",
        summary: "Invite a colleague by mail",
        access: "admin",
        body: invitationSchema,
        rateLimit: limitRequests(INVITATION_MAIL_LIMITS),
        handler: team.createInvitation,
    },
    {
        method: "post",
        path: "/admin/invitations/:id/resend",
        summary: "Replace an invitation's code and mail it",
        access: "admin",
        resource: invitationResource,
        rateLimit: limitRequests(INVITATION_MAIL_LIMITS),
        handler: team.resendInvitation,
    },
    {
        method: "delete",
        path: "/admin/invitations/:id",
        summary: "Revoke an invitation",
        access: "admin",
        resource: invitationResource,
        handler: team.deleteInvitation,
    },
];
