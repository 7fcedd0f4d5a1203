import { BRAND_COLORS } from "@cuebrief/domain/brand";
import { drawText, getContentWidth, measureText } from "./text.js";

const SECTION_GAP = 24;
const COLUMN_GAP = 24;
const PADDING = 7;
// Room for a heading and the first lines under it.
const MIN_SECTION_HEIGHT = 96;
const VALUE_WIDTH_RATIO = 0.3;

/** Starts a new page unless `height` points fit on this one. */
export const ensureSpace = (doc, height) => {
    if (doc.y + height > doc.page.maxY()) doc.addPage();
};

export const addHeading = (doc, text) => {
    doc.y += SECTION_GAP;
    ensureSpace(doc, MIN_SECTION_HEIGHT);
    drawText(doc, text, { style: "heading" });
};

/** Flows over as many pages as it needs. `style` is "body", "strong" or "caption". */
export const addParagraph = (doc, text, style = "body") => {
    doc.y += PADDING;
    drawText(doc, text, { style });
};

const addTableRow = (doc, { label, value, hint, isTotal }) => {
    const { left } = doc.page.margins;
    const rowWidth = getContentWidth(doc);
    const valueWidth = rowWidth * VALUE_WIDTH_RATIO;
    const style = isTotal ? "strong" : "body";
    const labelBox = { style, width: rowWidth - valueWidth - COLUMN_GAP };
    const hintBox = { ...labelBox, style: "caption" };
    const valueBox = { style, width: valueWidth, x: left + rowWidth - valueWidth, align: "right" };

    const labelHeight =
        measureText(doc, label, labelBox) + (hint ? measureText(doc, hint, hintBox) : 0);
    const rowHeight = Math.max(labelHeight, measureText(doc, value, valueBox)) + 2 * PADDING;
    ensureSpace(doc, rowHeight);

    const top = doc.y;
    drawText(doc, label, { ...labelBox, y: top + PADDING });
    if (hint) drawText(doc, hint, hintBox);
    drawText(doc, value, { ...valueBox, y: top + PADDING });
    doc.y = top + rowHeight;
    doc.rect(left, doc.y - 1, rowWidth, 0.75).fill(BRAND_COLORS.border);
};

/** Each of `rows` is `{ label, value, hint?, isTotal? }`. A row never splits across pages. */
export const addTable = (doc, rows) => {
    for (const row of rows) addTableRow(doc, row);
};

/** Sets short texts side by side. Each of `columns` is `{ label, text }`. */
export const addColumns = (doc, columns) => {
    const width = (getContentWidth(doc) + COLUMN_GAP) / columns.length - COLUMN_GAP;
    const heights = columns.map(
        ({ label, text }) =>
            measureText(doc, label, { style: "caption", width }) +
            measureText(doc, text, { width }),
    );
    doc.y += SECTION_GAP;
    ensureSpace(doc, Math.max(...heights));

    const top = doc.y;
    for (const [index, { label, text }] of columns.entries()) {
        const x = doc.page.margins.left + index * (width + COLUMN_GAP);
        drawText(doc, label, { style: "caption", x, y: top, width });
        drawText(doc, text, { x, width });
    }
    doc.y = top + Math.max(...heights);
};
