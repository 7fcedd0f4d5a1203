import { expect } from "vitest";
import { createCampaign, readData } from "./support/factories.js";
import { test } from "./support/fixtures.js";
import { buildReport } from "./support/reports.js";

const BODIES_BY_RESOURCE = {
    notes: { text: "Launching on Friday." },
    "internal-notes": { text: "Check the licence." },
    reports: buildReport(),
};

for (const [resource, body] of Object.entries(BODIES_BY_RESOURCE)) {
    const postRecord = (staff, campaign, idempotencyKey) =>
        readData(
            staff
                .post(`/staff/campaigns/${campaign.id}/${resource}`, body)
                .set("Idempotency-Key", idempotencyKey),
        );

    test(`a retried POST of ${resource} returns the first record`, async ({ artist, staff }) => {
        const campaign = await createCampaign(artist);
        const firstRecord = await postRecord(staff, campaign, "key-1");

        expect(await postRecord(staff, campaign, "key-1")).toEqual(firstRecord);
    });

    test(`a POST of ${resource} with a new key creates another record`, async ({
        artist,
        staff,
    }) => {
        const campaign = await createCampaign(artist);
        const firstRecord = await postRecord(staff, campaign, "key-1");

        expect((await postRecord(staff, campaign, "key-2")).id).not.toBe(firstRecord.id);
    });
}
