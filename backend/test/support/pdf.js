import { extractText } from "unpdf";

/** Returns the text of the PDF in `buffer`, with each run of whitespace as one space. */
export const readPdfText = async (buffer) => {
    const { text } = await extractText(new Uint8Array(buffer));
    return text.join(" ").replace(/\s+/g, " ");
};
