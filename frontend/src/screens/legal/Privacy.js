import LegalDocument from "../../components/legal/LegalDocument";

const SECTIONS = [
    {
        title: "What we keep, and why",
        paragraphs: [
            "To give you an account: your name, your email and a one-way hash of your password. Nobody here can read the password itself.",
            "To run your campaigns: your briefs, links, artwork, requests and messages, with the team's notes and reports. Location data is removed from images when you upload them.",
            "To take payment and keep our books: your billing name, country and tax ID, and a record of each payment, refund and dispute.",
            "To keep accounts safe: a log of requests to our server, and counters of sign-in attempts for each network address. The counters are deleted within hours.",
        ],
    },
    {
        title: "Who else sees it",
        paragraphs: [
            "Our team sees your campaigns, messages and payments. Other artists never do.",
            "Stripe processes card payments and may check your device to prevent fraud. Your card number goes straight to Stripe and never reaches our server.",
            "To place your ads, the team gives the ad platform your link, artwork, ad text and audience choices. The companies that host our server and deliver our email handle data for us.",
            "We don't sell your data, and we put no analytics or advertising trackers in the app.",
        ],
    },
    {
        title: "Email",
        paragraphs: [
            "We send codes to confirm your email or reset your password. Once your email is confirmed, we also send receipts, refund notices and campaign updates. You can turn the updates off in Account. We send no marketing.",
        ],
    },
    {
        title: "On your device",
        paragraphs: [
            "The app stores your sign-in, your unsent drafts and a copy of what you last viewed, so that it opens offline. Signing out removes them.",
        ],
    },
    {
        title: "Your choices",
        paragraphs: [
            "Change your name, email and password in Account, and your billing details in Billing. For a copy of your data, contact us.",
            "You can request deletion in Account. The team completes it once your paid campaigns have ended and all payments, disputes and refunds are settled. It erases your profile, billing details, briefs, artwork, messages, notes and reports. Copies in backups go when those backups are replaced.",
            "The law requires us to keep payment records and receipts. A receipt shows the campaign's title and your billing details as they were when you paid.",
        ],
    },
];

const Privacy = () => (
    <LegalDocument
        title="Privacy"
        summary="We keep what we need to run your campaigns and account for your money. We don't sell it, and you can have it deleted."
        sections={SECTIONS}
    />
);

export default Privacy;
