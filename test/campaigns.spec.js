import {
    createCampaign,
    createCampaignInStatus,
    PASSWORD,
    requestTransition,
} from "../backend/test/support/factories.js";
import { expectAccessible } from "./support/accessibility.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getCard, getTextbox, getVisibleText } from "./support/locators.js";

test("acceptance 1: a new account sees the empty state with a Create button", async ({
    openApp,
    guest,
}) => {
    const page = await openApp(guest, "/sign-up");

    await getTextbox(page, "Email").fill("nova@example.com");
    await getTextbox(page, "Password").fill(PASSWORD);
    await getButton(page, "Sign up").click();

    await expect(getVisibleText(page, "No campaigns yet")).toBeVisible();
    await expect(getButton(page, "Create")).toBeEnabled();
    await expectAccessible(page);
});

test("the status filter narrows the list", async ({ openApp, server, artist }) => {
    await createCampaign(artist, { title: "Unpaid single" });
    await createCampaignInStatus({ server, artist }, "paid", { title: "Booked single" });
    const page = await openApp(artist);
    await expect(getVisibleText(page, "Unpaid single")).toBeVisible();

    await page.getByRole("radio", { name: "Paid", exact: true }).click();

    await expect(getVisibleText(page, "Unpaid single")).toBeHidden();
    await expect(getVisibleText(page, "Booked single")).toBeVisible();
    await expectAccessible(page);
});

test("Detail shows a status change after one poll interval", async ({
    openApp,
    server,
    artist,
    staff,
}) => {
    const campaign = await createCampaignInStatus({ server, artist }, "paid");
    const page = await openApp(artist, `/campaigns/${campaign.id}`);
    await expect(getCard(page, "Timeline")).toContainText("Payment of $230.00 received.");

    await requestTransition(staff, campaign, "in_review", "Checking your video now.");
    await page.clock.fastForward(30_000);

    await expect(page.getByRole("group", { name: "Status" })).toContainText("In review");
    await expect(getCard(page, "Timeline")).toContainText("Checking your video now.");
    await expectAccessible(page);
});

test("cancelling a campaign asks first", async ({ openApp, artist }) => {
    const campaign = await createCampaign(artist);
    const page = await openApp(artist, `/campaigns/${campaign.id}`);

    await getButton(page, "Cancel campaign").click();
    await expectAccessible(page);
    await getButton(page.getByRole("dialog"), "Cancel campaign").click();

    await expect(getVisibleText(page, "You cancelled this campaign")).toBeVisible();
});
