import { addCalendarDays } from "@cuebrief/domain/dates";
import { stringify } from "csv-stringify/sync";
import writeXlsxFile from "write-excel-file/node";
import { parseExport } from "../../services/imports/parser/parseExport.js";
import { readData } from "./factories.js";

const COUNTRIES = ["US", "GB", "CA", "AU", "DE", "FR", "BR", "MX", "NL", "SE"];

/** `rows` is an array of arrays of cells. `options` are csv-stringify's. */
export const writeCsv = (rows, options) => Buffer.from(stringify(rows, options));

export const writeXlsx = (rows) => writeXlsxFile(rows, { dateFormat: "yyyy-mm-dd" }).toBuffer();

/**
 * Builds the rows of a Meta export in dollars, by day and country, for writeCsv or writeXlsx.
 * It has `rowCount` data rows, spread over `references`, then over `dayCount` days, then countries.
 */
export const buildExportRows = ({
    references,
    rowCount,
    startDate = "2026-03-01",
    dayCount = 7,
}) => {
    const days = Array.from({ length: dayCount }, (_, index) => addCalendarDays(startDate, index));
    const dataRows = Array.from({ length: rowCount }, (_, index) => {
        const round = Math.floor(index / references.length);
        const day = days[round % dayCount];
        const viewCount = 20 + ((index * 37) % 61);
        return {
            "Campaign name": `${references[index % references.length]} | Video views`,
            Day: day,
            Country: COUNTRIES[Math.floor(round / dayCount) % COUNTRIES.length],
            Reach: viewCount * 3,
            Impressions: viewCount * 4,
            ThruPlays: viewCount,
            "Link clicks": Math.floor(viewCount / 12),
            "Clicks (all)": Math.floor(viewCount / 7),
            "Amount spent (USD)": viewCount / 50,
            "Reporting starts": day,
            "Reporting ends": day,
        };
    });
    return [Object.keys(dataRows[0]), ...dataRows.map(Object.values)];
};

/** Builds a Meta CSV from objects keyed by column name. Rows cover March 1 to 7 unless they say. */
export const buildMetaCsv = (records) =>
    writeCsv(
        records.map((record) => ({
            "Reporting starts": record.Day ?? "2026-03-01",
            "Reporting ends": record.Day ?? "2026-03-07",
            ...record,
        })),
        { header: true },
    );

export const buildMetaRow = (name, spend, cells) => ({
    "Campaign name": name,
    "Amount spent (USD)": spend,
    Impressions: 1_000,
    ...cells,
});

export const parseLines = (lines) => parseExport(Buffer.from(lines.join("\n")));

const uploadExport = (client, path, file, choices) => {
    const request = client.post(path).attach("file", file, "export.csv");
    return choices ? request.field("choices", JSON.stringify(choices)) : request;
};

export const requestPreview = (client, file, choices) =>
    uploadExport(client, "/staff/imports/preview", file, choices);

export const requestImport = (client, file, choices) =>
    uploadExport(client, "/staff/imports", file, choices);

export const previewFile = (...args) => readData(requestPreview(...args));

export const importFile = (...args) => readData(requestImport(...args));

export const listStoredReports = (server) => server.db("reports").orderBy("created_at");
