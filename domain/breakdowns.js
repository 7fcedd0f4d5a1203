// A breakdown is an imported report's `by_day` or `by_region`: rows keyed by measure.
import { addCalendarDays, countDaysBetween } from "./dates.js";
import { FIGURE_IDS, RESULT_FIGURE_IDS, SUMMABLE_FIGURE_IDS } from "./figures.js";
import { hasMeasure, readMeasures, SPEND, SUMMABLE_MEASURES } from "./measures.js";

const MAX_SERIES_DAYS = 366;

/** Lists the measures that `rows` can be charted by, starting with the result of `goal`. */
export const listBreakdownMeasures = (rows, goal) =>
    [...new Set([RESULT_FIGURE_IDS[goal], ...SUMMABLE_FIGURE_IDS, SPEND])].filter((measure) =>
        rows.some((row) => row[measure] > 0),
    );

/** Returns `{ date, value }` for consecutive days. A day that the file omitted has a null value. */
export const buildDailySeries = (rows, measure) => {
    const valuesByDate = new Map(rows.map((row) => [row.date, row[measure]]));
    const lastDate = rows.at(-1).date;
    const dayCount = Math.min(MAX_SERIES_DAYS, countDaysBetween(rows[0].date, lastDate) + 1);
    return Array.from({ length: dayCount }, (_, index) => {
        const date = addCalendarDays(lastDate, index + 1 - dayCount);
        return { date, value: valuesByDate.get(date) ?? null };
    });
};

export const findPeakDay = (series) =>
    series.reduce((peak, day) => (day.value > peak.value ? day : peak));

/** Returns `{ name, value, share }`, largest first. `share` is a fraction of the report's total. */
export const rankRegions = (report, measure) => {
    const rows = report.by_region.filter((row) => row[measure] > 0);
    const listedTotal = rows.reduce((total, row) => total + row[measure], 0);
    const total = Math.max(listedTotal, readMeasures(report)[measure] ?? 0);
    return rows
        .map((row) => ({ name: row.name, value: row[measure], share: row[measure] / total }))
        .sort((a, b) => b.value - a.value);
};

const omitMeasures = (rows, measures) =>
    rows
        .map((row) =>
            Object.fromEntries(Object.entries(row).filter(([key]) => !measures.includes(key))),
        )
        .filter((row) => SUMMABLE_MEASURES.some((measure) => hasMeasure(row, measure)));

/** Returns the breakdowns of `report`, less whatever `revision` contradicts. */
export const reconcileBreakdowns = (report, revision) => {
    const [previous, next] = [report, revision].map(readMeasures);
    const changedMeasures = [SPEND, ...FIGURE_IDS].filter((id) => previous[id] !== next[id]);
    const coversAllDays = report.by_day.every(
        ({ date }) => revision.period_start <= date && date <= revision.period_end,
    );
    return {
        by_day: coversAllDays ? omitMeasures(report.by_day, changedMeasures) : [],
        by_region: omitMeasures(report.by_region, changedMeasures),
    };
};
