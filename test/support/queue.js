import { expect } from "@playwright/test";
import { expectAccessible } from "./accessibility.js";
import { getButton, getTextbox } from "./locators.js";

export const getQueueRow = (page, title) =>
    page.getByRole("region", { name: "Campaigns" }).getByRole("button", { name: title });

/** Fills the open dialog's `fields`, keyed by label, checks it with axe, and submits it. */
export const submitDialog = async (page, submitLabel, fields = {}) => {
    const dialog = page.getByRole("dialog");
    for (const [label, text] of Object.entries(fields)) await getTextbox(dialog, label).fill(text);
    await expect(getButton(dialog, submitLabel)).toBeEnabled();
    // axe measures contrast, so the dialog's fade-in must finish first.
    await page.clock.runFor(1_000);
    await expectAccessible(page);
    await getButton(dialog, submitLabel).click();
    await expect(dialog).toBeHidden();
};
