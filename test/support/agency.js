import { getButton, getTextbox } from "./locators.js";

/** On the Packages screen, opens New package and fills it in. The caller presses Save. */
export const fillNewPackage = async (page, { destinationLabel, name, budget }) => {
    await page.getByRole("radio", { name: destinationLabel }).click();
    await getButton(page, "New package").click();
    await getTextbox(page, "Name").fill(name);
    await getTextbox(page, "Advertising budget").fill(budget);
    await getTextbox(page, "Shortest run").fill("5");
    await getTextbox(page, "Longest run").fill("20");
};
