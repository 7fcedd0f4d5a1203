import { describe, expect } from "vitest";
import { deleteAccount } from "../services/deletions.js";
import { startAttempt } from "../services/payments/attempts.js";
import { completeDeletion, isSignedIn, requestDeletion } from "./support/accounts.js";
import { sendDuringTransaction } from "./support/database.js";
import {
    collectMail,
    createArtist,
    createCampaign,
    createCampaignInStatus,
    DECLINE_CARD,
    payForCampaign,
    readData,
    startPayment,
} from "./support/factories.js";
import { test } from "./support/fixtures.js";
import { refundCampaign } from "./support/queue.js";

const listRequests = (staff) => readData(staff.get("/staff/deletion-requests"));

/** Expects `reason` both in the list and in the refusal, and the account to be intact. */
const expectBlocked = async (staff, client, reason) => {
    await requestDeletion(client);
    const message = expect.stringContaining(reason);

    expect(await listRequests(staff)).toMatchObject([{ blockers: [{ message }] }]);
    expect(await completeDeletion(staff, client)).toMatchObject({ status: 409, body: { message } });
    expect(await isSignedIn(client)).toBe(true);
};

describe("a deletion request", () => {
    test("is listed for staff, oldest first", async ({ server, artist, staff }) => {
        const earlierArtist = await createArtist(server, { deletion_requested_at: new Date(0) });

        await requestDeletion(artist);

        expect(await listRequests(staff)).toMatchObject([
            { email: earlierArtist.user.email, blockers: [] },
            { email: artist.user.email, blockers: [] },
        ]);
    });

    test("is counted for staff", async ({ artist, staff }) => {
        await requestDeletion(artist);

        expect(await readData(staff.get("/staff/deletion-requests/count"))).toEqual({ count: 1 });
    });

    test("notifies admins once, even if it is repeated", async ({ server, artist, admin }) => {
        await requestDeletion(artist);
        await requestDeletion(artist);

        expect(await collectMail(server, admin.user.email)).toMatchObject([
            { subject: "New deletion request" },
        ]);
    });

    test("cannot be completed once it is withdrawn", async ({ artist, staff }) => {
        await requestDeletion(artist);

        await artist.delete("/account/deletion-request");

        expect((await completeDeletion(staff, artist)).status).toBe(409);
    });

    test("leaves the list when it is completed", async ({ artist, staff }) => {
        await requestDeletion(artist);

        await completeDeletion(staff, artist);

        expect(await listRequests(staff)).toEqual([]);
    });

    test("can be completed once the refund owed is made", async ({ server, artist, staff }) => {
        const campaign = await createCampaignInStatus({ server, artist, staff }, "rejected");
        await requestDeletion(artist);

        await refundCampaign(server, campaign);

        expect((await completeDeletion(staff, artist)).status).toBe(200);
    });
});

describe("deletion is blocked by", () => {
    test("a paid, unfinished campaign", async ({ server, artist, staff }) => {
        const { reference } = await createCampaignInStatus({ server, artist, staff }, "active");

        await expectBlocked(staff, artist, `${reference} is paid and not finished`);
    });

    test("a declined payment that can still succeed", async ({ server, artist, staff }) => {
        await payForCampaign(server, artist, await createCampaign(artist), DECLINE_CARD);

        await expectBlocked(staff, artist, "open payment");
    });

    test("an open dispute", async ({ server, artist, staff }) => {
        await createCampaignInStatus({ server, artist, staff }, "completed");
        const [payment] = await readData(artist.get("/payments"));
        await server.stripe.openDispute(payment.provider_intent_id);

        await expectBlocked(staff, artist, "open dispute");
    });

    test("a refund owed", async ({ server, artist, staff }) => {
        await createCampaignInStatus({ server, artist, staff }, "rejected");

        await expectBlocked(staff, artist, "is owed a refund of $230.00");
    });

    test("an unrefunded unexpected charge", async ({ server, artist, staff }) => {
        const payment = await startPayment(artist, await createCampaign(artist));
        await artist.post(`/payments/${payment.id}/abandon`);
        await server.db("unexpected_charges").insert({
            payment_id: payment.id,
            amount_cents: 500,
            currency: "USD",
            reason: "closed_attempt",
        });

        await expectBlocked(staff, artist, "unexpected charge");
    });

    test("the admin flag", async ({ admin, staff }) => {
        await expectBlocked(staff, admin, "admin access");
    });
});

describe("a concurrent payment", () => {
    test("blocks the deletion if it started first", async ({ server, artist, staff }) => {
        const campaign = await createCampaign(artist);
        await requestDeletion(artist);
        const request = completeDeletion(staff, artist);

        const { status } = await sendDuringTransaction(server, request, (trx) =>
            startAttempt({ ...server.context, db: trx }, campaign.id),
        );

        expect(status).toBe(409);
    });

    test("is refused if the deletion started first", async ({ server, artist }) => {
        const campaign = await createCampaign(artist);
        await requestDeletion(artist);
        const request = artist.post(`/campaigns/${campaign.id}/pay`);

        const { status } = await sendDuringTransaction(server, request, (trx) =>
            deleteAccount({ db: trx }, artist.user.id),
        );

        expect(status).toBe(409);
    });
});
