import { describe, expect } from "vitest";
import { createArtist, createCampaign, readData } from "./support/factories.js";
import { test } from "./support/fixtures.js";
import {
    fetchConversation,
    markRead,
    sendMessage,
    sendNumberedMessages,
} from "./support/messages.js";
import { assignCampaign } from "./support/queue.js";

const listTitles = async (reader, view = "") => {
    const conversations = await readData(reader.get(`/conversations?view=${view}`));
    return conversations.map(({ campaign_title }) => campaign_title);
};

const fetchUnreadTotal = async (reader) =>
    (await readData(reader.get("/conversations/unread"))).unread_count;

/** Creates a campaign with one message from its artist. */
const startThread = async (artist, title = "Glass Tide video") => {
    const campaign = await createCampaign(artist, { title });
    return { campaign, question: await sendMessage(artist, campaign) };
};

describe("the inbox", () => {
    test("shows the campaign, last message and unread count", async ({ artist, staff }) => {
        const { campaign } = await startThread(artist);
        await sendMessage(staff, campaign, "On Monday.");

        expect(await readData(artist.get("/conversations"))).toMatchObject([
            {
                campaign_id: campaign.id,
                campaign_title: "Glass Tide video",
                destination: "youtube",
                unread_count: 1,
                last_message: { sender_name: "Sam Okafor", excerpt: "On Monday." },
            },
        ]);
    });

    test("puts the newest message first", async ({ artist }) => {
        const { campaign } = await startThread(artist, "First");
        await startThread(artist, "Second");
        await sendMessage(artist, campaign);

        expect(await listTitles(artist)).toEqual(["First", "Second"]);
    });

    test("pages by cursor", async ({ artist, staff }) => {
        await startThread(artist, "First");
        await startThread(artist, "Second");

        const { body } = await staff.get("/conversations?limit=1");
        const nextPage = await readData(staff.get(`/conversations?cursor=${body.next_cursor}`));

        expect(nextPage).toMatchObject([{ campaign_title: "First" }]);
    });

    test("omits other artists' threads", async ({ server, artist }) => {
        await startThread(await createArtist(server));

        expect(await listTitles(artist)).toEqual([]);
    });

    test("names the assignee to staff only", async ({ artist, staff }) => {
        const { campaign } = await startThread(artist);
        await assignCampaign(staff, campaign, staff.user.id);

        const [staffRow] = await readData(staff.get("/conversations"));
        const [artistRow] = await readData(artist.get("/conversations"));

        expect(staffRow).toMatchObject({ owner_name: "Nova Quill", assignee_name: "Sam Okafor" });
        expect(artistRow).not.toHaveProperty("assignee_name");
    });

    test("the unread view omits a thread that a colleague read", async ({
        artist,
        staff,
        admin,
    }) => {
        const { question } = await startThread(artist, "Read");
        await startThread(artist, "Unread");
        await markRead(admin, question);

        expect(await listTitles(staff, "unread")).toEqual(["Unread"]);
    });

    test("the mine view lists the caller's assigned threads", async ({ artist, staff }) => {
        const { campaign } = await startThread(artist, "Assigned");
        await startThread(artist, "Unassigned");
        await assignCampaign(staff, campaign, staff.user.id);

        expect(await listTitles(staff, "mine")).toEqual(["Assigned"]);
    });
});

describe("needs reply", () => {
    test("stays after staff read the message", async ({ artist, staff }) => {
        const { question } = await startThread(artist);

        await markRead(staff, question);

        expect(await listTitles(staff, "needs_reply")).toEqual(["Glass Tide video"]);
    });

    test("ends when staff answer", async ({ artist, staff }) => {
        const { campaign } = await startThread(artist);

        await sendMessage(staff, campaign);

        expect(await listTitles(staff, "needs_reply")).toEqual([]);
    });

    test("orders threads by their first unanswered message", async ({ artist, staff }) => {
        const { campaign } = await startThread(artist, "First");
        await startThread(artist, "Second");
        await sendMessage(artist, campaign);
        await startThread(artist, "Third");

        expect(await listTitles(staff, "needs_reply")).toEqual(["First", "Second", "Third"]);
    });
});

describe("the unread total", () => {
    test("sums the caller's own threads", async ({ server, artist, staff }) => {
        await sendNumberedMessages(staff, await createCampaign(artist), 2);
        await sendMessage(staff, await createCampaign(artist));
        await sendMessage(staff, await createCampaign(await createArtist(server)));

        expect(await fetchUnreadTotal(artist)).toBe(3);
        expect(await fetchUnreadTotal(staff)).toBe(0);
    });

    test("stops at 100", async ({ artist, staff }) => {
        await sendNumberedMessages(artist, await createCampaign(artist), 101);

        expect(await fetchUnreadTotal(staff)).toBe(100);
    });
});

test("a campaign with no messages has an empty conversation", async ({ artist }) => {
    expect(await fetchConversation(artist, await createCampaign(artist))).toMatchObject({
        campaign_title: "Glass Tide video",
        unread_count: 0,
        last_message_at: null,
    });
});
