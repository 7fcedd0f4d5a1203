// A report's import_fingerprint has one "content:choices" entry for each import that fed it.
import { hash } from "node:crypto";

const HASH_LENGTH = 22;
// Keeps the column within the size of an index entry.
const MAX_ENTRY_COUNT = 20;

const hashValues = (values) =>
    hash("sha256", JSON.stringify(values), "base64url").slice(0, HASH_LENGTH);

/** `content` covers what the file says, and `choices` what staff can enter differently for it. */
export const createFingerprint = (adCampaigns, adExport, fields) => {
    const digests = adCampaigns.map(({ digest }) => digest).sort();
    const content = hashValues([adExport.platform, adExport.period, adExport.currency, digests]);
    const { platform, period_start, period_end, spend_cents } = fields;
    const choices = hashValues([platform, period_start, period_end, spend_cents]);
    return { content, entry: `${content}:${choices}` };
};

export const hasImportedContent = (report, { content }) =>
    Boolean(report.import_fingerprint?.includes(content));

export const isLatestImport = (report, { entry }) =>
    Boolean(report.import_fingerprint?.endsWith(entry));

export const appendFingerprint = (report, { entry }) =>
    [...(report.import_fingerprint?.split(" ") ?? []), entry].slice(-MAX_ENTRY_COUNT).join(" ");
