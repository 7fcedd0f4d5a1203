import { addCalendarDays, getToday } from "@cuebrief/domain/dates";
import { buildBrief, createCampaign, fetchCampaign } from "../backend/test/support/factories.js";
import { expectAccessible } from "./support/accessibility.js";
import {
    completeLinkStep,
    fillBrief,
    getRadio,
    getStartDateInput,
    skipToDetailsStep,
} from "./support/brief.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getCard, getTextbox, getVisibleText } from "./support/locators.js";

test("acceptance 2: a YouTube link for TikTok shows an inline error and disables Next", async ({
    openApp,
    artist,
}) => {
    const page = await openApp(artist, "/campaigns/new");
    await getRadio(page, "TikTok").click();

    await getTextbox(page, "Content link").fill("https://www.youtube.com/watch?v=a1");

    await expect(page.getByRole("alert")).toContainText("That link is for YouTube.");
    await expect(getButton(page, "Next")).toBeDisabled();
    await expectAccessible(page);

    await getButton(page, "Switch to YouTube").click();
    await expect(getButton(page, "Next")).toBeEnabled();
});

const PRICE_CASES = [
    { number: 3, packageName: "Single", budget: "$200.00", fee: "$30.00", total: "$230.00" },
    { number: 4, packageName: "Soundcheck", budget: "$50.00", fee: "$10.00", total: "$60.00" },
];

for (const { number, packageName, budget, fee, total } of PRICE_CASES) {
    test(`acceptance ${number}: a ${budget} budget is saved with a ${fee} fee`, async ({
        openApp,
        artist,
    }) => {
        const page = await openApp(artist, "/campaigns/new");
        await fillBrief(page, { packageName });
        await expect(page.getByRole("status", { name: "Total" })).toContainText(total);

        await getButton(page, "Save").click();

        await expect(getCard(page, "Price")).toContainText(
            `Advertising budget${budget}Management fee${fee}Total${total}`,
        );
        await expect(page.getByRole("group", { name: "Status" })).toContainText("Awaiting payment");
    });
}

test("acceptance 5: choosing Spotify shows the no-streams, no-playlist notice", async ({
    openApp,
    artist,
}) => {
    const page = await openApp(artist, "/campaigns/new");

    await getRadio(page, "Spotify").click();

    await expect(
        getVisibleText(page, "We don't sell streams or promise playlist placement."),
    ).toBeVisible();
});

test("step 2 warns of a thin budget and short notice without blocking Next", async ({
    openApp,
    artist,
}) => {
    const page = await openApp(artist, "/campaigns/new");
    await completeLinkStep(page);

    await getButton(page, "Target countries: Search countries").click();
    await page.getByRole("searchbox", { name: "Search countries" }).fill("jap");
    await page.getByRole("checkbox", { name: "Japan" }).click();
    await expectAccessible(page);
    await getButton(page, "Done").click();
    await getButton(page, "Add Latin America").click();
    await getStartDateInput(page).fill(addCalendarDays(getToday(), 1));

    await expect(page.getByRole("status", { name: "Daily budget" })).toContainText("$7.14");
    await expect(getVisibleText(page, "about $1.02 a day per country")).toBeVisible();
    await expect(getVisibleText(page, "That's short notice")).toBeVisible();
    await expectAccessible(page);
    await getButton(page, "Next").click();
    await expect(getTextbox(page, "Title")).toBeVisible();
});

test("an edit conflict reloads the form and keeps what was typed", async ({ openApp, artist }) => {
    const campaign = await createCampaign(artist);
    const page = await openApp(artist, `/campaigns/${campaign.id}/edit`);
    await skipToDetailsStep(page);
    await getTextbox(page, "Title").fill("From the phone");
    await artist.put(
        `/campaigns/${campaign.id}`,
        buildBrief({ audience_notes: "From the laptop" }),
    );

    await getButton(page, "Save").click();
    await expect(page.getByRole("alert")).toContainText("edited on another device");
    await expect(getTextbox(page, "Audience notes (optional)")).toHaveValue("From the laptop");
    await getButton(page, "Save").click();

    await expect(getCard(page, "Brief")).toContainText("From the laptop");
    expect(await fetchCampaign(artist, campaign)).toMatchObject({ title: "From the phone" });
});

test("Save is disabled offline and says why", async ({ openApp, artist }) => {
    const page = await openApp(artist, "/campaigns/new");
    await fillBrief(page);

    await page.context().setOffline(true);

    await expect(getButton(page, "Save")).toBeDisabled();
    await expect(getVisibleText(page, "Reconnect to save.")).toBeVisible();
});
