import { getButton, getTextbox } from "./locators.js";

export const YOUTUBE_LINK = "https://youtu.be/k3Vx9TidePq";

export const getRadio = (page, name) => page.getByRole("radio", { name: new RegExp(`^${name}`) });

export const getStartDateInput = (page) => page.getByLabel("Preferred start date (optional)");

/** Completes step 1. The link selects its own destination unless one is already selected. */
export const completeLinkStep = async (page, link = YOUTUBE_LINK) => {
    await getTextbox(page, "Content link").fill(link);
    await getButton(page, "Next").click();
};

/** Completes step 2 of a blank form. */
const completePlanStep = async (page, { packageName = "Single", startDate } = {}) => {
    await getRadio(page, packageName).click();
    await getButton(page, "Add US & Canada").click();
    if (startDate) await getStartDateInput(page).fill(startDate);
    await getButton(page, "Next").click();
};

/** Fills a blank form and stops before Save. */
export const fillBrief = async (page, { link, title = "Glass Tide video", ...plan } = {}) => {
    await completeLinkStep(page, link);
    await completePlanStep(page, plan);
    await getTextbox(page, "Title").fill(title);
};

/** Moves a filled-in form from step 1 to step 3. */
export const skipToDetailsStep = async (page) => {
    for (const stepName of ["Step 2: Plan", "Step 3: Details"]) {
        await getButton(page, "Next").click();
        await page.getByRole("progressbar", { name: stepName }).waitFor();
    }
};

/** Chooses PNG files with the given contents in the artwork picker. */
export const pickArtwork = async (page, ...buffers) => {
    const chooserPromise = page.waitForEvent("filechooser");
    await page.getByRole("button", { name: /^Add artwork/ }).click();
    const chooser = await chooserPromise;
    await chooser.setFiles(
        buffers.map((buffer, index) => ({
            name: `cover-${index + 1}.png`,
            mimeType: "image/png",
            buffer,
        })),
    );
};
