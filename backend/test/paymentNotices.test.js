import { expect } from "vitest";
import { updateUser } from "../models/users.js";
import { collectMail, payForCampaign } from "./support/factories.js";
import { test } from "./support/paymentFixtures.js";
import { readPdfText } from "./support/pdf.js";

const collectSubjects = async (server, client) => {
    const messages = await collectMail(server, client.user.email);
    return messages.map(({ subject }) => subject).sort();
};

test("the artist gets the receipt and a link to the campaign", async ({
    server,
    artist,
    payment,
}) => {
    const [{ text, attachments }] = await collectMail(server, artist.user.email);

    expect(text).toContain(`${server.url}/campaigns/${payment.campaign_id}`);
    expect(attachments).toMatchObject([
        { filename: "receipt-R-000001.pdf", contentType: "application/pdf" },
    ]);
    expect(await readPdfText(attachments[0].content)).toContain("Total paid $230.00");
});

test("each staff member hears of a paid campaign", async ({
    server,
    artist,
    staff,
    admin,
    campaign,
}) => {
    await payForCampaign(server, artist, campaign);

    for (const { user } of [staff, admin]) {
        expect(await collectMail(server, user.email)).toMatchObject([
            {
                subject: "New paid campaign: Glass Tide video",
                text: expect.stringContaining(`${server.url}/staff/campaigns/${campaign.id}`),
            },
        ]);
    }
});

test("an artist with optional notices off still gets each mail about money", async ({
    server,
    artist,
    payment,
}) => {
    await updateUser(server.db, artist.user.id, { notices_enabled: false });

    const refund = await server.stripe.createRefund(payment.provider_intent_id);
    await server.stripe.failRefund(refund.id);

    expect(await collectSubjects(server, artist)).toEqual([
        "Payment received: Glass Tide video",
        "Refund failed: Glass Tide video",
        "Refund sent: Glass Tide video",
    ]);
});

test("an unconfirmed address gets no receipt", async ({ server, artist, payment }) => {
    await updateUser(server.db, payment.user_id, { email_confirmed_at: null });

    expect(await collectSubjects(server, artist)).toEqual([]);
});

test("staff with optional notices off still hear of a failed refund and a dispute", async ({
    server,
    staff,
    payment,
}) => {
    await updateUser(server.db, staff.user.id, { notices_enabled: false });

    const refund = await server.stripe.createRefund(payment.provider_intent_id);
    await server.stripe.failRefund(refund.id);
    await server.stripe.openDispute(payment.provider_intent_id);

    expect(await collectSubjects(server, staff)).toEqual([
        "Failed refund: Glass Tide video",
        "Open dispute: Glass Tide video",
    ]);
});
