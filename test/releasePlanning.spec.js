import { addCalendarDays, formatDate, getToday } from "@cuebrief/domain/dates";
import { createPng } from "../backend/test/support/artwork.js";
import { readData } from "../backend/test/support/factories.js";
import { createPublishedReport } from "../backend/test/support/reports.js";
import { fillBrief, pickArtwork, skipToDetailsStep } from "./support/brief.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getCard, getTextbox, getVisibleText } from "./support/locators.js";
import { FAKE_SHEET_OPTIONS, saveAndPay } from "./support/payments.js";
import { submitDialog } from "./support/queue.js";

const START_DATE = addCalendarDays(getToday(), 21);
const OTHER_LINKS = [
    "https://www.instagram.com/reel/Cq4nLx8TzWb/",
    "https://www.tiktok.com/@nova/video/1",
];
const REPLACEMENT_LINK = "https://www.tiktok.com/@nova/video/2";

test("an artist books a release on three platforms, replaces a link and reads the totals", async ({
    openApp,
    artist,
    staff,
}) => {
    // West of UTC, where a date parsed as UTC midnight would show a day early.
    const page = await openApp(artist, "/campaigns/new", {
        ...FAKE_SHEET_OPTIONS,
        timezoneId: "Pacific/Honolulu",
    });

    await test.step("the first brief has a start date and artwork", async () => {
        await fillBrief(page, { startDate: START_DATE });
        await page.getByRole("textbox", { name: "Release" }).fill("Glass Tide");
        await pickArtwork(page, await createPng());
        await saveAndPay(page);
    });

    await test.step("each further platform needs only its link", async () => {
        for (const link of OTHER_LINKS) {
            await page.getByRole("button", { name: "Promote on another platform" }).click();
            await getTextbox(page, "Content link").fill(link);
            await skipToDetailsStep(page);
            await saveAndPay(page);
            await expect(getCard(page, "Brief")).toContainText(link);
        }
        await expect(getCard(page, "Brief")).toContainText(formatDate(START_DATE));
        await expect(getCard(page, "Creative material").locator("img")).toBeVisible();
    });

    await test.step("staff accept a new link for the paid campaign", async () => {
        await page.getByRole("button", { name: "Ask for a change" }).click();
        await submitDialog(page, "Send request", {
            "What should change?": "Wrong clip.",
            "New link (optional)": REPLACEMENT_LINK,
        });
        const staffPage = await openApp(staff, `/staff${new URL(page.url()).pathname}`);
        await getButton(staffPage, "Accept").click();
        await submitDialog(staffPage, "Accept", { "Note to the artist": "Swapped." });
        await getButton(page, "Refresh").click();
        await expect(getVisibleText(page, "Link now in use")).toBeVisible();
        await expect(getCard(page, "Brief")).toContainText(`no longer used${OTHER_LINKS[1]}`);
        await expect(getCard(page, "Timeline")).toContainText(REPLACEMENT_LINK);
    });

    await test.step("Run again starts from the new link", async () => {
        await page.goto(`/campaigns/new?mode=again&from=${page.url().split("/").at(-1)}`);
        await expect(getTextbox(page, "Content link")).toHaveValue(REPLACEMENT_LINK);
    });

    for (const campaign of await readData(artist.get("/campaigns"))) {
        await createPublishedReport(staff, campaign, {
            spend_cents: 5_000,
            metrics: [{ label: "Views", value: 4_000 }],
        });
    }
    await page.goto("/overview");
    await expect(getCard(page, "Glass Tide")).toContainText(/\$690\.00.*\$150\.00.*12,000/);
});
