import { once } from "node:events";
import nodemailer from "nodemailer";
import { SMTPServer } from "smtp-server";
import { describe, expect, onTestFinished, vi } from "vitest";
import { LOOPBACK } from "../../dev/fakeServices.js";
import { sendMail, sendNotice } from "../services/mail/delivery.js";
import { readMailedCode, submitResetCode } from "./support/accounts.js";
import { collectMail, createArtist, createStaff, readData } from "./support/factories.js";
import { test } from "./support/fixtures.js";

const RETRY_OPTIONS = { timeout: 60_000 };
const NOTICE = { subject: "Your ads are live", paragraphs: ["They started today."] };

const isNoticeDelivered = async (server, { user }, fields) => {
    await sendNotice(server.context, user.id, { ...NOTICE, ...fields });
    return server.inbox.messages.some(({ to }) => to === user.email);
};

const disableNotices = (client) =>
    readData(client.put("/account/notices", { notices_enabled: false }));

/** Sends the mail of `server` to an SMTP server that refuses every recipient with `reply`. */
const refuseRecipients = async (server, reply) => {
    const smtpServer = new SMTPServer({
        disabledCommands: ["AUTH", "STARTTLS"],
        disableReverseLookup: true,
        onRcptTo: (_address, _session, callback) => callback(new Error(reply)),
    });
    const listener = smtpServer.listen(0, LOOPBACK);
    await once(listener, "listening");
    onTestFinished(() => smtpServer.close());
    const mailer = nodemailer.createTransport(`smtp://${LOOPBACK}:${listener.address().port}`);
    vi.spyOn(server.context.mailer, "sendMail").mockImplementation((mail) => mailer.sendMail(mail));
};

test("an SMTP outage fails no request and loses no mail", async ({ server, guest, artist }) => {
    const { email } = artist.user;
    server.inbox.controls.isAccepting = false;
    expect((await guest.post("/auth/reset", { email })).status).toBe(200);
    expect(await collectMail(server, email)).toEqual([]);

    server.inbox.controls.isAccepting = true;

    await expect.poll(() => collectMail(server, email), RETRY_OPTIONS).toHaveLength(1);
    const code = await readMailedCode(server, email);
    expect((await submitResetCode(server, email, code)).status).toBe(200);
});

test.for([
    ["is dropped", "5.1.1 No such user", 0],
    ["stays queued", "5.7.1 Relaying denied", 1],
])(
    "a mail %s after the SMTP reply 550 %s",
    async ([, reply, jobCount], { server, guest, artist }) => {
        await refuseRecipients(server, reply);
        await guest.post("/auth/reset", { email: artist.user.email });

        await server.runAllJobs();

        await expect
            .poll(() => server.db("graphile_worker.jobs"), RETRY_OPTIONS)
            .toHaveLength(jobCount);
    },
);

test("queued requests for a code merge into one mail", async ({ server, guest, artist }) => {
    const { email } = artist.user;

    await guest.post("/auth/reset", { email });
    await guest.post("/auth/reset", { email });

    expect(await collectMail(server, email)).toHaveLength(1);
});

describe("a notice", () => {
    test("reaches a confirmed address", async ({ server, artist }) => {
        expect(await isNoticeDelivered(server, artist)).toBe(true);
    });

    test("skips an unconfirmed address, even if essential", async ({ server }) => {
        const artist = await createArtist(server, { email_confirmed_at: null });

        expect(await isNoticeDelivered(server, artist, { isEssential: true })).toBe(false);
    });

    test("skips a deactivated colleague", async ({ server }) => {
        const staff = await createStaff(server, { deactivated_at: new Date() });

        expect(await isNoticeDelivered(server, staff)).toBe(false);
    });

    test("is not sent while the switch is off", async ({ server, artist }) => {
        await disableNotices(artist);

        expect(await isNoticeDelivered(server, artist)).toBe(false);
    });

    test("ignores the switch if essential", async ({ server, artist }) => {
        await disableNotices(artist);

        expect(await isNoticeDelivered(server, artist, { isEssential: true })).toBe(true);
    });
});

describe("users' text", () => {
    test("is escaped in the HTML", async ({ server }) => {
        const markup = '"><b>Glass Tide</b>';
        await server.db("business_details").update({ name: markup, address: markup });

        await sendMail(server.context, "nova@example.com", {
            subject: markup,
            paragraphs: [markup],
            link: { label: markup, path: `/${markup}` },
        });

        const [{ html }] = server.inbox.messages;
        expect(html).toContain("&lt;b&gt;Glass Tide");
        expect(html).not.toContain("<b>");
    });

    test("adds no header", async ({ server }) => {
        const text = "Glass Tide\r\nX-Added: yes";
        await server.db("business_details").update({ name: text });

        await sendMail(server.context, "nova@example.com", { ...NOTICE, subject: text });

        expect(server.inbox.messages[0].headers.has("x-added")).toBe(false);
    });
});
