import {
    buildExportRows,
    buildMetaCsv,
    buildMetaRow,
    listStoredReports,
    writeCsv,
} from "../backend/test/support/imports.js";
import { activeCampaignFixture } from "../backend/test/support/reports.js";
import { expectAccessible } from "./support/accessibility.js";
import { test as baseTest, expect, LAPTOP_VIEWPORT } from "./support/fixtures.js";
import { chooseImportFile } from "./support/imports.js";
import { getButton, getCard, getTextbox, getVisibleText } from "./support/locators.js";

const test = baseTest.extend(activeCampaignFixture);

const UNMATCHED_FILE = buildMetaCsv([buildMetaRow("Teaser", 12), buildMetaRow("Agency promo", 30)]);

test("an uploaded export becomes the artist's chart", async ({
    openApp,
    staff,
    artist,
    campaign,
}) => {
    const page = await openApp(staff, "/staff/reports", { viewport: LAPTOP_VIEWPORT });
    await getButton(page, "Import").click();
    await chooseImportFile(
        page,
        writeCsv(buildExportRows({ references: [campaign.reference], rowCount: 14 })),
    );
    await expect(getCard(page, "Figures in the file")).toContainText("From “ThruPlays”");
    await expectAccessible(page);

    await getButton(page, "Create 1 draft").click();
    await page.getByRole("checkbox", { name: "Select all" }).click();
    await getButton(page, "Publish 1 draft").click();
    await getButton(page.getByRole("dialog"), "Publish").click();
    await expect(getVisibleText(page, "No drafts to publish")).toBeVisible();

    const artistPage = await openApp(artist, `/campaigns/${campaign.id}`);
    await getButton(artistPage, /Meta Ads results/).click();
    await expect(artistPage.getByLabel("Bar chart: Views over 7 days").first()).toBeVisible();
    await expect(getVisibleText(artistPage, "United Kingdom")).toBeVisible();
});

test("staff match one ad campaign by hand and skip another", async ({
    openApp,
    server,
    staff,
    campaign,
}) => {
    const page = await openApp(staff, "/staff/import");
    await chooseImportFile(page, UNMATCHED_FILE);
    await expect(getButton(page, "Create drafts")).toBeDisabled();

    await getButton(page.getByRole("group", { name: "Agency promo" }), "Skip").click();
    await getButton(page.getByRole("group", { name: "Teaser" }), "Match").click();
    await page.getByRole("searchbox").fill(campaign.reference);
    await expectAccessible(page);
    await getButton(page.getByRole("dialog"), /Glass Tide video/).click();
    await getButton(page, "Create 1 draft").click();

    await expect(page).toHaveURL("/staff/reports");
    expect(await listStoredReports(server)).toMatchObject([{ spend_cents: 1_200 }]);
});

test("a file in pounds with no period asks for both", async ({
    openApp,
    server,
    staff,
    campaign,
}) => {
    const page = await openApp(staff, `/staff/import?campaignId=${campaign.id}`);
    await chooseImportFile(
        page,
        Buffer.from("Location,Impr.,Currency code,Cost\nWales,900,GBP,40"),
    );

    await page.getByLabel("First day").fill("2026-03-01");
    await page.getByLabel("Last day").fill("2026-03-07");
    await page.getByRole("radio", { name: "Exchange rate" }).click();
    await getTextbox(page, "US dollars for 1 GBP").fill("1,25");
    await expect(getVisibleText(page, "£40.00 is $50.00.")).toBeVisible();
    await expectAccessible(page);
    await getButton(page, "Create 1 draft").click();

    await expect(getVisibleText(page, "Created 1 draft.")).toBeVisible();
    expect(await listStoredReports(server)).toMatchObject([
        { spend_cents: 5_000, period_end: "2026-03-07" },
    ]);
});

test("a refused file says why, and another can be chosen", async ({ openApp, staff }) => {
    const page = await openApp(staff, "/staff/import");
    await chooseImportFile(page, Buffer.from("Set list"));
    await expect(getVisibleText(page, "isn't a CSV or XLSX report")).toBeVisible();
    await expectAccessible(page);

    await chooseImportFile(page, UNMATCHED_FILE);

    await expect(getCard(page, "2 to match or skip")).toBeVisible();
});

test("leaving after a choice asks first", async ({ openApp, staff }) => {
    const page = await openApp(staff, "/staff/import");
    await chooseImportFile(page, UNMATCHED_FILE);
    await getButton(page, "Skip all").click();

    await getButton(page, "Go back").click();
    await expectAccessible(page);
    await getButton(page.getByRole("dialog"), "Discard").click();

    await expect(page).toHaveURL("/staff/queue");
});
