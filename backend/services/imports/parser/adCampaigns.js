import { hash } from "node:crypto";
import { COUNTRY_CODES, getCountryName } from "@cuebrief/domain/countries";
import { groupItems } from "../../grouping.js";
import { memoizeByCell, readText } from "./cells.js";
import { sumRowFigures } from "./figureSums.js";
import { LimitError } from "./fileErrors.js";
import { MAX_AD_CAMPAIGNS } from "./limits.js";

const MAX_REGION_LENGTH = 80;

export const hasActivity = (row) => Object.values(row.figures).some((value) => value > 0);

/** Returns `getDay(row)`, or null unless each row covers one day. */
const createDayGetter = (rows, { day, periodStart = day, periodEnd = day }, readDate) => {
    if (!periodStart || !periodEnd) return null;
    const getDay = ({ cells }) => readDate(cells[(day ?? periodStart).index]);
    const getLastDay = ({ cells }) => readDate(cells[(day ?? periodEnd).index]);
    return rows.every((row) => getDay(row) && getDay(row) === getLastDay(row)) ? getDay : null;
};

/** Returns `getRegion(row)`, or null. Only a country column has country codes: "CA" is a state too. */
const createRegionGetter = ({ country, region }) => {
    const column = country ?? region;
    if (!column) return null;
    const readRegion = memoizeByCell((cell) => {
        const name = readText(cell, MAX_REGION_LENGTH);
        const code = name.toUpperCase();
        if (country && COUNTRY_CODES.includes(code)) return getCountryName(code);
        return code === "" || code === "UNKNOWN" ? "Unknown" : name;
    });
    return ({ cells }) => readRegion(cells[column.index]);
};

const buildNameKey = (cell) =>
    readText(cell)
        .toLowerCase()
        .replace(/\p{Pd}/gu, "-")
        .replace(/[‘’]/g, "'");

const compareKeys = (a, b) => (a.key < b.key ? -1 : 1);

/** Sums `rows` by `getKey(row)`. Returns `[{ key, figures }]`, sorted by key. */
export const buildBreakdown = (rows, getKey) =>
    Array.from(groupItems(rows, getKey), ([key, group]) => ({
        key,
        figures: sumRowFigures(group),
    })).sort(compareKeys);

/**
 * Sums `rows` by ad campaign. `key` is the name in lower case; it is "" for rows without a name.
 * `digest` identifies the figures, whatever the file's format and row order.
 */
export const summarizeAdCampaigns = (rows, columns, readDate) => {
    const getNameCell = ({ cells }) => cells[columns.campaign?.index];
    const getKey = memoizeByCell(buildNameKey);
    const groups = groupItems(rows, (row) => getKey(getNameCell(row)));
    if (groups.size > MAX_AD_CAMPAIGNS) throw new LimitError(MAX_AD_CAMPAIGNS, "ad campaigns");

    const getDay = createDayGetter(rows, columns, readDate);
    const getRegion = createRegionGetter(columns);
    const adCampaigns = Array.from(groups, ([key, group]) => {
        const content = {
            figures: sumRowFigures(group),
            reach: (group.length === 1 && group[0].figures.reach) || null,
            days: getDay ? buildBreakdown(group, getDay) : [],
            regions: getRegion ? buildBreakdown(group, getRegion) : [],
        };
        const digest = hash("sha256", JSON.stringify(content));
        return { key, name: readText(getNameCell(group[0])), digest, ...content };
    });
    return {
        adCampaigns: adCampaigns.sort(compareKeys),
        hasDays: Boolean(getDay),
        hasRegions: Boolean(getRegion),
    };
};
