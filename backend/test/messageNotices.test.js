import { describe, expect } from "vitest";
import { updateUser } from "../models/users.js";
import { collectMail, createArtist, createCampaign, createStaff } from "./support/factories.js";
import { test } from "./support/fixtures.js";
import { markRead, sendMessage, sendNumberedMessages } from "./support/messages.js";
import { assignCampaign } from "./support/queue.js";

describe("mail to the artist", () => {
    test("quotes an unread reply and links to the thread", async ({ server, artist, staff }) => {
        const campaign = await createCampaign(artist);
        await sendMessage(staff, campaign, "We start on Monday.");

        const [mail] = await collectMail(server, artist.user.email);

        expect(mail.subject).toContain("Glass Tide video");
        expect(mail.text).toContain("We start on Monday.");
        expect(mail.text).toContain(`${server.url}/campaigns/${campaign.id}/conversation`);
    });

    test("is delayed", async ({ server, artist, staff }) => {
        await sendMessage(staff, await createCampaign(artist));

        await server.runDueJobs();

        expect(server.inbox.messages).toEqual([]);
    });

    test("is sent once for a burst", async ({ server, artist, staff }) => {
        await sendNumberedMessages(staff, await createCampaign(artist), 7);

        const mails = await collectMail(server, artist.user.email);

        expect(mails).toHaveLength(1);
        expect(mails[0].text).toMatch(/Message 5”\s+More messages follow/);
    });

    test("is not sent for a reply that was read", async ({ server, artist, staff }) => {
        await markRead(artist, await sendMessage(staff, await createCampaign(artist)));

        expect(await collectMail(server, artist.user.email)).toEqual([]);
    });

    test("has a full delay for a reply that follows a read one", async ({
        server,
        artist,
        staff,
    }) => {
        const campaign = await createCampaign(artist);
        await markRead(artist, await sendMessage(staff, campaign));
        await server.db.raw(`select graphile_worker.reschedule_jobs(
            array(select id from graphile_worker.jobs), run_at => now()
        )`);
        await sendMessage(staff, campaign);

        await server.runDueJobs();

        expect(server.inbox.messages).toEqual([]);
        expect(await collectMail(server, artist.user.email)).toHaveLength(1);
    });

    test("covers only the new reply after an earlier mail", async ({ server, artist, staff }) => {
        const campaign = await createCampaign(artist);
        await sendMessage(staff, campaign, "First reply");
        await server.runAllJobs();
        await sendMessage(staff, campaign, "Second reply");

        const [, secondMail] = await collectMail(server, artist.user.email);

        expect(secondMail.text).toContain("Second reply");
        expect(secondMail.text).not.toContain("First reply");
    });

    test("is not sent with optional notices off", async ({ server, staff }) => {
        const artist = await createArtist(server, { notices_enabled: false });
        await sendMessage(staff, await createCampaign(artist));

        expect(await collectMail(server, artist.user.email)).toEqual([]);
    });

    test("arrives once after an SMTP outage", async ({ server, artist, staff }) => {
        await sendMessage(staff, await createCampaign(artist));
        server.inbox.controls.isAccepting = false;
        await server.runAllJobs();

        server.inbox.controls.isAccepting = true;

        expect(await collectMail(server, artist.user.email)).toHaveLength(1);
    });
});

describe("mail about an unanswered message", () => {
    test("goes once to the assignee alone", async ({ server, artist, staff, admin }) => {
        const campaign = await createCampaign(artist);
        await assignCampaign(staff, campaign, staff.user.id);
        await sendNumberedMessages(artist, campaign, 2);

        expect(await collectMail(server, staff.user.email)).toHaveLength(1);
        expect(await collectMail(server, admin.user.email)).toEqual([]);
    });

    test("goes to the team when nobody is assigned", async ({ server, artist, staff, admin }) => {
        await sendMessage(artist, await createCampaign(artist));

        expect(await collectMail(server, staff.user.email)).toHaveLength(1);
        expect(await collectMail(server, admin.user.email)).toHaveLength(1);
    });

    test("goes to the team when the assignee is deactivated", async ({ server, artist, staff }) => {
        const campaign = await createCampaign(artist);
        const formerColleague = await createStaff(server);
        await assignCampaign(staff, campaign, formerColleague.user.id);
        await updateUser(server.db, formerColleague.user.id, { deactivated_at: new Date() });
        await sendMessage(artist, campaign);

        expect(await collectMail(server, staff.user.email)).toHaveLength(1);
    });

    test("is sent although staff read the message", async ({ server, artist, staff }) => {
        await markRead(staff, await sendMessage(artist, await createCampaign(artist)));

        expect(await collectMail(server, staff.user.email)).toHaveLength(1);
    });

    test("is not sent once a colleague answered", async ({ server, artist, staff, admin }) => {
        const campaign = await createCampaign(artist);
        await sendMessage(artist, campaign);
        await sendMessage(admin, campaign);

        expect(await collectMail(server, staff.user.email)).toEqual([]);
    });
});
