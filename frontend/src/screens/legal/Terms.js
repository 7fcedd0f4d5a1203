import { formatCents } from "@cuebrief/domain/money";
import { FEE_PERCENT, MIN_FEE_CENTS } from "@cuebrief/domain/pricing";
import { INDEPENDENCE_DISCLAIMER } from "../../components/legal/disclaimer";
import LegalDocument from "../../components/legal/LegalDocument";

const SECTIONS = [
    {
        title: "What you buy",
        paragraphs: [
            "You brief a campaign, and people on our team review it, place paid ads for it and report back. Creating or paying for a campaign doesn't start the ads. They start when its status is Active, and a preferred start date is not guaranteed.",
            "Results depend on your content, the audience and the platform. Views, followers, streams and earnings are not guaranteed. Reports are published by the team and are not live feeds.",
            "A Spotify campaign sends ad traffic to your music link. We don't sell streams or promise playlist placement.",
        ],
    },
    {
        title: "What you pay",
        paragraphs: [
            `The total is the package's advertising budget plus a management fee of ${FEE_PERCENT}% of that budget, and at least ${formatCents(MIN_FEE_CENTS)}. You see all three before you pay.`,
            "You pay once for each campaign, by card and in US dollars. There is no subscription.",
        ],
    },
    {
        title: "Changes and refunds",
        paragraphs: [
            "Until you pay, you can edit or cancel a campaign at no cost. If we reject a paid campaign, we refund the total.",
            "After paying, you can ask for a change or a stop, and the team answers in the app. When we accept a stop, we state the refund: normally the total before launch, and the unspent budget after it. When a campaign ends with budget left, the policy above applies.",
            "Refunds go to the card that paid.",
        ],
    },
    {
        title: "Your part",
        paragraphs: [
            "Promote only content that you have the right to advertise. You keep every right in your music, artwork and text, and let us use them to run your campaign.",
            "Ads must follow the law and each platform's rules, and we may reject a brief that doesn't. Keep your password to yourself.",
        ],
    },
    { title: "Independence", paragraphs: [INDEPENDENCE_DISCLAIMER] },
];

const Terms = () => (
    <LegalDocument
        title="Terms"
        summary="You pay once for real ads, which people run and report on. We never promise results."
        sections={SECTIONS}
        hasBudgetPolicy
    />
);

export default Terms;
