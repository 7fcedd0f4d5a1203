import { insertReports } from "../backend/models/reports.js";
import {
    activeCampaignFixture,
    buildReport,
    createDraftReport,
    createPublishedReport,
    fetchReports,
    MID_RUN,
    WEEK_2,
} from "../backend/test/support/reports.js";
import { expectAccessible } from "./support/accessibility.js";
import { test as baseTest, expect, LAPTOP_VIEWPORT } from "./support/fixtures.js";
import { getButton, getTextbox, getVisibleText } from "./support/locators.js";
import { confirmPublish } from "./support/reports.js";

const test = baseTest.extend(activeCampaignFixture);

const getDraft = (page, title) => page.getByRole("group", { name: `${title} for` });

test("staff add notes to one draft and publish only that one", async ({
    openApp,
    artist,
    staff,
    campaign,
}) => {
    await createDraftReport(staff, campaign, { notes: "" });
    await createDraftReport(staff, campaign, WEEK_2);
    const page = await openApp(staff, "/staff/reports", { viewport: LAPTOP_VIEWPORT });

    await getButton(page, "Add notes").click();
    await getTextbox(page, "Notes for the artist").fill("A strong start.");
    await expectAccessible(page);
    await getButton(page, "Save").click();
    await getDraft(page, "Week 1").getByRole("checkbox").click();
    await getButton(page, "Publish 1 draft").click();
    await expectAccessible(page);
    await confirmPublish(page);

    await expect(getDraft(page, "Week 1")).toBeHidden();
    expect(await fetchReports(artist, campaign)).toMatchObject([{ notes: "A strong start." }]);
});

test("Select all spans pages, and publishing skips a blocked draft", async ({
    server,
    openApp,
    staff,
    campaign,
}) => {
    await createPublishedReport(staff, campaign, { spend_cents: 100 });
    const row = buildReport({ ...WEEK_2, campaign_id: campaign.id, platform: "meta" });
    await insertReports(server.db, Array(199).fill(row));
    await createDraftReport(staff, campaign, { ...MID_RUN, spend_cents: 100 });
    const page = await openApp(staff, "/staff/reports");
    await expect(getVisibleText(page, "Publishing skips 1 that can't be published.")).toBeVisible();

    await page.getByRole("checkbox", { name: "Select all" }).click();
    await getButton(page, "Publish 199 drafts").click();
    await confirmPublish(page);

    await expect(getDraft(page, "Week 2")).toHaveCount(0);
    await expect(getDraft(page, "Mid-run")).toContainText("partly overlaps “Week 1”");
    await expectAccessible(page);
});

test("deleting a previewed draft returns to the list", async ({ openApp, staff, campaign }) => {
    await createDraftReport(staff, campaign);
    const page = await openApp(staff, "/staff/reports");

    await getButton(page, "Preview").click();
    await expect(getButton(page, "Edit")).toBeVisible();
    await getButton(page, "Delete draft").click();
    await getButton(page, "Delete").click();

    await expect(getVisibleText(page, "No drafts to publish")).toBeVisible();
});
