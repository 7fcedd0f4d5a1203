import { createCampaign } from "../backend/test/support/factories.js";
import {
    fetchConversation,
    fetchMessages,
    sendMessage,
    sendNumberedMessages,
} from "../backend/test/support/messages.js";
import { expectAccessible } from "./support/accessibility.js";
import { expect, LAPTOP_VIEWPORT, test } from "./support/fixtures.js";
import { getButton, getCard, getTextbox, getVisibleText } from "./support/locators.js";
import { getThread, sendFromComposer, submitMessage } from "./support/messages.js";

const QUESTION = "When do the ads start?";

const getConversationPath = (campaign) => `/campaigns/${campaign.id}/conversation`;

const getBubble = (page, text) => getThread(page).getByText(text, { exact: true });

const expectUnreadCount = (reader, campaign, unread_count) =>
    expect.poll(() => fetchConversation(reader, campaign)).toMatchObject({ unread_count });

/** Repeats `scroll` until the message with `text` is on screen. */
const scrollUntilVisible = (page, text, scroll) =>
    expect(async () => {
        await scroll();
        await expect(getBubble(page, text)).toBeInViewport({ timeout: 250 });
    }).toPass({ intervals: [0] });

test("acceptance 10: a question and its reply share a thread, with 1 unread for the artist", async ({
    openApp,
    artist,
    staff,
}) => {
    const campaign = await createCampaign(artist);
    const artistPage = await openApp(artist, `/campaigns/${campaign.id}`);
    await getButton(artistPage, "Message the team").click();
    await expect(
        getVisibleText(artistPage, "Ask the team anything about this campaign"),
    ).toBeVisible();
    await sendFromComposer(artistPage, QUESTION);
    await getButton(artistPage, "Open campaign").click();

    const staffPage = await openApp(staff, "/messages");
    await staffPage.getByRole("button", { name: /Glass Tide video.*Needs reply/ }).click();
    await sendFromComposer(staffPage, "On Monday.");

    await getButton(artistPage, "Go back").click();
    await artistPage.getByRole("tab", { name: "Messages" }).click();
    await expect(artistPage.getByRole("tab", { name: "Messages, 1 unread" })).toBeVisible();
    await expectAccessible(artistPage);
    await artistPage.getByRole("button", { name: /Glass Tide video.*1 unread/ }).click();
    await expect(getBubble(artistPage, QUESTION)).toBeVisible();
    await expect(getThread(artistPage)).toContainText(/Sam Okafor · Team · .+On Monday\./);
    await expectAccessible(artistPage);
});

test("reading a thread clears the tab badge", async ({ openApp, artist, staff }) => {
    await sendMessage(staff, await createCampaign(artist));
    const page = await openApp(artist, "/messages", { viewport: LAPTOP_VIEWPORT });
    await expect(page.getByRole("tab", { name: "Messages, 1 unread" })).toBeVisible();

    await page.getByRole("button", { name: /Glass Tide video/ }).click();

    await expect(page.getByRole("tab", { name: "Messages", exact: true })).toBeVisible();
    await expectAccessible(page);
});

test("a failed message survives a restart, and Retry sends it", async ({ openApp, artist }) => {
    const campaign = await createCampaign(artist);
    const page = await openApp(artist, getConversationPath(campaign));
    await page.route("**/messages", (route) => route.abort(), { times: 1 });
    await submitMessage(page, QUESTION);
    await expect(getThread(page)).toContainText("Not sent.");
    await expectAccessible(page);

    await page.reload();
    await getButton(getThread(page), "Retry").click();

    await expect(getBubble(page, "Sent")).toBeVisible();
    expect(await fetchMessages(artist, campaign)).toMatchObject([{ body: QUESTION }]);
});

test("a message whose response was lost shows once", async ({ openApp, artist }) => {
    const page = await openApp(artist, getConversationPath(await createCampaign(artist)));
    await page.route("**/messages", async (route) => {
        await route.fetch();
        await route.abort();
    });
    await submitMessage(page, QUESTION);
    await expect(getThread(page)).toContainText("Not sent.");

    await page.clock.fastForward(30_000);

    await expect(getBubble(page, "Sent")).toBeVisible();
    await expect(getBubble(page, QUESTION)).toHaveCount(1);
});

test("Send is disabled offline, with the reason", async ({ openApp, artist }) => {
    const page = await openApp(artist, getConversationPath(await createCampaign(artist)));
    await getTextbox(page, "Message").fill(QUESTION);

    await page.context().setOffline(true);

    await expect(getButton(page, "Send")).toBeDisabled();
    await expect(getVisibleText(page, "Reconnect to send.")).toBeVisible();
});

test("a poll while scrolled back fetches one page and holds the position", async ({
    openApp,
    artist,
    staff,
}) => {
    const campaign = await createCampaign(artist);
    await sendNumberedMessages(artist, campaign, 60);
    const page = await openApp(artist, getConversationPath(campaign));
    await getBubble(page, "Message 60").hover();
    await scrollUntilVisible(page, "Message 1", () => page.mouse.wheel(0, -2_000));
    const requestUrls = [];
    page.on("request", (request) => requestUrls.push(request.url()));

    await sendMessage(staff, campaign, "On Monday.");
    await page.clock.fastForward(30_000);

    await expect(getButton(page, "1 new message")).toBeVisible();
    await expect(getBubble(page, "Message 1")).toBeInViewport();
    expect(requestUrls).toEqual([expect.stringMatching(/\/messages\?limit=50$/)]);
});

test("a message stays unread until it is on screen", async ({ openApp, artist, staff }) => {
    const campaign = await createCampaign(artist);
    await sendNumberedMessages(artist, campaign, 30);
    const page = await openApp(artist, getConversationPath(campaign));
    await scrollUntilVisible(page, "Message 1", () => getThread(page).press("PageUp"));
    await sendMessage(staff, campaign, "On Monday.");
    await page.clock.fastForward(30_000);
    await expect(getButton(page, "1 new message")).toBeVisible();
    await expectUnreadCount(artist, campaign, 1);

    await getButton(page, "1 new message").click();

    await expect(getBubble(page, "On Monday.")).toBeInViewport();
    await expectUnreadCount(artist, campaign, 0);
});

test("staff save a reply, insert it and send it by keyboard", async ({
    openApp,
    artist,
    staff,
}) => {
    await sendMessage(artist, await createCampaign(artist));
    const page = await openApp(staff, "/messages", { viewport: LAPTOP_VIEWPORT });
    await getButton(page, "Saved replies").click();
    await getButton(page, "New reply").click();
    await getTextbox(page, "Title").fill("Start date");
    await getTextbox(page, "Reply").fill("Hi {artist}, we start on Monday.");
    await expectAccessible(page);
    await getButton(page, "Save").click();
    await expect(getCard(page, "Start date")).toBeVisible();
    await expectAccessible(page);
    await getButton(page, "Go back").click();

    await page.getByRole("button", { name: /Glass Tide video/ }).click();
    await getButton(page, "Insert a saved reply").click();
    await expectAccessible(page);
    await page.getByRole("button", { name: /^Start date/ }).click();
    await expect(getTextbox(page, "Message")).toBeFocused();
    await page.keyboard.press("Control+Enter");

    await expect(getBubble(page, "Hi Nova Quill, we start on Monday.")).toBeVisible();
    await expect(getTextbox(page, "Message")).toHaveValue("");
});
