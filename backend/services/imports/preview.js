import { needsConversion } from "./conversion.js";
import { FIGURE_FIELDS, sumRowFigures } from "./parser/figureSums.js";
import { parseInWorker } from "./parserPool.js";
import { planDrafts, resolveImport } from "./planning.js";
import { sumSpendCents } from "./reportFields.js";

const TOTAL_FIELDS = ["spend", "impressions", "clicks", "views", "reach"];

const describeFile = (adExport) => {
    const getTotal = (field) => (field === "reach" ? adExport.reach : adExport.sums[field]) ?? null;
    return {
        currency: adExport.currency,
        data_rows: adExport.dataRowCount,
        totals: Object.fromEntries(TOTAL_FIELDS.map((field) => [field, getTotal(field)])),
        columns: FIGURE_FIELDS.map((field) => ({
            figure: field,
            name: adExport.columns[field]?.name ?? null,
            total: getTotal(field),
        })),
        left_out: adExport.omissions,
        warnings: adExport.warnings,
        needs_platform: !adExport.platform,
        needs_period: !adExport.period,
        needs_conversion: needsConversion(adExport),
    };
};

const describeMatch = ({ key, name, figures, status, source, campaign, hint }) => ({
    key,
    name,
    spend: figures.spend ?? null,
    status,
    source,
    campaign_id: campaign?.id ?? null,
    hint,
});

const describeDraft = ({ campaign, adCampaigns, action, warnings }) => ({
    campaign,
    action,
    spend: sumRowFigures(adCampaigns).spend ?? null,
    spend_cents: sumSpendCents(adCampaigns),
    warnings,
});

/** Describes what confirmImport would do with the same arguments. */
export const previewImport = async ({ db }, bytes, choices) => {
    const adExport = await parseInWorker(bytes, { includeBreakdowns: false });
    const resolution = await resolveImport(db, adExport, choices);
    const drafts = await planDrafts(db, resolution);
    return {
        platform: resolution.platform,
        period_start: null,
        period_end: null,
        ...resolution.period,
        ...describeFile(adExport),
        spend_cents: resolution.spendCents,
        ad_campaigns: resolution.matches.map(describeMatch),
        drafts: drafts.map(describeDraft),
        blockers: resolution.blockers,
    };
};
