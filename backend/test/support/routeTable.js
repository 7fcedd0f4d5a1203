import { buildBrief, PASSWORD } from "./factories.js";
import { buildReport } from "./reports.js";

// The status that each refused caller gets. A caller that is not listed is allowed.
const PUBLIC = {};
const SIGNED_IN = { stranger: 401 };
const OWNER_OR_STAFF = { stranger: 401, otherArtist: 404 };
const ARTIST = { stranger: 401, staff: 403, admin: 403 };
const OWNER = { stranger: 401, otherArtist: 404, staff: 403, admin: 403 };
const STAFF = { stranger: 401, owner: 403, otherArtist: 403 };
const ADMIN = { stranger: 401, owner: 403, otherArtist: 403, staff: 403 };

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";
const ACCOUNT = { email: "new@example.com", password: PASSWORD, display_name: "Nova" };
const CODE = { code: "00000000" };
const PROOF = { current_password: PASSWORD };
const NOTE = { text: "A note." };
const OUTCOME = { note: "A note.", refund_due_cents: 100 };
const PACKAGE = {
    destination: "youtube",
    name: "EP",
    ad_budget_cents: 30_000,
    min_days: 5,
    max_days: 9,
};
const BUSINESS = { name: "Agency", unspent_budget_policy: "Refunded." };
const REPLY = { title: "Hello", body: "Hello." };
const PERIOD = { period_start: "2027-01-01", period_end: "2027-01-31" };

/**
 * One row for each route: `[refusals, record, input]`. `record` names the factory in
 * routeRecords.js for `:id`. `input` is a valid body or query; `file` names its file.
 */
export const ROUTE_TABLE = {
    "get /health": [PUBLIC],
    "get /packages": [PUBLIC],
    "get /business": [PUBLIC],
    "post /webhooks/payments": [PUBLIC],
    "post /auth/signup": [PUBLIC, null, ACCOUNT],
    "post /auth/signin": [PUBLIC, null, { ...ACCOUNT, email: "known@example.com" }],
    "post /auth/reset": [PUBLIC, null, ACCOUNT],
    "post /auth/reset/confirm": [PUBLIC, null, { ...ACCOUNT, ...CODE }],
    "post /auth/invitation/accept": [PUBLIC, null, { ...ACCOUNT, ...CODE }],
    "post /auth/signout": [SIGNED_IN],

    "get /account": [SIGNED_IN],
    "put /account": [SIGNED_IN, null, ACCOUNT],
    "put /account/notices": [SIGNED_IN, null, { notices_enabled: true }],
    "put /account/password": [SIGNED_IN, null, { ...ACCOUNT, ...PROOF }],
    "put /account/email": [SIGNED_IN, null, { ...ACCOUNT, ...PROOF }],
    "post /account/email/code": [SIGNED_IN],
    "post /account/email/confirm": [SIGNED_IN, null, CODE],
    "post /account/deletion-request": [SIGNED_IN],
    "delete /account/deletion-request": [SIGNED_IN],
    "get /billing": [ARTIST],
    "put /billing": [ARTIST, null, { billing_name: "Nova", country: "US" }],

    "get /campaigns": [SIGNED_IN],
    "post /campaigns": [ARTIST, null, buildBrief()],
    "get /campaigns/:id": [OWNER_OR_STAFF, "unpaid"],
    "put /campaigns/:id": [OWNER, "unpaid", buildBrief()],
    "post /campaigns/:id/cancel": [OWNER, "unpaid"],
    "get /campaigns/:id/timeline": [OWNER_OR_STAFF, "unpaid"],
    "get /campaigns/:id/requests": [OWNER_OR_STAFF, "unpaid"],
    "post /campaigns/:id/requests": [OWNER, "active", { ...NOTE, kind: "change" }],
    "get /campaigns/:id/artwork": [OWNER_OR_STAFF, "unpaid"],
    "post /campaigns/:id/artwork": [OWNER, "unpaid", { file: "image" }],
    "put /campaigns/:id/artwork": [OWNER, "unpaid", { artwork_ids: [] }],
    "delete /campaigns/:id/artwork": [OWNER, "unpaid", { artwork_id: UNKNOWN_ID }],
    "post /artwork": [ARTIST, null, { file: "image" }],
    "get /artwork/:id": [OWNER_OR_STAFF, "image"],
    "get /artwork/:id/thumbnail": [OWNER_OR_STAFF, "image"],

    "post /campaigns/:id/pay": [OWNER, "unpaid"],
    "get /payments": [SIGNED_IN],
    "get /payments/:id": [OWNER_OR_STAFF, "payment"],
    "get /payments/:id/receipt": [OWNER_OR_STAFF, "payment"],
    "post /payments/:id/abandon": [OWNER, "payment"],

    "get /conversations": [SIGNED_IN],
    "get /conversations/unread": [SIGNED_IN],
    "get /campaigns/:id/conversation": [OWNER_OR_STAFF, "unpaid"],
    "get /campaigns/:id/messages": [OWNER_OR_STAFF, "unpaid"],
    "post /campaigns/:id/messages": [OWNER_OR_STAFF, "unpaid", REPLY],
    "post /campaigns/:id/messages/read": [OWNER_OR_STAFF, "unpaid"],

    "get /campaigns/:id/budget": [OWNER_OR_STAFF, "unpaid"],
    "get /campaigns/:id/reports": [OWNER_OR_STAFF, "unpaid"],
    "get /reports/:id": [OWNER_OR_STAFF, "report"],
    "get /reports/:id/pdf": [OWNER_OR_STAFF, "report"],
    "get /overview": [ARTIST],
    "get /overview/releases": [ARTIST],

    "get /staff/queue": [STAFF],
    "get /staff/queue/counts": [STAFF],
    "get /staff/assignees": [STAFF],
    "get /staff/campaigns/:id": [STAFF, "unpaid"],
    "put /staff/campaigns/:id/assignee": [STAFF, "unpaid", { assignee_id: null }],
    "post /staff/campaigns/:id/transition": [
        STAFF,
        "active",
        { ...OUTCOME, to_status: "completed" },
    ],
    "put /staff/campaigns/:id/refund-due": [STAFF, "completed", OUTCOME],
    "post /staff/campaigns/:id/notes": [STAFF, "unpaid", NOTE],
    "get /staff/campaigns/:id/internal-notes": [STAFF, "unpaid"],
    "post /staff/campaigns/:id/internal-notes": [STAFF, "unpaid", NOTE],
    "post /staff/requests/:id/decision": [STAFF, "request", { ...OUTCOME, accept: true }],
    "get /staff/saved-replies": [STAFF],
    "post /staff/saved-replies": [STAFF, null, REPLY],
    "put /staff/saved-replies/:id": [STAFF, "reply", REPLY],
    "delete /staff/saved-replies/:id": [STAFF, "reply"],
    "post /staff/campaigns/:id/reports": [STAFF, "active", buildReport()],
    "get /staff/report-drafts": [STAFF],
    "post /staff/report-drafts/publish": [STAFF, null, { ids: [UNKNOWN_ID] }],
    "post /staff/report-drafts/delete": [STAFF, null, { ids: [UNKNOWN_ID] }],
    "put /staff/reports/:id": [STAFF, "report", buildReport()],
    "put /staff/reports/:id/notes": [STAFF, "draft", { notes: "A note." }],
    "post /staff/reports/:id/publish": [STAFF, "draft"],
    "delete /staff/reports/:id": [STAFF, "draft"],
    "post /staff/imports/preview": [STAFF, null, { file: "csv" }],
    "post /staff/imports": [STAFF, null, { file: "csv" }],
    "get /staff/accounting/totals": [STAFF, null, PERIOD],
    "get /staff/accounting/entries": [STAFF, null, PERIOD],
    "get /staff/accounting/export": [STAFF, null, PERIOD],
    "get /staff/accounting/alerts": [STAFF],
    "get /staff/deletion-requests": [STAFF],
    "get /staff/deletion-requests/count": [STAFF],
    "post /staff/deletion-requests/:id/complete": [STAFF, "deletionRequest"],

    "put /admin/business": [ADMIN, null, BUSINESS],
    "get /admin/packages": [ADMIN],
    "post /admin/packages": [ADMIN, null, PACKAGE],
    "put /admin/packages/:id": [ADMIN, "package", PACKAGE],
    "post /admin/packages/:id/retire": [ADMIN, "package"],
    "post /admin/packages/:id/restore": [ADMIN, "package"],
    "get /admin/team": [ADMIN],
    "put /admin/team/:id": [ADMIN, "member", { is_admin: true }],
    "post /admin/team/:id/deactivate": [ADMIN, "member"],
    "post /admin/team/:id/reactivate": [ADMIN, "member"],
    "get /admin/invitations": [ADMIN],
    "post /admin/invitations": [ADMIN, null, { email: "colleague@example.com" }],
    "post /admin/invitations/:id/resend": [ADMIN, "invitation"],
    "delete /admin/invitations/:id": [ADMIN, "invitation"],
};
