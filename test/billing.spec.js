import { readFile } from "node:fs/promises";
import { createSucceededPayment } from "../backend/test/support/payments.js";
import { expectAccessible } from "./support/accessibility.js";
import { expect, LAPTOP_VIEWPORT, test } from "./support/fixtures.js";
import { getButton, getCard, getTextbox, getVisibleText } from "./support/locators.js";

const downloadFile = async (page, buttonName) => {
    const [download] = await Promise.all([
        page.waitForEvent("download"),
        getButton(page, buttonName).click(),
    ]);
    return {
        name: download.suggestedFilename(),
        text: await readFile(await download.path(), "utf8"),
    };
};

test("an artist saves billing details", async ({ openApp, artist }) => {
    const page = await openApp(artist, "/billing");

    await getButton(page, "Edit billing details").click();
    await getTextbox(page, "Billing name").fill("Quill Records");
    await getButton(page, "Country: Choose a country").click();
    await page.getByRole("searchbox").fill("germ");
    await page.getByRole("radio", { name: "Germany" }).click();
    await expectAccessible(page);
    await getButton(page, "Save").click();

    await expect(getCard(page, "Billing details")).toContainText(/Quill Records.*Germany/);
});

test("a receipt downloads from Billing and from Detail", async ({ openApp, server, artist }) => {
    await createSucceededPayment(server, artist);
    const page = await openApp(artist, "/billing");
    const expectedFile = { name: "receipt-R-000001.pdf", text: expect.stringMatching(/^%PDF/) };

    expect(await downloadFile(page, "Receipt R-000001")).toEqual(expectedFile);
    await expectAccessible(page);

    await page.getByRole("button", { name: "Glass Tide video" }).click();
    await expect(getCard(page, "Payments")).toBeVisible();
    expect(await downloadFile(page, "Receipt R-000001")).toEqual(expectedFile);
});

test("staff total and export a custom period", async ({ openApp, server, artist, staff }) => {
    await createSucceededPayment(server, artist);
    await server.db("accounting_entries").update({ occurred_at: "2021-04-01T02:00:00Z" });
    const page = await openApp(staff, "/staff/payments", {
        viewport: LAPTOP_VIEWPORT,
        timezoneId: "America/New_York",
    });
    await expect(getVisibleText(page, "No money moved")).toBeVisible();

    await page.getByRole("radio", { name: "Custom dates" }).click();
    await page.getByLabel("First day").fill("2021-03-01");
    await page.getByLabel("Last day").fill("2021-03-31");
    await expectAccessible(page);
    await getButton(page, "Apply").click();

    await expect(page.getByRole("group", { name: "Net" })).toContainText("$230.00");
    await expect(getVisibleText(page, "Time zone: America/New York")).toBeVisible();
    await expectAccessible(page);
    expect(await downloadFile(page, "Export CSV")).toEqual({
        name: "payments-2021-03-01-to-2021-03-31.csv",
        text: expect.stringContaining("2021-03-31 22:00:00,Payment,R-000001"),
    });
});
