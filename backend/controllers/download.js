/** Keeps billing details and unreleased artwork out of a shared device's HTTP cache. */
export const disableCaching = (res) => res.set("Cache-Control", "private, no-store");

/** Sends the Buffer `content` as a download. The extension of `fileName` sets the content type. */
export const sendFile = (res, fileName, content) =>
    disableCaching(res).attachment(fileName).send(content);
