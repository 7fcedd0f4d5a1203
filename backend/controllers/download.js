/** Sends the Buffer `content` as a download. The extension of `fileName` sets the content type. */
export const sendFile = (res, fileName, content) =>
    res.set("Cache-Control", "private, no-store").attachment(fileName).send(content);
