import { readText } from "./cells.js";
import { parseCurrencyCode } from "./currency.js";
import { FIGURE_FIELDS } from "./figureSums.js";
import { PLATFORM_COLUMNS } from "./platformColumns.js";

export const HEADER_SEARCH_ROWS = 50;

const normalizeName = (name) =>
    name
        .normalize("NFKC")
        .toLowerCase()
        .replace(/[^\p{L}\p{N}%]+/gu, " ")
        .trim();

const describeColumn = (cell, index) => {
    const name = readText(cell);
    const key = normalizeName(name);
    const [, stem, suffix = ""] = /^(.+) (\w{3})$/.exec(key) ?? [];
    const currency = parseCurrencyCode(suffix);
    return { index, name, key, currency, spendKey: currency ? stem : key };
};

const matchPlatform = (platform, headerColumns) => {
    const findColumns = (names, keyName = "key") =>
        names
            .map(normalizeName)
            .flatMap((key) => headerColumns.find((column) => column[keyName] === key) ?? []);

    const { entities, segments, overlapping, allClicks, ...fields } = PLATFORM_COLUMNS[platform];
    const columns = {};
    for (const [field, names] of Object.entries(fields)) {
        const [column] = findColumns(names, field === "spend" ? "spendKey" : "key");
        if (column) columns[field] = column;
    }
    const entityColumns = findColumns(entities);
    return {
        platform,
        score: Object.keys(columns).length + entityColumns.length,
        columns,
        entityColumns,
        segmentColumns: findColumns(segments),
        overlappingColumns: findColumns(overlapping),
        allClicksColumns: findColumns(allClicks),
    };
};

// One figure alone is no evidence: an expense sheet has Cost, and a web report has Impressions.
const isAdExport = ({ columns }) => {
    const figureCount = FIGURE_FIELDS.filter((field) => columns[field]).length;
    if (columns.campaign || columns.periodStart) return figureCount >= 1;
    return Boolean(columns.spend) && figureCount >= 2;
};

/**
 * Finds the header among the first rows of `sheet`, or returns null. `columns` maps each field to
 * `{ index, name }`. `platform` is null if the names fit two platforms equally well.
 */
export const findHeader = (sheet) => {
    for (const [rowIndex, cells] of sheet.slice(0, HEADER_SEARCH_ROWS).entries()) {
        const headerColumns = cells.map(describeColumn);
        const [best, second] = Object.keys(PLATFORM_COLUMNS)
            .map((platform) => matchPlatform(platform, headerColumns))
            .filter(isAdExport)
            .sort((a, b) => b.score - a.score);
        if (best) {
            const platform = best.score === second?.score ? null : best.platform;
            const columnCount = cells.findLastIndex((cell) => cell !== "") + 1;
            return { ...best, platform, rowIndex, columnCount };
        }
    }
    return null;
};
