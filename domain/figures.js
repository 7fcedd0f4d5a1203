export const AD_PLATFORM_LABELS = { meta: "Meta Ads", google: "Google Ads", tiktok: "TikTok Ads" };

export const AD_PLATFORM_OPTIONS = Object.entries(AD_PLATFORM_LABELS).map(([value, label]) => ({
    value,
    label,
}));

/** Where each destination's ads usually run. A typed report that names no platform gets this one. */
export const DEFAULT_AD_PLATFORMS = {
    youtube: "google",
    instagram: "meta",
    facebook: "meta",
    tiktok: "tiktok",
    spotify: "meta",
};

/** The counts that the product understands. `noun` names one of them; `aliases` are lower case. */
export const FIGURES = {
    impressions: {
        label: "Impressions",
        noun: "impression",
        aliases: ["impr."],
        explanation: "Times your ad was shown. One person can see it more than once.",
    },
    reach: {
        label: "Reach",
        noun: "person reached",
        aliases: ["people reached"],
        explanation: "Different people who saw your ad at least once.",
    },
    views: {
        label: "Views",
        noun: "view",
        aliases: ["video views"],
        explanation: "Times your video played long enough for the ad platform to count it.",
    },
    clicks: {
        label: "Link clicks",
        noun: "link click",
        aliases: ["clicks"],
        explanation: "Taps that sent someone to your link. A click is not a stream.",
    },
    engagements: {
        label: "Engagements",
        noun: "engagement",
        aliases: ["engagement", "post engagements"],
        explanation: "Likes, comments, shares, saves and other actions on your ad.",
    },
    follows: {
        label: "New followers",
        noun: "new follower",
        aliases: ["followers", "follows", "subscribers", "new subscribers"],
        explanation: "People who followed or subscribed after seeing your ad.",
    },
};

export const FIGURE_IDS = Object.keys(FIGURES);

/** Excludes reach, because two reports can have reached the same person. */
export const SUMMABLE_FIGURE_IDS = FIGURE_IDS.filter((figureId) => figureId !== "reach");

/** The figure that measures each campaign goal. */
export const RESULT_FIGURE_IDS = {
    views: "views",
    engagement: "engagements",
    followers: "follows",
    link_traffic: "clicks",
};

// Any other unit, such as "%" or "thousand", means that the value is not a plain count.
const COUNT_UNITS = ["", "count", "times", "people", "users", "accounts", "plays"];

const normalizeName = (name) => name.trim().toLowerCase();

const listFigureNames = (figureId) => [
    normalizeName(FIGURES[figureId].label),
    ...FIGURES[figureId].aliases,
];

/** Returns the id of the figure that a metric states, or undefined for a custom metric. */
export const findFigureId = ({ label, unit }) =>
    FIGURE_IDS.find((figureId) => {
        const names = listFigureNames(figureId);
        return (
            names.includes(normalizeName(label)) &&
            [...COUNT_UNITS, ...names].includes(normalizeName(unit ?? ""))
        );
    });

/** Converts `{ views: 10, reach: null }` to a report's metrics. An absent figure is left out. */
export const buildMetrics = (figures) =>
    FIGURE_IDS.filter((figureId) => Number.isFinite(figures[figureId])).map((figureId) => ({
        label: FIGURES[figureId].label,
        value: figures[figureId],
    }));

/** The inverse of buildMetrics. A figure's own label takes precedence over its aliases. */
export const readFigures = (metrics) => {
    const figures = {};
    for (const metric of metrics) {
        const figureId = findFigureId(metric);
        if (!figureId) continue;
        const isAlias = FIGURES[figureId].aliases.includes(normalizeName(metric.label));
        if (!isAlias || !(figureId in figures)) figures[figureId] = metric.value;
    }
    return figures;
};
