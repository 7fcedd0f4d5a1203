import { buffer } from "node:stream/consumers";
import { BRAND_COLORS } from "@cuebrief/domain/brand";
import { drawText, getContentWidth } from "./text.js";

const MARGINS = { top: 56, right: 56, bottom: 72, left: 56 };
const BRAND_BAR_HEIGHT = 8;
const FOOTER_HEIGHT = 48;
const TITLE_GAP = 16;

const drawHeader = (doc, { issuer, title, subtitle }) => {
    drawText(doc, issuer, { style: "brand" });
    drawText(doc, title, { style: "title", y: doc.y + TITLE_GAP });
    if (subtitle) drawText(doc, subtitle);
};

const drawPageFrame = (doc, footer, pageLabel) => {
    const { width, height } = doc.page;
    const gradient = doc
        .linearGradient(0, 0, width, 0)
        .stop(0, BRAND_COLORS.primary)
        .stop(1, BRAND_COLORS.accent);
    doc.rect(0, 0, width, BRAND_BAR_HEIGHT).fill(gradient);

    // Without a `height`, pdfkit starts a new page for text inside the bottom margin.
    const footerBox = {
        style: "caption",
        y: height - FOOTER_HEIGHT,
        width: getContentWidth(doc),
        height: FOOTER_HEIGHT,
    };
    drawText(doc, footer, footerBox);
    drawText(doc, pageLabel, { ...footerBox, align: "right" });
};

/**
 * Renders an A4 document to a Buffer. `issuer` is the agency's name, and `footer` is a short line
 * for every page. `drawContent(doc)` adds blocks to the pdfkit document, below the header.
 */
export const renderPdf = async ({ issuer, title, subtitle, footer = "" }, drawContent) => {
    // Imported on first use, so that a server that renders no PDF does not hold them in memory.
    const { default: PDFDocument } = await import("pdfkit");
    const { FONTS } = await import("./fonts.js");
    const doc = new PDFDocument({
        size: "A4",
        margins: MARGINS,
        lang: "en",
        info: { Title: title, Author: issuer },
        bufferPages: true,
    });
    for (const [name, font] of Object.entries(FONTS)) doc.registerFont(name, font);
    drawHeader(doc, { issuer, title, subtitle });
    drawContent(doc);

    const { count: pageCount } = doc.bufferedPageRange();
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
        doc.switchToPage(pageIndex);
        drawPageFrame(doc, footer, `Page ${pageIndex + 1} of ${pageCount}`);
    }
    doc.end();
    return buffer(doc);
};
