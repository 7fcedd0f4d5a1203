import { BRAND_COLORS } from "@cuebrief/domain/brand";

// Inter has no emoji, and would print a placeholder box for each.
const EMOJI = /\p{Emoji_Presentation}|\uFE0F|\u200D/gu;

const TEXT_STYLES = {
    brand: { font: "semibold", size: 13, color: BRAND_COLORS.primary },
    title: { font: "semibold", size: 24, color: BRAND_COLORS.text },
    heading: { font: "semibold", size: 13, color: BRAND_COLORS.text },
    body: { font: "regular", size: 10.5, color: BRAND_COLORS.text },
    strong: { font: "semibold", size: 10.5, color: BRAND_COLORS.text },
    caption: { font: "regular", size: 9, color: BRAND_COLORS.textMuted },
};

const applyTextStyle = (doc, styleName) => {
    const { font, size, color } = TEXT_STYLES[styleName];
    return doc.font(font, size).fillColor(color).lineGap(2);
};

const removeEmoji = (text) => String(text).replace(EMOJI, "");

/** Returns the width between the page's margins. */
export const getContentWidth = ({ page }) => page.width - page.margins.left - page.margins.right;

/** Returns the height of `text` when wrapped to `width`. */
export const measureText = (doc, text, { style = "body", width }) =>
    applyTextStyle(doc, style).heightOfString(removeEmoji(text), { width });

/** Draws wrapped `text` and moves `doc.y` below it. Other options are pdfkit's. */
export const drawText = (
    doc,
    text,
    { style = "body", x = doc.page.margins.left, y = doc.y, ...textOptions } = {},
) => applyTextStyle(doc, style).text(removeEmoji(text), x, y, textOptions);
