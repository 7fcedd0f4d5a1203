import { buildMetrics } from "@cuebrief/domain/figures";
import { createCampaignInStatus, readData } from "../backend/test/support/factories.js";
import {
    activeCampaignFixture,
    createPublishedReport,
    insertImportedReport,
    requestPublish,
    TIKTOK_BRIEF,
} from "../backend/test/support/reports.js";
import { expectAccessible } from "./support/accessibility.js";
import { test as baseTest, expect } from "./support/fixtures.js";
import { getButton, getCard, getTextbox, getVisibleText } from "./support/locators.js";
import { confirmPublish, fillReportForm, getStat } from "./support/reports.js";

const test = baseTest.extend(activeCampaignFixture);

test("acceptance 9: a draft report stays hidden until it is published", async ({
    openApp,
    artist,
    staff,
    campaign,
}) => {
    const staffPage = await openApp(staff, `/staff/campaigns/${campaign.id}`);
    await getButton(staffPage, "New report").click();
    await getButton(staffPage, "Link clicks").click();
    await fillReportForm(staffPage, {
        Title: "First week",
        "Ad spend": "$60",
        Views: "12.4k",
        "Link clicks": "1,050",
        "Notes for the artist": "The chorus cut did best.",
    });
    await expectAccessible(staffPage);
    await getButton(staffPage, "Save draft").click();
    await getButton(staffPage, "Publish").click();

    const artistPage = await openApp(artist, `/campaigns/${campaign.id}`);
    await expect(getCard(artistPage, "Reports")).toContainText("No reports yet");
    await expect(getCard(artistPage, "Budget")).toContainText("SpentNot reported");

    await confirmPublish(staffPage);
    await artistPage.clock.fastForward(30_000);

    await expect(getCard(artistPage, "Budget")).toContainText("Spent$60.00Remaining$140.00");
    await getCard(artistPage, "Reports").getByRole("button", { name: "First week" }).click();
    await expect(getCard(artistPage, "Figures")).toContainText(/Views12,400.*Link clicks1,050/);
    await expect(getCard(artistPage, "Notes from the team")).toContainText(
        "The chorus cut did best.",
    );
    await expect(getCard(artistPage, "About this report")).toContainText("are not guaranteed");
});

test("unsaved input is restored until the report is saved", async ({
    openApp,
    staff,
    campaign,
}) => {
    const path = `/staff/campaigns/${campaign.id}/reports/new`;
    const page = await openApp(staff, path);
    await getButton(page, "Other figure").click();
    await fillReportForm(page, { Title: "First week", "Figure name": "Saves", Value: "41" });

    await page.reload();
    await getButton(page, "Save draft").click();
    await expect(getCard(page, "Figures")).toContainText("Saves41");
    await page.goto(path);

    await expect(getTextbox(page, "Title")).toHaveValue("");
});

test("a correction is marked on the report", async ({ openApp, staff, campaign }) => {
    const report = await createPublishedReport(staff, campaign);
    const page = await openApp(staff, `/reports/${report.id}`);

    await getButton(page, "Correct").click();
    await fillReportForm(page, {
        Views: "11,900",
        "What changed (optional)": "We mistyped views.",
    });
    await getButton(page, "Publish correction").click();
    await confirmPublish(page);

    await expect(getStat(page, "Views")).toContainText("11,900");
    await expect(
        getVisibleText(page, /corrected this report on .* We mistyped views/),
    ).toBeVisible();
});

test("an imported report shows its days and locations", async ({
    server,
    openApp,
    artist,
    staff,
    campaign,
}) => {
    const report = await readData(
        requestPublish(staff, await insertImportedReport(server, campaign)),
    );
    const page = await openApp(artist, `/reports/${report.id}`);

    await expect(page.getByRole("img", { name: "Bar chart: Views over 3 days" })).toBeVisible();
    await expect(getCard(page, "Views by location")).toContainText("Brazil9,300 (75%)Canada");
    await expectAccessible(page);

    await getButton(page, "Show table").click();
    await getCard(page, "Views by day").getByRole("radio", { name: "Ad spend" }).click();

    await expect(getCard(page, "Ad spend by day")).toContainText(
        "Mar 1, 2026$20.00Mar 3, 2026$40.00",
    );
});

test("a report downloads as a PDF", async ({ openApp, artist, staff, campaign }) => {
    const report = await createPublishedReport(staff, campaign);
    const page = await openApp(artist, `/reports/${report.id}`);

    const downloadPromise = page.waitForEvent("download");
    await getButton(page, "Download PDF").click();

    expect((await downloadPromise).suggestedFilename()).toBe(
        `report-${campaign.reference}-2026-03-01-to-2026-03-07.pdf`,
    );
});

test("Overview totals a release and compares its platforms", async ({
    server,
    openApp,
    artist,
    staff,
}) => {
    for (const [brief, views] of [
        [{}, 1_000],
        [TIKTOK_BRIEF, 4_000],
    ]) {
        const fields = { ...brief, release_name: "Glass Tide" };
        const campaign = await createCampaignInStatus({ server, artist, staff }, "active", fields);
        await createPublishedReport(staff, campaign, {
            spend_cents: 5_000,
            metrics: buildMetrics({ views }),
        });
    }
    const page = await openApp(artist);

    await getButton(page, "Overview").click();

    await expect(getStat(page, "Spent on ads")).toContainText("$100.00");
    await expect(
        page.getByRole("img", { name: "Cost per view is lowest on TikTok" }),
    ).toBeVisible();
    await expect(getCard(page, "Glass Tide")).toContainText(/\$460\.00.*\$100\.00Views5,000/);
    await expectAccessible(page);
});
