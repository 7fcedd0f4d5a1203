import { FileError } from "../../../errors.js";
import { parseExport } from "./parseExport.js";

const omitBreakdowns = (adExport) => ({
    ...adExport,
    adCampaigns: adExport.adCampaigns.map((adCampaign) => ({
        ...adCampaign,
        days: [],
        regions: [],
    })),
});

/** The worker thread's task; see createFilePool. */
export default async function runParseTask({ bytes, includeBreakdowns }) {
    try {
        const adExport = await parseExport(
            Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
        );
        // Receiving the breakdowns of a large file blocks the main thread, and a preview needs none.
        return { result: includeBreakdowns ? adExport : omitBreakdowns(adExport) };
    } catch (error) {
        if (error instanceof FileError) return { refusal: error.message };
        throw error;
    }
}
