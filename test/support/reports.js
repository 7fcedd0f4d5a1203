import { expect } from "@playwright/test";
import { getButton, getTextbox } from "./locators.js";

/** Locates a StatGrid tile by its label. */
export const getStat = (page, label) => page.getByRole("group", { name: label, exact: true });

/** Fills the report form. `fields` maps each input's label to its text. */
export const fillReportForm = async (page, fields) => {
    for (const [label, text] of Object.entries(fields)) await getTextbox(page, label).fill(text);
};

/** Confirms the open dialog of a publication or a correction. */
export const confirmPublish = async (page) => {
    await getButton(page.getByRole("dialog"), "Publish").click();
    await expect(page.getByRole("dialog")).toBeHidden();
};
