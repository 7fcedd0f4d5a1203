import { createCampaignInStatus } from "../backend/test/support/factories.js";
import { requestStop } from "../backend/test/support/queue.js";
import { expectAccessible } from "./support/accessibility.js";
import { expect, LAPTOP_VIEWPORT, test } from "./support/fixtures.js";
import { getButton, getCard, getTextbox } from "./support/locators.js";
import { getQueueRow, submitDialog } from "./support/queue.js";

const LAPTOP = { viewport: LAPTOP_VIEWPORT };

test.beforeEach(async ({ server, artist }) => {
    await createCampaignInStatus({ server, artist }, "paid", { title: "Paper Moon" });
    const campaign = await createCampaignInStatus({ server, artist }, "paid", { title: "Jukebox" });
    await requestStop(artist, campaign);
});

test("on a phone, a counted view leads to the campaign that needs work", async ({
    openApp,
    staff,
}) => {
    const page = await openApp(staff);

    await page.getByRole("radio", { name: "Requests, 1" }).click();

    await expect(getQueueRow(page, "Jukebox")).toContainText("Stop requested");
    await expect(getQueueRow(page, "Paper Moon")).toBeHidden();
    await expectAccessible(page);
    await getQueueRow(page, "Jukebox").click();
    await expect(getCard(page, "Requests")).toContainText("The release is postponed.");
    await expectAccessible(page);
});

test("on a laptop, a reload keeps the view and the open campaign", async ({ openApp, staff }) => {
    const page = await openApp(staff, "/", LAPTOP);
    await page.getByRole("radio", { name: "Requests, 1" }).click();
    await getQueueRow(page, "Jukebox").click();
    await expect(page).toHaveURL(/campaign=/);

    await page.reload();

    await expect(getCard(page, "Open campaign")).toContainText("Jukebox");
    await expect(page.getByRole("radio", { name: "Requests, 1" })).toBeChecked();
    await expectAccessible(page);
});

test("the keyboard moves through the queue, searches it and leaves it", async ({
    openApp,
    staff,
}) => {
    const page = await openApp(staff, "/", LAPTOP);
    const pane = getCard(page, "Open campaign");
    await expect(getQueueRow(page, "Jukebox")).toBeVisible();

    for (const [key, title] of [
        ["j", "Paper Moon"],
        ["ArrowDown", "Jukebox"],
        ["k", "Paper Moon"],
    ]) {
        await page.keyboard.press(key);
        await expect(pane).toContainText(title);
    }

    await page.keyboard.type("/juk");
    await expect(page.getByRole("searchbox")).toHaveValue("juk");
    await expect(getQueueRow(page, "Paper Moon")).toBeHidden();
    await expect(getQueueRow(page, "Jukebox")).toBeVisible();
    await page.keyboard.press("ArrowDown");
    await expect(pane).toContainText("Jukebox");

    await page.keyboard.press("Tab");
    await expect(pane).toBeFocused();
});

test("shortcut keys are plain text inside a dialog", async ({ openApp, staff }) => {
    const page = await openApp(staff, "/", LAPTOP);
    await getQueueRow(page, "Paper Moon").click();
    await getButton(page, "Start review").click();

    await expect(getTextbox(page, "Note to the artist")).toBeFocused();
    await page.keyboard.type("j/k");

    await expect(getTextbox(page, "Note to the artist")).toHaveValue("j/k");
});

test("assigning a campaign updates its row and the Mine count", async ({ openApp, staff }) => {
    const page = await openApp(staff, "/", LAPTOP);
    await getQueueRow(page, "Paper Moon").click();

    await page.getByRole("button", { name: "Unassigned" }).click();
    await expect(page.getByRole("radio", { name: "Sam Okafor (you)" })).toBeChecked();
    await submitDialog(page, "Save");

    await expect(getQueueRow(page, "Paper Moon")).toContainText("Sam Okafor");
    await expect(page.getByRole("radio", { name: "Mine, 1" })).toBeVisible();
});
