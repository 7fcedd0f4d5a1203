import { expect } from "vitest";
import { createCampaignInStatus } from "./support/factories.js";
import { test } from "./support/fixtures.js";
import { createDraftReport, createPublishedReport, fetchReports } from "./support/reports.js";

const requestDeletion = (staff, reports) =>
    staff.post("/staff/report-drafts/delete", { ids: reports.map(({ id }) => id) });

test("deleting a batch removes only its drafts", async ({ server, artist, staff }) => {
    const campaign = await createCampaignInStatus({ server, artist, staff }, "active");
    const [keptDraft, ...batch] = await Promise.all(
        [1, 2, 3].map(() => createDraftReport(staff, campaign)),
    );

    await requestDeletion(staff, batch);

    expect(await fetchReports(staff, campaign)).toMatchObject([{ id: keptDraft.id }]);
});

test("a batch with a published report deletes nothing", async ({ server, artist, staff }) => {
    const campaign = await createCampaignInStatus({ server, artist, staff }, "active");
    const batch = [
        await createDraftReport(staff, campaign),
        await createPublishedReport(staff, campaign),
    ];

    const { status } = await requestDeletion(staff, batch);

    expect(status).toBe(409);
    expect(await fetchReports(staff, campaign)).toHaveLength(2);
});
