import { FIGURE_IDS, SUMMABLE_FIGURE_IDS } from "@cuebrief/domain/figures";

// Here `spend` is in major units of the file's currency.
export const FIGURE_FIELDS = ["spend", ...FIGURE_IDS];
const SUMMABLE_FIELDS = ["spend", ...SUMMABLE_FIGURE_IDS];

// Platforms round each row, so rows and their total differ slightly.
const ROUNDING_TOLERANCE = 0.005;

/** Sums the figures that the items of `figuresList` have, except reach. */
const sumFigures = (figuresList) => {
    const sums = {};
    for (const field of SUMMABLE_FIELDS.filter((name) => figuresList[0]?.[name] !== undefined)) {
        const sum = figuresList.reduce((total, figures) => total + figures[field], 0);
        // Removes floating-point error, as in 0.1 + 0.2.
        sums[field] = field === "spend" ? Math.round(sum * 1e4) / 1e4 : sum;
    }
    return sums;
};

export const sumRowFigures = (rows) => sumFigures(rows.map((row) => row.figures));

/** Returns one number by which rows can be compared: spend, or else the first figure present. */
export const getMagnitude = (figures) =>
    figures[FIGURE_FIELDS.find((field) => field in figures)] ?? 0;

export const exceedsBeyondRounding = (value, other) => value > other * (1 + ROUNDING_TOLERANCE);

export const isEqualWithinRounding = (a, b) =>
    !exceedsBeyondRounding(a, b) && !exceedsBeyondRounding(b, a);

export const matchesSums = (figures, sums) =>
    Object.entries(sums).every(([field, sum]) => isEqualWithinRounding(figures[field], sum));
