import { buildScreenPath } from "@cuebrief/domain/screenPaths";

// These go to unconfirmed addresses, so they contain no text that a user wrote.
const MAILS_BY_PURPOSE = {
    reset: {
        subject: "Reset your password",
        instruction: "Enter this code in Cuebrief to choose a new password.",
        footnote: "If you didn't ask for it, ignore this email. Your password stays the same.",
    },
    confirmation: {
        subject: "Confirm your email address",
        instruction: "Enter this code in Cuebrief to get receipts and campaign updates here.",
        footnote: "If you didn't give us this address, ignore this email.",
        link: { label: "Open your account", path: buildScreenPath("Account") },
    },
    invitation: {
        subject: "You're invited to join the team",
        instruction: "Open the invitation, then enter this code to set up your Cuebrief account.",
        footnote: "If you weren't expecting an invitation, ignore this email.",
        link: { label: "Open the invitation", path: buildScreenPath("AcceptInvitation") },
    },
};

export const buildCodeMail = ({ purpose, code, lifetime }) => {
    const { instruction, ...mail } = MAILS_BY_PURPOSE[purpose];
    return { ...mail, paragraphs: [`${instruction} It expires in ${lifetime}.`], code };
};
