/** The deep link of every screen. The app routes by these, and mail links to them. */
export const SCREEN_PATHS = {
    SignIn: "sign-in",
    SignUp: "sign-up",
    PasswordReset: "reset-password",
    AcceptInvitation: "invitation",
    Privacy: "privacy",
    Terms: "terms",

    Campaigns: "campaigns",
    NewCampaign: "campaigns/new",
    CampaignDetail: "campaigns/:id",
    EditCampaign: "campaigns/:id/edit",
    Checkout: "campaigns/:id/checkout",
    Conversation: "campaigns/:id/conversation",
    ReportView: "reports/:id",
    Overview: "overview",
    Inbox: "messages",
    Billing: "billing",
    Account: "account",

    Queue: "staff/queue",
    StaffCampaign: "staff/campaigns/:id",
    NewReport: "staff/campaigns/:id/reports/new",
    ReportDrafts: "staff/reports",
    EditReport: "staff/reports/:id/edit",
    ReportImport: "staff/import",
    StaffPayments: "staff/payments",
    SavedReplies: "staff/saved-replies",
    DeletionRequests: "staff/deletion-requests",
    Team: "admin/team",
    Packages: "admin/packages",
    BusinessDetails: "admin/business",
};

export const buildScreenPath = (screenName, id) =>
    `/${SCREEN_PATHS[screenName].replace(":id", id)}`;
