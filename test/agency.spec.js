import { expectAccessible } from "./support/accessibility.js";
import { fillNewPackage } from "./support/agency.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getCard, getTextbox, getVisibleText } from "./support/locators.js";

test("an admin sees the fee and total while creating a package", async ({ openApp, admin }) => {
    const page = await openApp(admin, "/admin/packages");

    await fillNewPackage(page, { destinationLabel: "TikTok", name: "Premiere", budget: "300" });

    await expect(page.getByRole("dialog")).toContainText(/fee\$45\.00Artist pays\$345\.00/);
    await expectAccessible(page);
    await getButton(page, "Save").click();
    await expect(getCard(page, "Premiere")).toContainText("$345.00");
});

test("an admin retires and restores a package", async ({ openApp, admin }) => {
    const page = await openApp(admin, "/admin/packages");
    const card = getCard(page, "Single");

    await getButton(card, "Retire").click();
    await expectAccessible(page);
    await getButton(page.getByRole("dialog"), "Retire").click();
    await expect(card).toContainText("Retired");
    await expectAccessible(page);
    await getButton(card, "Restore").click();

    await expect(card).toContainText("On sale");
});

test("an admin edits the business details", async ({ openApp, admin }) => {
    const page = await openApp(admin, "/admin/business");

    await getTextbox(page, "Business name").fill("Northlight Promotion");
    await expectAccessible(page);
    await getButton(page, "Save").click();

    await expect(getVisibleText(page, "Business details saved.")).toBeVisible();
    await page.reload();
    await expect(getTextbox(page, "Business name")).toHaveValue("Northlight Promotion");
});
