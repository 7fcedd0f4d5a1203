import { lazy } from "react";
import Account from "../screens/account/Account";
import AcceptInvitation from "../screens/auth/AcceptInvitation";
import PasswordReset from "../screens/auth/PasswordReset";
import SignIn from "../screens/auth/SignIn";
import SignUp from "../screens/auth/SignUp";
import CampaignDetail from "../screens/campaigns/CampaignDetail";
import Campaigns from "../screens/campaigns/Campaigns";
import Privacy from "../screens/legal/Privacy";
import Terms from "../screens/legal/Terms";
import Conversation from "../screens/messages/Conversation";
import Inbox from "../screens/messages/Inbox";
import Billing from "../screens/payments/Billing";

// On the web, a lazy screen is downloaded when it first opens. Phones bundle every screen.

const INBOX_TAB = { name: "Inbox", label: "Messages", icon: "forum-outline", component: Inbox };

const ACCOUNT_TAB = {
    name: "Account",
    label: "Account",
    icon: "account-circle-outline",
    component: Account,
};

const TABS_BY_ROLE = {
    artist: [
        { name: "Campaigns", label: "Campaigns", icon: "bullhorn-outline", component: Campaigns },
        INBOX_TAB,
        { name: "Billing", label: "Billing", icon: "receipt-text-outline", component: Billing },
        ACCOUNT_TAB,
    ],
    staff: [
        {
            name: "Queue",
            label: "Queue",
            icon: "tray-full",
            component: lazy(() => import("../screens/staff/Queue")),
        },
        INBOX_TAB,
        {
            name: "ReportDrafts",
            label: "Reports",
            icon: "chart-box-outline",
            component: lazy(() => import("../screens/reports/ReportDrafts")),
        },
        {
            name: "StaffPayments",
            label: "Payments",
            icon: "receipt-text-outline",
            component: lazy(() => import("../screens/payments/StaffPayments")),
        },
        ACCOUNT_TAB,
    ],
};

const PUBLIC_SCREENS = { AcceptInvitation, Privacy, Terms };

const GUEST_SCREENS = { SignIn, SignUp, PasswordReset, ...PUBLIC_SCREENS };

const USER_SCREENS = {
    ...PUBLIC_SCREENS,
    Conversation,
    ReportView: lazy(() => import("../screens/reports/ReportView")),
};

const ARTIST_SCREENS = {
    ...USER_SCREENS,
    CampaignDetail,
    NewCampaign: lazy(() => import("../screens/brief/NewCampaign")),
    EditCampaign: lazy(() => import("../screens/brief/EditCampaign")),
    Checkout: lazy(() => import("../screens/payments/Checkout")),
    Overview: lazy(() => import("../screens/reports/Overview")),
};

const STAFF_SCREENS = {
    ...USER_SCREENS,
    StaffCampaign: lazy(() => import("../screens/staff/StaffCampaign")),
    NewReport: lazy(() => import("../screens/reports/NewReport")),
    EditReport: lazy(() => import("../screens/reports/EditReport")),
    ReportImport: lazy(() => import("../screens/reports/ReportImport")),
    SavedReplies: lazy(() => import("../screens/messages/SavedReplies")),
    DeletionRequests: lazy(() => import("../screens/agency/DeletionRequests")),
};

const ADMIN_SCREENS = {
    ...STAFF_SCREENS,
    Team: lazy(() => import("../screens/agency/Team")),
    Packages: lazy(() => import("../screens/agency/Packages")),
    BusinessDetails: lazy(() => import("../screens/agency/BusinessDetails")),
};

export const listTabs = (user) => TABS_BY_ROLE[user.role];

/** Returns the stack screens that `user` may open, by name. Signed out, the first one is home. */
export const getStackScreens = (user) => {
    if (!user) return GUEST_SCREENS;
    if (user.role === "artist") return ARTIST_SCREENS;
    return user.is_admin ? ADMIN_SCREENS : STAFF_SCREENS;
};
