import { describe, expect } from "vitest";
import { createArtist, createCampaign, readData } from "./support/factories.js";
import { test } from "./support/fixtures.js";
import {
    fetchConversation,
    fetchMessages,
    markRead,
    requestMessage,
    sendMessage,
    sendNumberedMessages,
} from "./support/messages.js";

const sendWithKey = (sender, campaign, key) =>
    readData(requestMessage(sender, campaign, "Hello").set("Idempotency-Key", key));

describe("sending a message", () => {
    test("stores the sender's name and role", async ({ artist, staff }) => {
        const campaign = await createCampaign(artist);

        const message = await sendMessage(staff, campaign, " Line one\nLine two ");

        expect(message).toMatchObject({
            body: "Line one\nLine two",
            sender_name: "Sam Okafor",
            sender_role: "staff",
            read_by_owner: false,
            read_by_staff: true,
        });
        expect(await fetchMessages(artist, campaign)).toEqual([message]);
    });

    test("accepts 2,000 emoji", async ({ artist }) => {
        const body = "🎸".repeat(2_000);

        const message = await sendMessage(artist, await createCampaign(artist), body);

        expect(message.body).toBe(body);
    });

    test.for([
        ["blank text", " \n "],
        ["2,001 characters", "a".repeat(2_001)],
    ])("refuses %s", async ([, body], { artist }) => {
        const response = await requestMessage(artist, await createCampaign(artist), body);

        expect(response.status).toBe(422);
        expect(response.body.errors).toHaveProperty("body");
    });

    test("answers 404 for another artist's campaign", async ({ server, artist }) => {
        const campaign = await createCampaign(await createArtist(server));

        expect((await requestMessage(artist, campaign, "Hello")).status).toBe(404);
    });

    test("answers 409 once the artist's account is deleted", async ({ server, artist, staff }) => {
        const campaign = await createCampaign(artist);
        await server
            .db("users")
            .where({ id: artist.user.id })
            .update({ email: null, password_hash: null, deleted_at: new Date() });

        expect((await requestMessage(staff, campaign, "Hello")).status).toBe(409);
    });
});

describe("an idempotency key", () => {
    test("makes one message of concurrent retries", async ({ artist, staff }) => {
        const campaign = await createCampaign(artist);

        const results = await Promise.all(
            Array.from({ length: 8 }, () => sendWithKey(artist, campaign, "key-1")),
        );

        expect(results).toEqual(Array(8).fill(results[0]));
        expect(await fetchMessages(artist, campaign)).toHaveLength(1);
        expect(await fetchConversation(staff, campaign)).toMatchObject({ unread_count: 1 });
    });

    test("belongs to one sender in one thread", async ({ artist, staff }) => {
        const campaign = await createCampaign(artist);

        const messages = [
            await sendWithKey(artist, campaign, "key-1"),
            await sendWithKey(staff, campaign, "key-1"),
            await sendWithKey(artist, await createCampaign(artist), "key-1"),
        ];

        expect(new Set(messages.map(({ id }) => id)).size).toBe(3);
    });
});

describe("listing a thread", () => {
    test("pages back from the latest messages, oldest first in each page", async ({ artist }) => {
        const campaign = await createCampaign(artist);
        const messages = await sendNumberedMessages(artist, campaign, 5);
        const path = `/campaigns/${campaign.id}/messages?limit=3`;

        const { body: latestPage } = await artist.get(path);
        const { body: earlierPage } = await artist.get(`${path}&cursor=${latestPage.next_cursor}`);

        expect(latestPage.data).toEqual(messages.slice(2));
        expect(earlierPage).toMatchObject({ data: messages.slice(0, 2), next_cursor: null });
    });

    test("marks nothing read", async ({ artist, staff }) => {
        const campaign = await createCampaign(artist);
        await sendMessage(staff, campaign);

        await fetchMessages(artist, campaign);

        expect(await fetchConversation(artist, campaign)).toMatchObject({ unread_count: 1 });
    });
});

describe("marking a thread read", () => {
    test("leaves later messages unread", async ({ artist, staff }) => {
        const campaign = await createCampaign(artist);
        const replies = await sendNumberedMessages(staff, campaign, 3);

        expect(await markRead(artist, replies[1])).toEqual({ unread_count: 1 });

        const messages = await fetchMessages(artist, campaign);
        expect(messages.map(({ read_by_owner }) => read_by_owner)).toEqual([true, true, false]);
    });

    test("changes nothing when repeated", async ({ artist, staff }) => {
        const replies = await sendNumberedMessages(staff, await createCampaign(artist), 2);
        await markRead(artist, replies[0]);

        expect(await markRead(artist, replies[0])).toEqual({ unread_count: 1 });
    });

    test("leaves the other side's count unchanged", async ({ artist, staff }) => {
        const campaign = await createCampaign(artist);
        await sendMessage(artist, campaign);

        await markRead(artist, await sendMessage(staff, campaign));

        expect(await fetchConversation(staff, campaign)).toMatchObject({ unread_count: 1 });
    });

    test("answers 404 for a message of another thread", async ({ artist, staff }) => {
        const campaign = await createCampaign(artist);
        const message = await sendMessage(staff, await createCampaign(artist));

        const response = await artist.post(`/campaigns/${campaign.id}/messages/read`, {
            message_id: message.id,
        });

        expect(response.status).toBe(404);
    });

    test("keeps the count exact during concurrent sends", async ({ artist, staff }) => {
        const campaign = await createCampaign(artist);
        const replyAndRead = async () => markRead(artist, await sendMessage(staff, campaign));

        await Promise.all(
            Array.from({ length: 10 }).flatMap(() => [
                replyAndRead(),
                sendMessage(staff, campaign),
            ]),
        );

        const messages = await fetchMessages(artist, campaign);
        expect(await fetchConversation(artist, campaign)).toMatchObject({
            unread_count: messages.filter(({ read_by_owner }) => !read_by_owner).length,
            last_message_at: messages.at(-1).created_at,
        });
    });
});
