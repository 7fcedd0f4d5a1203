import { createArtist, createCampaign } from "../backend/test/support/factories.js";
import { signOut } from "./support/accounts.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getCard, getVisibleText } from "./support/locators.js";
import { signIn } from "./support/session.js";
import { readDeviceStorage } from "./support/storage.js";

/** Opens a campaign's Detail, waits until it is cached, and lets the session expire there. */
const expireOnDetail = async ({ openApp, server, artist }) => {
    const campaign = await createCampaign(artist);
    const page = await openApp(artist, `/campaigns/${campaign.id}`);
    await expect.poll(() => readDeviceStorage(page)).toContain(campaign.title);
    await server.db("sessions").update({ expires_at: new Date(0) });
    await page.clock.fastForward(30_000);
    await expect(getVisibleText(page, "Your session ended.")).toBeVisible();
    return { page, campaign };
};

test("a deep link opens after sign-in", async ({ openApp, guest, artist }) => {
    const campaign = await createCampaign(artist);
    const page = await openApp(guest, `/campaigns/${campaign.id}`);

    await signIn(page, artist.user.email);

    await expect(getCard(page, "Brief")).toBeVisible();
    await expect(page).toHaveURL(`/campaigns/${campaign.id}`);
});

test("a staff link opens Campaigns for an artist", async ({ openApp, artist }) => {
    const page = await openApp(artist, "/staff/queue");

    await expect(getVisibleText(page, "No campaigns yet")).toBeVisible();
});

test("another artist's campaign shows the server's message", async ({
    openApp,
    server,
    artist,
}) => {
    const campaign = await createCampaign(await createArtist(server));

    const page = await openApp(artist, `/campaigns/${campaign.id}`);

    await expect(getVisibleText(page, "We couldn't find that campaign.")).toBeVisible();
});

test("after an expired session, the same user returns to their screen", async ({
    openApp,
    server,
    artist,
}) => {
    const { page } = await expireOnDetail({ openApp, server, artist });

    await signIn(page, artist.user.email);

    await expect(getCard(page, "Brief")).toBeVisible();
});

test("after an expired session, another user starts at home", async ({
    openApp,
    server,
    artist,
}) => {
    const { page } = await expireOnDetail({ openApp, server, artist });

    await signIn(page, (await createArtist(server)).user.email);

    await expect(getVisibleText(page, "No campaigns yet")).toBeVisible();
});

test("an expired session leaves no cache or token on the device", async ({
    openApp,
    server,
    artist,
}) => {
    const { page, campaign } = await expireOnDetail({ openApp, server, artist });

    const storage = await readDeviceStorage(page);

    expect(storage).not.toContain(campaign.title);
    expect(storage).not.toContain(artist.token);
});

test("another tab follows a sign-out and the next account's sign-in", async ({
    openApp,
    server,
    artist,
}) => {
    const { title } = await createCampaign(artist);
    const page = await openApp(artist);
    const otherPage = await page.context().newPage();
    await otherPage.goto("/");
    await expect(getVisibleText(otherPage, title)).toBeVisible();

    await signOut(page);
    await expect(getButton(otherPage, "Sign in")).toBeVisible();
    await signIn(page, (await createArtist(server)).user.email);

    await expect(getVisibleText(otherPage, "No campaigns yet")).toBeVisible();
});
