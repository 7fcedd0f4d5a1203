/** Builds a LIKE pattern that matches `text` literally, anywhere in a value. */
export const buildContainsPattern = (text) => `%${text.replace(/[\\%_]/g, "\\$&")}%`;
