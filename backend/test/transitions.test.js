import { describe, expect } from "vitest";
import {
    collectMail,
    createArtist,
    createCampaign,
    createCampaignInStatus,
    fetchCampaign,
    readData,
    requestTransition,
} from "./support/factories.js";
import { test } from "./support/fixtures.js";
import { refundCampaign } from "./support/queue.js";
import { fetchTimeline } from "./support/timeline.js";

const finishWithRefund = (staff, campaign, refund_due_cents, to_status = "completed") =>
    staff.post(`/staff/campaigns/${campaign.id}/transition`, {
        to_status,
        note: "All done.",
        refund_due_cents,
    });

const correctRefund = (staff, campaign, refund_due_cents) =>
    staff.put(`/staff/campaigns/${campaign.id}/refund-due`, {
        refund_due_cents,
        note: "We mistyped it.",
    });

describe("staff transitions", () => {
    test("going live starts the work and records the note", async ({ server, artist, staff }) => {
        const campaign = await createCampaignInStatus({ server, artist, staff }, "in_review");

        const updated = await readData(requestTransition(staff, campaign, "active", "We're live."));

        expect(updated).toMatchObject({ status: "active", work_started: true });
        expect((await fetchTimeline(artist, campaign)).at(-1)).toMatchObject({
            from_status: "in_review",
            to_status: "active",
            text: "We're live.",
            author_name: "Sam Okafor",
        });
    });

    test("a blank note is refused", async ({ server, artist, staff }) => {
        const campaign = await createCampaignInStatus({ server, artist }, "paid");

        const { body } = await requestTransition(staff, campaign, "in_review", "  ");

        expect(body.errors).toEqual({ note: "Write a note." });
    });

    test.for(["paid", "cancelled", "active", "rejected"])(
        "staff cannot move an unpaid campaign to %s",
        async (toStatus, { artist, staff }) => {
            const campaign = await createCampaign(artist);

            expect((await requestTransition(staff, campaign, toStatus)).status).toBe(409);
            expect(await fetchCampaign(artist, campaign)).toEqual(campaign);
        },
    );

    test("only one of two concurrent transitions wins", async ({
        server,
        artist,
        staff,
        admin,
    }) => {
        const campaign = await createCampaignInStatus({ server, artist, staff }, "in_review");

        const responses = await Promise.all([
            requestTransition(staff, campaign, "active"),
            requestTransition(admin, campaign, "rejected"),
        ]);

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    });

    test("a fully refunded campaign cannot go live", async ({ server, artist, staff }) => {
        const campaign = await createCampaignInStatus({ server, artist, staff }, "in_review");
        await refundCampaign(server, campaign);

        const { status, body } = await requestTransition(staff, campaign, "active");

        expect([status, body.message]).toEqual([409, expect.stringContaining("refunded in full")]);
    });
});

describe("the refund owed", () => {
    test("after a rejection is the total less earlier refunds", async ({
        server,
        artist,
        staff,
    }) => {
        const campaign = await createCampaignInStatus({ server, artist, staff }, "in_review");
        await refundCampaign(server, campaign, 3_000);

        const rejected = await readData(requestTransition(staff, campaign, "rejected"));

        expect(rejected.refund_owed_cents).toBe(20_000);
    });

    test("is noted on the timeline after a rejection", async ({ server, artist, staff }) => {
        const campaign = await createCampaignInStatus({ server, artist, staff }, "rejected");

        expect((await fetchTimeline(artist, campaign)).at(-1)).toMatchObject({
            kind: "note",
            text: expect.stringContaining("A refund of $230.00 is owed."),
        });
    });

    test.for([
        [undefined, 0],
        [4_250, 4_250],
    ])(
        "after completing with %s cents is %i",
        async ([dueCents, owedCents], { server, artist, staff }) => {
            const campaign = await createCampaignInStatus({ server, artist, staff }, "active");

            const completed = await readData(finishWithRefund(staff, campaign, dueCents));

            expect(completed.refund_owed_cents).toBe(owedCents);
        },
    );

    test("cannot exceed the total paid", async ({ server, artist, staff }) => {
        const campaign = await createCampaignInStatus({ server, artist, staff }, "active");

        const { body } = await finishWithRefund(staff, campaign, 23_001);

        expect(body.errors.refund_due_cents).toContain("$230.00");
        expect(await fetchCampaign(artist, campaign)).toEqual(campaign);
    });

    test("cannot be lowered for a rejection", async ({ server, artist, staff }) => {
        const campaign = await createCampaignInStatus({ server, artist, staff }, "in_review");

        expect((await finishWithRefund(staff, campaign, 100, "rejected")).status).toBe(422);
        await readData(requestTransition(staff, campaign, "rejected"));
        expect((await correctRefund(staff, campaign, 100)).status).toBe(409);
    });

    test("can be corrected, and refunds count toward the new amount", async ({
        server,
        artist,
        staff,
    }) => {
        const campaign = await createCampaignInStatus({ server, artist, staff }, "active");
        await finishWithRefund(staff, campaign, 20_000);
        await refundCampaign(server, campaign, 500);

        const corrected = await readData(correctRefund(staff, campaign, 2_000));

        expect(corrected.refund_owed_cents).toBe(1_500);
    });

    test("is announced once when a correction is retried", async ({ server, artist, staff }) => {
        const campaign = await createCampaignInStatus({ server, artist, staff }, "completed");

        await correctRefund(staff, campaign, 2_000);
        await correctRefund(staff, campaign, 2_000);

        const isCorrection = ({ text }) => text.includes("We mistyped it.");
        expect((await fetchTimeline(artist, campaign)).filter(isCorrection)).toHaveLength(1);
        expect((await collectMail(server, artist.user.email)).filter(isCorrection)).toHaveLength(1);
    });
});

describe("status mail", () => {
    const collectStatusMail = async (server, { user }) => {
        const mails = await collectMail(server, user.email);
        return mails.filter(({ text }) => text.includes("A note from the team."));
    };

    test("each transition mails the note and a link", async ({ server, artist, staff }) => {
        const { id } = await createCampaignInStatus({ server, artist, staff }, "completed");
        const text = expect.stringContaining(`${server.url}/campaigns/${id}`);

        const mails = await collectStatusMail(server, artist);

        expect(mails.toSorted((a, b) => a.subject.localeCompare(b.subject))).toMatchObject([
            { subject: "Completed: Glass Tide video", text },
            { subject: "In review: Glass Tide video", text },
            { subject: "Now active: Glass Tide video", text },
        ]);
    });

    test("with notices off, only a mail about a refund is sent", async ({ server, staff }) => {
        const artist = await createArtist(server, { notices_enabled: false });

        await createCampaignInStatus({ server, artist, staff }, "rejected");

        expect(await collectStatusMail(server, artist)).toMatchObject([
            { subject: "Rejected: Glass Tide video", text: expect.stringContaining("$230.00") },
        ]);
    });
});
