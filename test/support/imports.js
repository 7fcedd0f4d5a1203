import { getButton } from "./locators.js";

/** Picks `buffer` on the import screen, through the browser's file dialog. */
export const chooseImportFile = async (page, buffer, name = "export.csv") => {
    const fileChooserPromise = page.waitForEvent("filechooser");
    await getButton(page, /^Choose (another )?file$/).click();
    const fileChooser = await fileChooserPromise;
    await fileChooser.setFiles({ name, mimeType: "application/octet-stream", buffer });
};
