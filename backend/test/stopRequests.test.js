import { expect } from "vitest";
import {
    collectMail,
    createCampaignInStatus,
    fetchCampaign,
    readData,
} from "./support/factories.js";
import { test } from "./support/fixtures.js";
import { decideRequest, fetchRequests, refundCampaign, requestStop } from "./support/queue.js";
import { createPublishedReport } from "./support/reports.js";
import { fetchTimeline } from "./support/timeline.js";

const createStopRequest = async (actors, status) => {
    const campaign = await createCampaignInStatus(actors, status);
    return { campaign, request: await readData(requestStop(actors.artist, campaign)) };
};

test.for(["paid", "in_review"])(
    "stopping a campaign that is %s rejects it and owes the total",
    async (status, { server, artist, staff }) => {
        const { campaign, request } = await createStopRequest({ server, artist, staff }, status);

        await decideRequest(staff, request);

        expect(await fetchCampaign(artist, campaign)).toMatchObject({
            status: "rejected",
            stopped_by_request: true,
            refund_owed_cents: 23_000,
        });
    },
);

test("each transition of a stop has one timeline event", async ({ server, artist, staff }) => {
    const { campaign, request } = await createStopRequest({ server, artist }, "paid");

    await decideRequest(staff, request);

    const events = await fetchTimeline(artist, campaign);
    expect(events.map(({ kind, to_status }) => to_status ?? kind)).toEqual([
        "paid",
        "in_review",
        "rejected",
        "note",
    ]);
});

test("a stop sends the artist one mail", async ({ server, artist, staff }) => {
    const { request } = await createStopRequest({ server, artist }, "paid");
    const earlierMails = await collectMail(server, artist.user.email);

    await decideRequest(staff, request);

    const mails = await collectMail(server, artist.user.email);
    expect(mails.slice(earlierMails.length)).toMatchObject([
        {
            subject: "Stopped at your request: Glass Tide video",
            text: expect.stringMatching(/Done today\..*\$230\.00/s),
        },
    ]);
});

test("stopping an active campaign completes it and owes the unspent budget", async ({
    server,
    artist,
    staff,
}) => {
    const { campaign, request } = await createStopRequest({ server, artist, staff }, "active");
    await createPublishedReport(staff, campaign, { spend_cents: 7_500 });

    await decideRequest(staff, request);

    expect(await fetchCampaign(artist, campaign)).toMatchObject({
        status: "completed",
        stopped_by_request: true,
        refund_owed_cents: 12_500,
    });
});

test("an earlier refund counts once toward the unspent budget", async ({
    server,
    artist,
    staff,
}) => {
    const { campaign, request } = await createStopRequest({ server, artist, staff }, "active");
    await createPublishedReport(staff, campaign, { spend_cents: 7_500 });
    await refundCampaign(server, campaign, 2_500);

    await decideRequest(staff, request);

    expect(await fetchCampaign(artist, campaign)).toMatchObject({ refund_owed_cents: 10_000 });
});

test.for([0, 20_000])(
    "staff can enter a refund of %i cents instead",
    async (cents, { server, artist, staff }) => {
        const { campaign, request } = await createStopRequest({ server, artist }, "paid");

        await readData(decideRequest(staff, request, { refund_due_cents: cents }));

        expect(await fetchCampaign(artist, campaign)).toMatchObject({ refund_owed_cents: cents });
    },
);

test("a refund above the total changes nothing", async ({ server, artist, staff }) => {
    const { campaign, request } = await createStopRequest({ server, artist }, "paid");

    const { status } = await decideRequest(staff, request, { refund_due_cents: 23_001 });

    expect(status).toBe(422);
    expect(await fetchCampaign(artist, campaign)).toEqual(campaign);
    expect(await fetchRequests(artist, campaign)).toEqual([request]);
});

test("declining a stop leaves the campaign running", async ({ server, artist, staff }) => {
    const { campaign, request } = await createStopRequest({ server, artist, staff }, "active");

    await readData(decideRequest(staff, request, { accept: false }));

    expect(await fetchCampaign(artist, campaign)).toMatchObject({
        status: "active",
        stopped_by_request: false,
    });
});
