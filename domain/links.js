import { DESTINATION_IDS, DESTINATIONS } from "./destinations.js";

export const MAX_LINK_LENGTH = 2_048;

/** Replaces the link of a deleted account's campaign. */
export const ERASED_LINK = "https://deleted.invalid/";

const SPOTIFY_URI = /^spotify:(track|album|artist|playlist|episode|show):([a-z0-9]+)$/i;
const SCHEMELESS_LINK = /^(?:[a-z0-9-]+\.)+[a-z]{2,}\//i;
const WEB_LINK = /https?:\/\/.+/i;
const PUBLIC_HOSTNAME = /^(?:[^.]+\.)+[a-z][a-z0-9-]+$/;
const ENCLOSING_PUNCTUATION = /^[("'“‘<[]+|[)"'”’>\].,;!]+$/g;
// Share sheets add zero-width and text-direction characters around links.
const TOKEN_SEPARATOR = /[\s\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]+/;

const expandToken = (token) => {
    const uri = SPOTIFY_URI.exec(token);
    if (uri) return `https://open.spotify.com/${uri[1].toLowerCase()}/${uri[2]}`;
    return SCHEMELESS_LINK.test(token) ? `https://${token}` : WEB_LINK.exec(token)?.[0];
};

const parseToken = (token) => {
    const link = expandToken(token.replace(ENCLOSING_PUNCTUATION, ""));
    if (!link || !URL.canParse(link)) return null;
    const url = new URL(link);
    // Expo's URL implementation on phones keeps the hostname's letter case.
    url.hostname = url.hostname.toLowerCase();
    const hasCredentials = url.username !== "" || url.password !== "";
    return PUBLIC_HOSTNAME.test(url.hostname) && !hasCredentials ? url : null;
};

const parseLinks = (text) => text.split(TOKEN_SEPARATOR).map(parseToken).filter(Boolean);

const findDestination = ({ hostname }) =>
    DESTINATION_IDS.find((id) =>
        DESTINATIONS[id].domains.some((domain) => `.${hostname}`.endsWith(`.${domain}`)),
    );

const describeWrongHost = (url, destination) => {
    const { label, domains } = DESTINATIONS[destination];
    const suggestedDestination = findDestination(url);
    const cause = suggestedDestination
        ? `That link is for ${DESTINATIONS[suggestedDestination].label}.`
        : `That link isn't on ${label}.`;
    return { error: `${cause} Use a link from ${domains.join(" or ")}.`, suggestedDestination };
};

/** Returns the destination of the first link in `text` that is on a destination's domain. */
export const detectDestination = (text) =>
    parseLinks(text.slice(0, MAX_LINK_LENGTH)).map(findDestination).find(Boolean);

/**
 * Extracts the https link from pasted `text`. Without a `destination`, any host is valid.
 * Returns `{ url }`, or `{ error }` with an optional `suggestedUrl` or `suggestedDestination`.
 */
export const checkLink = (text, destination) => {
    const tooLong = { error: "That link is too long. Paste a shorter share link." };
    if (text.length > MAX_LINK_LENGTH) return tooLong;

    const urls = parseLinks(text);
    if (urls.length === 0) return { error: "Paste a link that starts with https://" };

    const destinationUrl = destination && urls.find((url) => findDestination(url) === destination);
    const acceptsAnyHost = !destination || DESTINATIONS[destination].acceptsAnyHost;
    if (!destinationUrl && !acceptsAnyHost) return describeWrongHost(urls[0], destination);

    const { href, protocol } = destinationUrl || urls[0];
    if (protocol !== "https:") {
        return {
            error: "The link must start with https://",
            suggestedUrl: href.replace("http:", "https:"),
        };
    }
    // Percent-encoding can make `href` longer than `text`.
    return href.length > MAX_LINK_LENGTH ? tooLong : { url: href };
};
