import { createCampaign } from "../backend/test/support/factories.js";
import { expectAccessible } from "./support/accessibility.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getCard, getVisibleText } from "./support/locators.js";
import { readDeviceStorage } from "./support/storage.js";

const restartOffline = async (page) => {
    await expect.poll(() => page.evaluate(async () => Boolean(await caches.match("/")))).toBe(true);
    await page.context().setOffline(true);
    await page.reload();
};

test("acceptance 11: an offline start shows cached lists with Last updated, and disables Create", async ({
    openApp,
    artist,
}) => {
    const { title } = await createCampaign(artist);
    const page = await openApp(artist, "/", { serviceWorkers: "allow" });
    await expect.poll(() => readDeviceStorage(page)).toContain(title);

    await restartOffline(page);

    await expect(getVisibleText(page, title)).toBeVisible();
    await expect(getVisibleText(page, /^Last updated today/)).toBeVisible();
    await expect(getButton(page, "Create")).toBeDisabled();
    await expectAccessible(page);
});

test("an offline start opens a cached Detail read-only", async ({ openApp, artist }) => {
    const campaign = await createCampaign(artist);
    const page = await openApp(artist, `/campaigns/${campaign.id}`, { serviceWorkers: "allow" });
    await expect.poll(() => readDeviceStorage(page)).toContain(campaign.content_url);

    await restartOffline(page);

    await expect(getCard(page, "Price")).toContainText("$230.00");
    await expect(getButton(page, "Cancel campaign")).toBeDisabled();
});

test("reconnecting refreshes the list by itself", async ({ openApp, artist }) => {
    const page = await openApp(artist);
    await expect(getVisibleText(page, "No campaigns yet")).toBeVisible();
    await page.context().setOffline(true);
    await expect(getButton(page, "Create")).toBeDisabled();
    const { title } = await createCampaign(artist);

    await page.context().setOffline(false);

    await expect(getVisibleText(page, title)).toBeVisible();
    await expect(getButton(page, "Create")).toBeEnabled();
});

test("signed out and offline, a full-screen notice offers Retry", async ({ openApp, guest }) => {
    const page = await openApp(guest);
    await expect(getButton(page, "Sign in")).toBeVisible();

    await page.context().setOffline(true);

    await expect(getButton(page, "Retry")).toBeVisible();
    await expect(getButton(page, "Sign in")).toBeHidden();
});

test("a slow call shows a spinner, then an error whose Retry recovers", async ({
    openApp,
    artist,
}) => {
    const campaign = await createCampaign(artist);
    const page = await openApp(artist);
    const heldRoute = new Promise((resolve) => {
        page.route(`**/api/campaigns/${campaign.id}`, resolve, { times: 1 });
    });

    await getVisibleText(page, campaign.title).click();
    await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
    await (await heldRoute).abort("timedout");
    await getButton(page, "Retry").click();

    await expect(getCard(page, "Brief")).toBeVisible();
});

test("a screen seen before shows its cached content while it refreshes", async ({
    openApp,
    artist,
}) => {
    const campaign = await createCampaign(artist);
    const page = await openApp(artist, `/campaigns/${campaign.id}`);
    await expect(getCard(page, "Timeline")).toContainText("Created");
    await getButton(page, "Go back").click();
    await expect(page.getByRole("button", { name: campaign.title })).toBeVisible();
    await page.route("**/api/**", () => {});

    await page.getByRole("button", { name: campaign.title }).click();

    await expect(getCard(page, "Timeline")).toContainText("Created");
    await expect(page.getByRole("progressbar")).toBeHidden();
});

test("a failed refresh keeps the list and says how old it is", async ({ openApp, artist }) => {
    const { title } = await createCampaign(artist);
    const page = await openApp(artist);
    await expect(getVisibleText(page, title)).toBeVisible();
    await page.route("**/api/**", (route) => route.abort());

    await getButton(page, "Refresh").click();

    await expect(getVisibleText(page, /^Last updated/)).toBeVisible();
    await expect(getVisibleText(page, title)).toBeVisible();
});
