/** Sends the Buffer `content` as a download. The extension of `fileName` sets the content type. */
export const sendFile = (res, fileName, content) => res.attachment(fileName).send(content);
