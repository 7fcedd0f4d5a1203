// Safari reads the object URL after the click returns.
const REVOKE_DELAY_MS = 60_000;

export const saveFile = async ({ bytes, fileName, mimeType }) => {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), REVOKE_DELAY_MS);
};

/** A browser's downloads belong to its user, and the app keeps no copy. */
export const deleteSavedFiles = async () => {};
