import { ValidationError } from "../../errors.js";
import { upsertMatches } from "../../models/adCampaignMatches.js";
import { lockCampaigns } from "../../models/campaigns.js";
import { insertReports, updateReports } from "../../models/reports.js";
import { shouldRememberMatch } from "./matching.js";
import { parseInWorker } from "./parserPool.js";
import { planDrafts, resolveImport } from "./planning.js";

const rememberMatches = (trx, { platform, matches }) =>
    upsertMatches(
        trx,
        matches
            .filter(shouldRememberMatch)
            .map(({ key, campaign }) => ({ platform, key, campaign_id: campaign?.id ?? null })),
    );

/** Creates and updates the drafts for a file, all or none. */
export const confirmImport = async ({ db }, bytes, choices) => {
    const adExport = await parseInWorker(bytes, { includeBreakdowns: true });

    return db.transaction(async (trx) => {
        const resolution = await resolveImport(trx, adExport, choices);
        const { blockers, groups } = resolution;
        if (Object.keys(blockers).length > 0) throw new ValidationError(blockers);

        await lockCampaigns(trx, [...groups.keys()]);
        const drafts = await planDrafts(trx, resolution);
        const creations = drafts.filter(({ report }) => !report);
        const updates = drafts.filter(({ report, changes }) => report && changes);

        await insertReports(
            trx,
            creations.map(({ campaign, changes }) => ({
                ...changes,
                campaign_id: campaign.id,
                source: "imported",
            })),
        );
        for (const { report, changes } of updates) await updateReports(trx, [report.id], changes);
        await rememberMatches(trx, resolution);

        return {
            created_count: creations.length,
            updated_count: updates.length,
            unchanged_count: drafts.length - creations.length - updates.length,
        };
    });
};
