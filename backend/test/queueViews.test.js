import { describeNextStep } from "@cuebrief/domain/nextStep";
import { describe, expect } from "vitest";
import {
    createCampaignInStatus,
    fetchCampaign,
    readData,
    requestTransition,
} from "./support/factories.js";
import { test } from "./support/fixtures.js";
import { markRead, sendMessage } from "./support/messages.js";
import {
    assignCampaign,
    backdateStatus,
    decideRequest,
    getTimeHoursAgo,
    listQueueTitles,
    refundCampaign,
    requestChange,
    requestStop,
} from "./support/queue.js";
import { createDraftReport, createPublishedReport } from "./support/reports.js";

const DAY_HOURS = 24;

/** Checks that the filter, the count and the row's flag agree about the only campaign. */
const expectInView = async (staff, view, isExpected) => {
    const [entry] = await readData(staff.get("/staff/queue"));
    const counts = await readData(staff.get("/staff/queue/counts"));
    const titles = await listQueueTitles(staff, { view });
    expect({
        isListed: titles.length === 1,
        isCounted: counts[view] === 1,
        isFlagged: entry[`${view}_since`] !== null,
    }).toEqual({ isListed: isExpected, isCounted: isExpected, isFlagged: isExpected });
};

test("counts the campaigns in each live status", async ({ server, artist, staff }) => {
    for (const status of ["paid", "paid", "active"]) {
        await createCampaignInStatus({ server, artist, staff }, status);
    }

    expect(await readData(staff.get("/staff/queue/counts"))).toMatchObject({
        paid: 2,
        in_review: 0,
        active: 1,
    });
});

test("Mine holds only the caller's unfinished campaigns", async ({
    server,
    artist,
    staff,
    admin,
}) => {
    const assignments = [
        ["Mine", "paid", staff],
        ["Finished", "completed", staff],
        ["A colleague's", "paid", admin],
    ];
    for (const [title, status, assignee] of assignments) {
        const campaign = await createCampaignInStatus({ server, artist, staff }, status, { title });
        await assignCampaign(staff, campaign, assignee.user.id);
    }

    expect(await listQueueTitles(staff, { view: "mine" })).toEqual(["Mine"]);
    expect(await readData(staff.get("/staff/queue/counts"))).toMatchObject({ mine: 1 });
});

describe("Needs reply", () => {
    test("holds a read message until staff answer it", async ({ server, artist, staff }) => {
        const campaign = await createCampaignInStatus({ server, artist, staff }, "completed");
        await markRead(staff, await sendMessage(artist, campaign));
        await expectInView(staff, "needs_reply", true);

        await sendMessage(staff, campaign);

        await expectInView(staff, "needs_reply", false);
    });
});

describe("Requests", () => {
    test("holds a campaign until its request is decided", async ({ server, artist, staff }) => {
        const campaign = await createCampaignInStatus({ server, artist }, "paid");
        const request = await readData(requestChange(artist, campaign));
        await expectInView(staff, "requests", true);

        await decideRequest(staff, request);

        await expectInView(staff, "requests", false);
    });

    test("drops a campaign that finishes with a request open", async ({
        server,
        artist,
        staff,
    }) => {
        const campaign = await createCampaignInStatus({ server, artist, staff }, "active");
        await readData(requestChange(artist, campaign));

        await requestTransition(staff, campaign, "completed");

        await expectInView(staff, "requests", false);
    });

    test("pages by the oldest open request, whatever the status", async ({
        server,
        artist,
        staff,
    }) => {
        const actors = { server, artist, staff };
        const paid = await createCampaignInStatus(actors, "paid", { title: "Asked second" });
        const active = await createCampaignInStatus(actors, "active", { title: "Asked first" });
        await requestStop(artist, active);
        await requestChange(artist, paid);

        const { body } = await staff.get("/staff/queue?view=requests&limit=1");
        const secondPage = await listQueueTitles(staff, {
            view: "requests",
            cursor: body.next_cursor,
        });

        expect(body.data).toMatchObject([{ title: "Asked first", has_stop_request: true }]);
        expect(secondPage).toEqual(["Asked second"]);
    });
});

describe("Starting soon", () => {
    test.for([
        ["paid", 6, true],
        ["in_review", -2, true],
        ["paid", 9, false],
        ["active", 1, false],
    ])(
        "%s and to start in %i days: %s",
        async ([status, dayCount, isExpected], { server, artist, staff }) => {
            const startTime = getTimeHoursAgo(-dayCount * DAY_HOURS);
            await createCampaignInStatus({ server, artist, staff }, status, {
                preferred_start_date: startTime.toISOString().slice(0, 10),
            });

            await expectInView(staff, "starting_soon", isExpected);
        },
    );
});

describe("Report due, for a 10-day run", () => {
    test.for([
        { launchDaysAgo: 6, reportDaysAgo: null, isExpected: false },
        { launchDaysAgo: 7, reportDaysAgo: null, isExpected: true },
        { launchDaysAgo: 9, reportDaysAgo: 2, isExpected: false },
        { launchDaysAgo: 9, reportDaysAgo: 7, isExpected: true },
        { launchDaysAgo: 11, reportDaysAgo: 3, isExpected: true },
        { launchDaysAgo: 12, reportDaysAgo: 1, isExpected: false },
    ])(
        "launched $launchDaysAgo and reported $reportDaysAgo days ago: $isExpected",
        async ({ launchDaysAgo, reportDaysAgo, isExpected }, { server, artist, staff }) => {
            const campaign = await createCampaignInStatus({ server, artist, staff }, "active");
            await backdateStatus(server, campaign, launchDaysAgo * DAY_HOURS);
            if (reportDaysAgo) {
                const published_at = getTimeHoursAgo(reportDaysAgo * DAY_HOURS);
                const { id } = await createPublishedReport(staff, campaign);
                await server.db("reports").where({ id }).update({ published_at });
            }

            await expectInView(staff, "report_due", isExpected);
        },
    );

    test("ignores a draft", async ({ server, artist, staff }) => {
        const campaign = await createCampaignInStatus({ server, artist, staff }, "active");
        await backdateStatus(server, campaign, 8 * DAY_HOURS);

        await createDraftReport(staff, campaign);

        await expectInView(staff, "report_due", true);
    });
});

describe("Past end date", () => {
    test.for([
        [10 * DAY_HOURS - 1, "Day 10 of 10", false],
        [10 * DAY_HOURS, "Wrapping up", true],
    ])(
        "after %i hours agrees with the artist's “%s”",
        async ([hourCount, title, isExpected], { server, artist, staff }) => {
            const campaign = await createCampaignInStatus({ server, artist, staff }, "active");
            await backdateStatus(server, campaign, hourCount);

            expect(describeNextStep(await fetchCampaign(artist, campaign))).toMatchObject({
                title,
            });
            await expectInView(staff, "past_end", isExpected);
        },
    );
});

describe("Refund owed", () => {
    test("holds a campaign until refunds reach the amount", async ({ server, artist, staff }) => {
        const campaign = await createCampaignInStatus({ server, artist, staff }, "rejected");
        await refundCampaign(server, campaign, 22_999);
        await expectInView(staff, "refund_owed", true);

        await refundCampaign(server, campaign, 1);

        await expectInView(staff, "refund_owed", false);
    });
});
