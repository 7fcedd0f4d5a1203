import { createCampaignInStatus, requestTransition } from "../backend/test/support/factories.js";
import { NEW_LINK } from "../backend/test/support/queue.js";
import { createPublishedReport } from "../backend/test/support/reports.js";
import { expectAccessible } from "./support/accessibility.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getCard, getTextbox, getVisibleText } from "./support/locators.js";
import { submitDialog } from "./support/queue.js";

const NOTE = "Note to the artist";

const getStatus = (page) => page.getByRole("group", { name: "Status" });

test("acceptance 8: a status change and its note reach the artist's Detail within 30 s", async ({
    openApp,
    server,
    artist,
    staff,
}) => {
    const { id } = await createCampaignInStatus({ server, artist }, "paid");
    const staffPage = await openApp(staff, `/staff/campaigns/${id}`);
    const artistPage = await openApp(artist, `/campaigns/${id}`);
    await expect(getCard(artistPage, "Timeline")).toContainText("Paid");

    await getButton(staffPage, "Start review").click();
    await submitDialog(staffPage, "Start review", { [NOTE]: "Checking your video now." });
    await artistPage.clock.fastForward(30_000);

    await expect(getStatus(artistPage)).toContainText("In review");
    await expect(getCard(artistPage, "Timeline")).toContainText("Checking your video now.");
});

test("a transition that a colleague made first is refused and keeps the note", async ({
    openApp,
    server,
    artist,
    staff,
    admin,
}) => {
    const campaign = await createCampaignInStatus({ server, artist, staff }, "in_review");
    const page = await openApp(staff, `/staff/campaigns/${campaign.id}`);
    const dialog = page.getByRole("dialog");
    await getButton(page, "Go live").click();
    await getTextbox(dialog, NOTE).fill("Live in both countries.");
    await requestTransition(admin, campaign, "rejected");

    await getButton(dialog, "Go live").click();

    await expect(dialog.getByRole("alert")).toContainText("This campaign is rejected");
    await expect(getStatus(page)).toContainText("Rejected");
    await expect(getTextbox(dialog, NOTE)).toHaveValue("Live in both countries.");
});

test("completing suggests refunding the unspent budget, which staff can correct", async ({
    openApp,
    server,
    artist,
    staff,
}) => {
    const campaign = await createCampaignInStatus({ server, artist, staff }, "active");
    await createPublishedReport(staff, campaign, { spend_cents: 15_750 });
    const page = await openApp(staff, `/staff/campaigns/${campaign.id}`);

    await getButton(page, "Complete").click();
    await expect(getVisibleText(page, "Unspent budget: $42.50")).toBeVisible();
    await submitDialog(page, "Complete", { [NOTE]: "All done." });
    await expect(getStatus(page)).toContainText("Refund owed: $42.50");

    await getButton(page, "Change refund").click();
    await submitDialog(page, "Save", { "Total refund": "40", [NOTE]: "A late charge came in." });
    await expect(getStatus(page)).toContainText("Refund owed: $40.00");
});

test("each kind of note appears only in its own card", async ({
    openApp,
    server,
    artist,
    staff,
}) => {
    const { id } = await createCampaignInStatus({ server, artist }, "paid");
    const page = await openApp(staff, `/staff/campaigns/${id}`);

    for (const cardTitle of ["Internal notes", "Timeline"]) {
        const text = `Written for ${cardTitle}`;
        await getButton(getCard(page, cardTitle), "Add note").click();
        await submitDialog(page, "Add note", { Note: text });

        await expect(getCard(page, cardTitle)).toContainText(text);
        await expect(getVisibleText(page, text)).toHaveCount(1);
    }
    await expectAccessible(page);
});

test("an accepted link shows as the one in use to both sides", async ({
    openApp,
    server,
    artist,
    staff,
}) => {
    const { id } = await createCampaignInStatus({ server, artist }, "paid");
    const artistPage = await openApp(artist, `/campaigns/${id}`);
    await getButton(artistPage, "Ask for a change").click();
    await submitDialog(artistPage, "Send request", {
        "What should change?": "I pasted the teaser.",
        "New link (optional)": NEW_LINK,
    });
    const staffPage = await openApp(staff, `/staff/campaigns/${id}`);

    await getButton(staffPage, "Accept").click();
    await submitDialog(staffPage, "Accept", { [NOTE]: "Swapped." });
    await artistPage.clock.fastForward(30_000);

    for (const page of [staffPage, artistPage]) {
        await expect(getButton(page, `Open link now in use ${NEW_LINK}`)).toBeVisible();
    }
    await expectAccessible(artistPage);
});

test("an accepted stop reads “Stopped at your request” with the refund owed", async ({
    openApp,
    server,
    artist,
    staff,
}) => {
    const { id } = await createCampaignInStatus({ server, artist }, "paid");
    const artistPage = await openApp(artist, `/campaigns/${id}`);
    await getButton(artistPage, "Ask to stop").click();
    await submitDialog(artistPage, "Send request", { "Why do you want to stop?": "Postponed." });
    const staffPage = await openApp(staff, `/staff/campaigns/${id}`);

    await getButton(staffPage, "Accept").click();
    await submitDialog(staffPage, "Stop campaign", { [NOTE]: "Stopped before launch." });
    await artistPage.clock.fastForward(30_000);

    await expect(getVisibleText(artistPage, "Stopped at your request")).toBeVisible();
    await expect(getStatus(artistPage)).toContainText("Refund owed: $230.00");
});
