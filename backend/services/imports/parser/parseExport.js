import { FileError } from "../../../errors.js";
import { hasActivity, summarizeAdCampaigns } from "./adCampaigns.js";
import { readCsvSheets } from "./csv.js";
import { readCurrency } from "./currency.js";
import { sumRowFigures } from "./figureSums.js";
import { findHeader } from "./header.js";
import { readPeriod } from "./period.js";
import { listFileWarnings, listOmissions } from "./remarks.js";
import { readRows } from "./rows.js";
import { findTotalReach } from "./totalRows.js";

const ZIP_SIGNATURE = Buffer.from("PK\x03\x04");

const readSheets = async (buffer) => {
    if (!ZIP_SIGNATURE.equals(buffer.subarray(0, ZIP_SIGNATURE.length))) {
        return readCsvSheets(buffer);
    }
    // Loaded on demand, so that a new worker answers a CSV sooner.
    const { readXlsxSheets } = await import("./xlsx.js");
    return readXlsxSheets(buffer);
};

/** Reads an ad platform's CSV or XLSX export. Throws a FileError if it cannot be read safely. */
export const parseExport = async (buffer) => {
    if (buffer.length === 0) throw new FileError("That file is empty. Download the report again.");
    const [sheet, ...otherSheets] = (await readSheets(buffer)).filter(findHeader);
    if (!sheet) {
        throw new FileError(
            "That file isn't a CSV or XLSX report from Meta, Google or TikTok Ads. " +
                "It needs a header row in English, with columns such as Campaign, Cost and Impressions.",
        );
    }

    const header = findHeader(sheet);
    const { columns } = header;
    const { rows, dataRows, totalRows, noteRows } = readRows(sheet, header);
    const { start, end, readDate } = readPeriod(sheet.slice(0, header.rowIndex), rows, columns);
    const currency = readCurrency(dataRows, columns);
    const activeRows = dataRows.filter(hasActivity);
    const sums = sumRowFigures(dataRows);
    const reach = findTotalReach(activeRows, totalRows, sums);

    return {
        platform: header.platform,
        currency,
        period: start && { period_start: start, period_end: end },
        dataRowCount: dataRows.length,
        sums,
        reach,
        columns,
        ...summarizeAdCampaigns(activeRows, columns, readDate),
        warnings: listFileWarnings({ header, totalRows, sums }),
        omissions: listOmissions({
            header,
            totalRows,
            noteRows,
            inactiveRows: dataRows.filter((row) => !hasActivity(row)),
            sums,
            reach,
            currency,
            otherSheetCount: otherSheets.length,
        }),
    };
};
