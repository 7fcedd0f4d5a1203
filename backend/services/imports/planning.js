import { formatCount } from "@cuebrief/domain/numbers";
import { centsSchema } from "@cuebrief/domain/schemas/fields";
import { listReportsForImport } from "../../models/reports.js";
import { groupItems } from "../grouping.js";
import { allocateCents, convertFileSpend, needsConversion } from "./conversion.js";
import { planDraftAction } from "./draftActions.js";
import { listDraftWarnings } from "./draftWarnings.js";
import { createFingerprint } from "./fingerprints.js";
import { matchAdCampaigns } from "./matching.js";
import { buildReportFields, sumSpendCents } from "./reportFields.js";

const readChosenPeriod = ({ period_start, period_end }) =>
    period_start && period_end ? { period_start, period_end } : null;

/** Returns `{ topic: message }` for whatever must be settled before the import can be confirmed. */
const findBlockers = ({ adExport, platform, period, spendCents, matches, groups }) => {
    const unmatchedCount = matches.filter(({ status }) => status === "unmatched").length;
    const oversizedGroup = [...groups.values()].find(
        (group) => !centsSchema.nullable().safeParse(sumSpendCents(group)).success,
    );
    const blockers = {
        platform: !platform && "Choose the ad platform that the file came from.",
        period: !period && "Enter the first and last day that the file covers.",
        conversion:
            needsConversion(adExport) &&
            spendCents === null &&
            "Enter the file's spend in US dollars, or the exchange rate.",
        matches:
            unmatchedCount > 0 && `Match or skip ${formatCount(unmatchedCount, "ad campaign")}.`,
        drafts: groups.size === 0 && "No figures in this file are matched to a campaign.",
        spend:
            oversizedGroup &&
            `The spend for ${oversizedGroup[0].campaign.reference} is too large for one report.`,
    };
    return Object.fromEntries(Object.entries(blockers).filter(([, message]) => message));
};

/** Applies `choices` to a parsed file. `groups` maps each campaign's id to its ad campaigns. */
export const resolveImport = async (db, adExport, choices) => {
    const platform = adExport.platform ?? choices.platform ?? null;
    const period = adExport.period ?? readChosenPeriod(choices);
    const spendCents = convertFileSpend(adExport, choices);
    const adCampaigns = allocateCents(spendCents, adExport.adCampaigns);
    const matches = await matchAdCampaigns(db, adCampaigns, platform, choices);
    const groups = groupItems(
        matches.filter(({ status }) => status === "matched"),
        ({ campaign }) => campaign.id,
    );
    const resolution = { adExport, platform, period, spendCents, matches, groups };
    return { ...resolution, blockers: findBlockers(resolution) };
};

/** Plans one draft for each matched campaign; see planDraftAction. */
export const planDrafts = async (db, resolution) => {
    const { adExport, platform, period, groups } = resolution;
    const allReports = await listReportsForImport(db, [...groups.keys()]);
    const reportsByCampaignId = groupItems(allReports, (report) => report.campaign_id);

    return Array.from(groups.values(), (adCampaigns) => {
        const [{ campaign }] = adCampaigns;
        // Nothing can be compared with other reports until the platform and period are known.
        if (!platform || !period) return { campaign, adCampaigns, action: "create", warnings: [] };

        const reports = reportsByCampaignId.get(campaign.id) ?? [];
        const fields = buildReportFields(adCampaigns, resolution);
        const fingerprint = createFingerprint(adCampaigns, adExport, fields);
        const plan = {
            campaign,
            adCampaigns,
            ...planDraftAction({ fields, fingerprint, reports, adExport }),
        };
        return { ...plan, warnings: listDraftWarnings(plan, reports, adExport) };
    });
};
