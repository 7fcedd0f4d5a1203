/**
 * Each ad platform's column names, by field. A field reads the first name that the header has.
 * Letter case and punctuation are ignored, and a spend column may end in a currency code.
 *
 * The last four lists describe the rows, and every column in them counts:
 *   entities     name or describe an ad, an ad group or a keyword; blank in a total row
 *   segments     split one entity's figures; "All" marks a subtotal
 *   overlapping  present when several rows repeat the same spend
 *   allClicks    resemble link clicks, but also count other interactions
 */
export const PLATFORM_COLUMNS = {
    meta: {
        campaign: ["Campaign name"],
        periodStart: ["Reporting starts"],
        periodEnd: ["Reporting ends"],
        day: ["Day", "Date"],
        country: ["Country"],
        region: ["Region", "DMA region"],
        currency: ["Currency"],
        spend: ["Amount spent"],
        impressions: ["Impressions"],
        reach: ["Reach"],
        views: ["ThruPlays", "3-second video plays"],
        clicks: ["Link clicks"],
        engagements: ["Post engagements", "Post engagement"],
        follows: ["Instagram follows", "Follows or likes", "Facebook likes", "Page likes"],
        entities: ["Ad set name", "Ad name", "Ads", "Campaign ID", "Ad set ID", "Ad ID"],
        segments: ["Age", "Gender", "Platform", "Placement", "Impression device", "Objective"],
        overlapping: [],
        allClicks: ["Clicks (all)"],
    },
    google: {
        campaign: ["Campaign"],
        day: ["Day", "Date"],
        country: [
            "Country/Territory (User location)",
            "Country/Territory (Matched)",
            "Country/Territory",
            "Country",
        ],
        region: ["Location", "Matched location", "Region (User location)", "Region (Matched)"],
        currency: ["Currency code", "Currency"],
        spend: ["Cost"],
        impressions: ["Impr.", "Impressions"],
        reach: ["Unique users"],
        views: ["TrueView views", "Views", "Video views"],
        clicks: ["Clicks"],
        engagements: ["Engagements"],
        follows: ["Earned subscribers"],
        entities: ["Campaign status", "Ad group", "Ad group status", "Match type", "Asset"],
        segments: ["Device", "Network (with search partners)"],
        overlapping: ["Asset type"],
        allClicks: ["Interactions"],
    },
    tiktok: {
        campaign: ["Campaign name"],
        day: ["By Day", "Date", "Day"],
        country: ["Country/Region", "Country"],
        region: ["Subregion", "Region", "Location"],
        currency: ["Currency"],
        spend: ["Cost", "Total cost", "Spend"],
        impressions: ["Impressions", "Impression"],
        reach: ["Reach"],
        views: ["Video views", "6-second video views"],
        clicks: ["Clicks (destination)", "Clicks", "Click"],
        follows: ["Paid follows", "Paid followers"],
        entities: ["Primary status", "Ad group name", "Ad name", "Campaign ID", "Ad ID"],
        segments: ["Age", "Gender", "Placement"],
        overlapping: [],
        allClicks: ["Clicks (all)"],
    },
};
