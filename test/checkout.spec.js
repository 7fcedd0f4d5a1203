import { buildBrief, createCampaign, startPayment } from "../backend/test/support/factories.js";
import { findLatestEvent } from "../backend/test/support/payments.js";
import { expectAccessible } from "./support/accessibility.js";
import { test as baseTest, expect } from "./support/fixtures.js";
import { getButton, getCard, getVisibleText } from "./support/locators.js";
import { FAKE_SHEET_OPTIONS, openPaymentSheet, payWithTestCard } from "./support/payments.js";

const test = baseTest.extend({
    campaign: async ({ artist }, provide) => provide(await createCampaign(artist)),
    openCampaign: ({ openApp, artist, campaign }, provide) =>
        provide((subpath = "") =>
            openApp(artist, `/campaigns/${campaign.id}${subpath}`, FAKE_SHEET_OPTIONS),
        ),
});

const getStatus = (page) => page.getByRole("group", { name: "Status" });

test("acceptance 6: the success card pays the campaign", async ({ openCampaign }) => {
    const page = await openCampaign();

    await getButton(page, "Pay").click();
    await payWithTestCard(page, "success");

    await expect(getStatus(page)).toContainText("Paid");
    await expect(getCard(page, "Timeline")).toContainText("Payment of $230.00 received.");
    await expect(getButton(page, "Edit")).toBeHidden();
    await page.goto("/billing");
    await expect(getVisibleText(page, "Succeeded")).toBeVisible();
});

test("acceptance 7: the decline card shows an error and leaves the campaign unpaid", async ({
    openCampaign,
}) => {
    const page = await openCampaign();

    await getButton(page, "Pay").click();
    await payWithTestCard(page, "decline");

    await expect(page.getByRole("alert")).toContainText("Your card was declined.");
    await expectAccessible(page);
    await getButton(page, "Go back").click();
    await expect(getStatus(page)).toContainText("Awaiting payment");
    await page.goto("/billing");
    await expect(getVisibleText(page, "Failed")).toBeVisible();
});

test("a total changed on another device is shown before anything is charged", async ({
    openCampaign,
    server,
    artist,
    campaign,
}) => {
    const page = await openCampaign("/checkout");
    await expect(getButton(page, "Pay $230.00")).toBeVisible();
    await artist.put(`/campaigns/${campaign.id}`, buildBrief({ package_id: "youtube-500" }));

    await openPaymentSheet(page);

    await expect(getVisibleText(page, "Its total is now $575.00.")).toBeVisible();
    await expect(getButton(page, "Pay $575.00")).toBeEnabled();
    expect(server.stripe.listObjects("payment_intent")).toEqual([]);
});

test("Checkout opened by a link waits for the server, then leads to Detail", async ({
    openCampaign,
    server,
    campaign,
}) => {
    server.stripe.controls.isDelivering = false;
    const page = await openCampaign("/checkout");
    await payWithTestCard(page, "success");
    await expect(getVisibleText(page, "Confirming payment…")).toBeVisible();
    await expectAccessible(page);

    await server.stripe.deliverEvent(findLatestEvent(server, "payment_intent.succeeded"));
    await page.clock.fastForward(2_000);

    await expect(getStatus(page)).toContainText("Paid");
    await expect(page).toHaveURL(`/campaigns/${campaign.id}`);
});

test("an interrupted attempt resumes with the same intent", async ({
    openCampaign,
    server,
    artist,
    campaign,
}) => {
    await startPayment(artist, campaign);
    const page = await openCampaign();

    await getButton(page, "Resume payment").click();
    await payWithTestCard(page, "success");

    await expect(getStatus(page)).toContainText("Paid");
    expect(server.stripe.listObjects("payment_intent")).toHaveLength(1);
});

test("discarding an interrupted attempt unlocks editing", async ({
    openCampaign,
    artist,
    campaign,
}) => {
    await startPayment(artist, campaign);
    const page = await openCampaign();

    await getButton(page, "Discard attempt").click();
    await expectAccessible(page);
    await getButton(page, "Discard").click();

    await expect(getButton(page, "Edit")).toBeEnabled();
});

test("offline, Edit and Pay are disabled and say why", async ({ openCampaign }) => {
    const page = await openCampaign();
    await expect(getButton(page, "Pay")).toBeEnabled();

    await page.context().setOffline(true);

    await expect(getButton(page, "Pay")).toBeDisabled();
    await expect(getButton(page, "Edit")).toBeDisabled();
    await expect(getVisibleText(page, "Reconnect to edit or pay.")).toBeVisible();
});
