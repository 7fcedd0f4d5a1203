import { checkLink } from "./links.js";

// The last character excludes the punctuation that ends a sentence.
const HTTPS_LINK = /(https:\/\/[^\s<>"“”]*[^\s<>"“”'’)\].,;:!?])/;

/** Each placeholder of a saved reply, and the conversation field that replaces it. */
const FIELDS_BY_PLACEHOLDER = {
    "{artist}": "owner_name",
    "{campaign}": "campaign_title",
    "{reference}": "reference",
};

export const PLACEHOLDERS = Object.keys(FIELDS_BY_PLACEHOLDER);

export const fillPlaceholders = (text, conversation) =>
    text.replace(/\{\w+\}/g, (match) => conversation[FIELDS_BY_PLACEHOLDER[match]] ?? match);

/** Splits `body` into `{ text, url? }` segments, which join to `body` again. */
export const splitByLinks = (body) =>
    body
        .split(HTTPS_LINK)
        // split() puts the captured links at the odd indexes.
        .map((text, index) => (index % 2 === 1 ? { text, url: checkLink(text).url } : { text }));
