import { BRAND_COLORS } from "@cuebrief/domain/brand";
import { findPeakDay } from "@cuebrief/domain/breakdowns";
import { formatDay } from "@cuebrief/domain/dates";
import { formatMeasure, getMeasureLabel } from "@cuebrief/domain/measures";
import { addHeading, ensureSpace } from "../pdf/blocks.js";
import { drawText, getContentWidth } from "../pdf/text.js";

const GAP = 12;
const TILE_HEIGHT = 54;
const TILE_RADIUS = 8;
const HEADING_HEIGHT = 44;
const PLOT_HEIGHT = 96;
const AXIS_WIDTH = 52;
const LABEL_WIDTH = 48;
const LABEL_HEIGHT = 12;
const MAX_BAR_WIDTH = 36;
const BAR_WIDTH_RATIO = 0.7;

/** Draws a row of tiles. Each of `highlights` is `{ label, value }`. */
export const addHighlights = (doc, highlights) => {
    if (highlights.length === 0) return;
    ensureSpace(doc, GAP + TILE_HEIGHT);
    const top = doc.y + GAP;
    const width = (getContentWidth(doc) + GAP) / highlights.length - GAP;
    for (const [index, { label, value }] of highlights.entries()) {
        const left = doc.page.margins.left + index * (width + GAP);
        doc.roundedRect(left, top, width, TILE_HEIGHT, TILE_RADIUS);
        doc.fillAndStroke(BRAND_COLORS.background, BRAND_COLORS.border);
        drawText(doc, label, { style: "caption", x: left + GAP, y: top + GAP });
        drawText(doc, value, { style: "brand", x: left + GAP });
    }
    doc.y = top + TILE_HEIGHT;
};

const drawGridLine = (doc, y, label) => {
    const { left } = doc.page.margins;
    doc.rect(left + AXIS_WIDTH, y, getContentWidth(doc) - AXIS_WIDTH, 0.75);
    doc.fill(BRAND_COLORS.border);
    drawText(doc, label, { style: "caption", y: y - LABEL_HEIGHT / 2, lineBreak: false });
};

/** Draws a heading and a bar for each day of `series`; see buildDailySeries. */
export const addDailyChart = (doc, series, measure) => {
    ensureSpace(doc, HEADING_HEIGHT + GAP + PLOT_HEIGHT + 2 * LABEL_HEIGHT);
    addHeading(doc, `${getMeasureLabel(measure)} by day`);

    const baseline = doc.y + GAP + PLOT_HEIGHT;
    const peakValue = findPeakDay(series).value;
    drawGridLine(doc, baseline - PLOT_HEIGHT, formatMeasure(measure, peakValue));
    drawGridLine(doc, baseline, formatMeasure(measure, 0));

    const dayWidth = (getContentWidth(doc) - AXIS_WIDTH) / series.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, dayWidth * BAR_WIDTH_RATIO);
    const labelInterval = Math.ceil(LABEL_WIDTH / dayWidth);
    for (const [index, { date, value }] of series.entries()) {
        const centerX = doc.page.margins.left + AXIS_WIDTH + (index + 0.5) * dayWidth;
        if (value > 0) {
            const barHeight = (value / peakValue) * PLOT_HEIGHT;
            doc.rect(centerX - barWidth / 2, baseline - barHeight, barWidth, barHeight);
            doc.fill(BRAND_COLORS.primary);
        }
        if (index % labelInterval === 0) {
            drawText(doc, formatDay(date), {
                style: "caption",
                x: centerX - LABEL_WIDTH / 2,
                y: baseline + LABEL_HEIGHT / 2,
                width: LABEL_WIDTH,
                align: "center",
            });
        }
    }
};
