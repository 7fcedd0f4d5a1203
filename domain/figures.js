export const AD_PLATFORM_LABELS = { meta: "Meta Ads", google: "Google Ads", tiktok: "TikTok Ads" };

/** The figures that the product understands. A report's metric is one of them if its label matches. */
export const FIGURES = {
    impressions: { label: "Impressions" },
    reach: { label: "Reach" },
    views: { label: "Views" },
    clicks: { label: "Link clicks" },
    engagements: { label: "Engagements" },
    follows: { label: "New followers" },
};
