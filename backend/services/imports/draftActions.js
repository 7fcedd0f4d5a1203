import { buildMetrics, findFigureId, readFigures } from "@cuebrief/domain/figures";
import { appendFingerprint, hasImportedContent, isLatestImport } from "./fingerprints.js";
import { exceedsBeyondRounding, isEqualWithinRounding } from "./parser/figureSums.js";

export const hasSameScope = (a, b) =>
    ["platform", "period_start", "period_end"].every((column) => a[column] === b[column]);

// Compared before conversion, because two files can be given different rates.
const getFileSpend = ({ original_spend, spend_cents }) => original_spend ?? spend_cents / 100;

/** Figures in `preferred` win. Metrics that staff added to `draft` stay. */
const mergeMetrics = (draft, fallback, preferred) => [
    ...buildMetrics({ ...readFigures(fallback), ...readFigures(preferred) }),
    ...draft.metrics.filter((metric) => !findFigureId(metric)),
];

// A report by region can omit spend that has no known location, so it never lowers other totals.
const addsOnlyRegions = (draft, fields, { hasDays, hasRegions }) =>
    hasRegions &&
    !hasDays &&
    (draft.has_days || !draft.has_regions) &&
    !exceedsBeyondRounding(getFileSpend(fields), getFileSpend(draft));

const planUpdate = (draft, fields, adExport) => {
    const { title, by_day, by_region, metrics, ...columns } = fields;
    if (addsOnlyRegions(draft, fields, adExport)) {
        const changes = { by_region, metrics: mergeMetrics(draft, metrics, draft.metrics) };
        return { action: "add_regions", changes };
    }
    // The same money seen another way keeps what this file lacks. Otherwise that would be stale.
    const isSameSpend = isEqualWithinRounding(getFileSpend(fields), getFileSpend(draft));
    return {
        action: "update",
        changes: {
            ...columns,
            ...(!isSameSpend && { has_edited_figures: false }),
            metrics: mergeMetrics(draft, isSameSpend ? draft.metrics : [], metrics),
            ...(!hasSameScope(draft, fields) && { title }),
            ...((adExport.hasDays || !isSameSpend) && { by_day }),
            ...((adExport.hasRegions || !isSameSpend) && { by_region }),
        },
    };
};

/**
 * Decides what importing `fields` does to a campaign that has `reports`. `action` is "create",
 * "update", "add_regions" or "none". `changes` are columns for `report`, or for a new one.
 */
export const planDraftAction = ({ fields, fingerprint, reports, adExport }) => {
    const duplicate = reports.find((report) => hasImportedContent(report, fingerprint));
    if (duplicate && (duplicate.status === "published" || isLatestImport(duplicate, fingerprint))) {
        return { action: "none", report: duplicate };
    }
    const draft =
        duplicate ??
        reports.find(
            (report) =>
                report.status === "draft" &&
                report.source === "imported" &&
                hasSameScope(report, fields),
        );
    if (!draft) {
        return { action: "create", changes: { ...fields, import_fingerprint: fingerprint.entry } };
    }
    const { action, changes } = planUpdate(draft, fields, adExport);
    const import_fingerprint = appendFingerprint(draft, fingerprint);
    return { action, report: draft, changes: { ...changes, import_fingerprint } };
};
