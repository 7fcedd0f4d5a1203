import { formatDay } from "@cuebrief/domain/dates";
import { AD_PLATFORM_LABELS, buildMetrics } from "@cuebrief/domain/figures";
import { allocateCents, needsConversion } from "./conversion.js";
import { buildBreakdown } from "./parser/adCampaigns.js";
import { getMagnitude, sumRowFigures } from "./parser/figureSums.js";

const MAX_DAY_COUNT = 366;
// Above the number of countries, so that only a list of cities or districts is ever cut.
const MAX_REGION_COUNT = 250;

const mergeBreakdowns = (breakdowns, spendCents) =>
    allocateCents(
        spendCents,
        buildBreakdown(breakdowns.flat(), ({ key }) => key),
    );

const convertEntry = (keyName, { key, spendCents, figures: { spend, ...counts } }) => ({
    [keyName]: key,
    spend_cents: spendCents,
    ...counts,
});

const findReach = (adCampaigns, adExport) => {
    if (adCampaigns.length === adExport.adCampaigns.length) return adExport.reach;
    return adCampaigns.length === 1 ? adCampaigns[0].reach : null;
};

const buildTitle = (platform, { period_start, period_end }) => {
    const days = [...new Set([period_start, period_end])].map(formatDay);
    return `${AD_PLATFORM_LABELS[platform]} results, ${days.join(" – ")}`;
};

export const sumSpendCents = (adCampaigns) =>
    adCampaigns[0].spendCents === undefined
        ? null
        : adCampaigns.reduce((sum, { spendCents }) => sum + spendCents, 0);

/** Builds the columns of the report for `adCampaigns`, which are all matched to one campaign. */
export const buildReportFields = (adCampaigns, { adExport, platform, period }) => {
    const { spend, ...counts } = sumRowFigures(adCampaigns);
    const spendCents = sumSpendCents(adCampaigns);
    const isConverted = needsConversion(adExport);
    const [days, regions] = ["days", "regions"].map((name) =>
        mergeBreakdowns(
            adCampaigns.map((adCampaign) => adCampaign[name]),
            spendCents,
        ),
    );
    return {
        title: buildTitle(platform, period),
        platform,
        ...period,
        metrics: buildMetrics({ ...counts, reach: findReach(adCampaigns, adExport) }),
        spend_cents: spendCents,
        original_currency: isConverted ? adExport.currency : null,
        original_spend: isConverted ? spend : null,
        by_day: days.slice(-MAX_DAY_COUNT).map((entry) => convertEntry("date", entry)),
        by_region: regions
            .sort((a, b) => getMagnitude(b.figures) - getMagnitude(a.figures))
            .slice(0, MAX_REGION_COUNT)
            .map((entry) => convertEntry("name", entry)),
    };
};
