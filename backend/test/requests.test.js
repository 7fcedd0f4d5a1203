import { MAX_OPEN_REQUESTS } from "@cuebrief/domain/requests";
import { describe, expect } from "vitest";
import {
    collectMail,
    createCampaign,
    fetchCampaign,
    readData,
    requestTransition,
} from "./support/factories.js";
import { test as baseTest } from "./support/fixtures.js";
import {
    assignCampaign,
    decideRequest,
    fetchRequests,
    NEW_LINK,
    requestChange,
    requestStop,
} from "./support/queue.js";
import { activeCampaignFixture } from "./support/reports.js";
import { fetchTimeline } from "./support/timeline.js";

const test = baseTest.extend(activeCampaignFixture);

const collectRequestMail = async (server, { user }) => {
    const mails = await collectMail(server, user.email);
    return mails.filter(({ subject }) => subject.startsWith("Change request"));
};

describe("making a request", () => {
    test("stores the link from a pasted share text", async ({ artist, campaign }) => {
        const request = await readData(
            requestChange(artist, campaign, { content_url: "Final cut! youtu.be/abc" }),
        );

        expect(request).toMatchObject({ status: "open", content_url: "https://youtu.be/abc" });
    });

    test.for([
        ["a link for another destination", { content_url: "https://tiktok.com/@a" }, "content_url"],
        ["a link on a stop", { kind: "stop", content_url: NEW_LINK }, "content_url"],
        ["blank text", { text: " " }, "text"],
    ])("refuses %s", async ([, fields, fieldName], { artist, campaign }) => {
        const { body } = await requestChange(artist, campaign, fields);

        expect(Object.keys(body.errors)).toEqual([fieldName]);
    });

    test("is refused before payment", async ({ artist }) => {
        const unpaidCampaign = await createCampaign(artist);

        expect((await requestStop(artist, unpaidCampaign)).status).toBe(409);
    });

    test("is refused once the campaign has finished", async ({ artist, staff, campaign }) => {
        await requestTransition(staff, campaign, "completed");

        expect((await requestChange(artist, campaign)).status).toBe(409);
    });

    test.for(Object.entries(MAX_OPEN_REQUESTS))(
        "caps concurrent %s requests at %i",
        async ([kind, maxCount], { artist, campaign }) => {
            const responses = await Promise.all(
                Array.from({ length: maxCount + 1 }, () =>
                    requestChange(artist, campaign, { kind }),
                ),
            );

            expect(responses.filter(({ status }) => status === 409)).toHaveLength(1);
            expect(await fetchRequests(artist, campaign)).toHaveLength(maxCount);
        },
    );

    test("makes no duplicate when retried with its key", async ({ artist, campaign }) => {
        const sendRequest = () =>
            readData(requestStop(artist, campaign).set("Idempotency-Key", "key-1"));

        const [first, second] = await Promise.all([sendRequest(), sendRequest()]);

        expect(second).toEqual(first);
    });

    test("mails all staff when nobody is assigned", async ({
        server,
        artist,
        staff,
        admin,
        campaign,
    }) => {
        await requestChange(artist, campaign);

        expect(await collectRequestMail(server, staff)).toHaveLength(1);
        expect(await collectRequestMail(server, admin)).toHaveLength(1);
    });

    test("mails only the assignee when there is one", async ({
        server,
        artist,
        staff,
        admin,
        campaign,
    }) => {
        await assignCampaign(staff, campaign, staff.user.id);

        await requestChange(artist, campaign);

        expect(await collectRequestMail(server, staff)).toHaveLength(1);
        expect(await collectRequestMail(server, admin)).toHaveLength(0);
    });
});

describe("deciding a change", () => {
    const requestLink = (artist, campaign, content_url = NEW_LINK) =>
        readData(requestChange(artist, campaign, { content_url }));

    test("accepting leaves the paid brief as it was", async ({ artist, staff, campaign }) => {
        await readData(decideRequest(staff, await requestLink(artist, campaign)));

        expect(await fetchCampaign(artist, campaign)).toEqual({
            ...campaign,
            updated_at: expect.any(String),
        });
    });

    test("accepting puts the change on the timeline", async ({ artist, staff, campaign }) => {
        await decideRequest(staff, await requestLink(artist, campaign));

        expect((await fetchTimeline(artist, campaign)).at(-1).text).toBe(
            `Change request accepted: “Please use the final cut.”\nNew link: ${NEW_LINK}\nDone today.`,
        );
    });

    test("the link in use is the last one accepted", async ({ artist, staff, campaign }) => {
        const acceptedLast = await requestLink(artist, campaign);
        await decideRequest(staff, await requestLink(artist, campaign, "https://youtu.be/a"));
        await decideRequest(staff, acceptedLast);
        await decideRequest(staff, await requestLink(artist, campaign, null));
        await decideRequest(staff, await requestLink(artist, campaign, "https://youtu.be/b"), {
            accept: false,
        });

        const requests = await fetchRequests(artist, campaign);

        expect(requests.filter((request) => request.is_link_in_use)).toMatchObject([
            { content_url: NEW_LINK },
        ]);
    });

    test.for([
        [true, "Change request accepted: Glass Tide video"],
        [false, "Change request declined: Glass Tide video"],
    ])(
        "accept: %s mails the artist “%s”",
        async ([accept, subject], { server, artist, staff, campaign }) => {
            await decideRequest(staff, await requestLink(artist, campaign), { accept });

            expect(await collectRequestMail(server, artist)).toMatchObject([
                { subject, text: expect.stringContaining("Done today.") },
            ]);
        },
    );

    test("only one of two concurrent decisions wins", async ({
        artist,
        staff,
        admin,
        campaign,
    }) => {
        const request = await requestLink(artist, campaign);

        const responses = await Promise.all([
            decideRequest(staff, request),
            decideRequest(admin, request, { accept: false }),
        ]);

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    });

    test.for([{ note: "" }, { refund_due_cents: 100 }])(
        "refuses %j",
        async (fields, { artist, staff, campaign }) => {
            const { body } = await decideRequest(
                staff,
                await requestLink(artist, campaign),
                fields,
            );

            expect(Object.keys(body.errors)).toEqual(Object.keys(fields));
        },
    );

    test("a request is closed when its campaign finishes", async ({ artist, staff, campaign }) => {
        const request = await requestLink(artist, campaign);

        await requestTransition(staff, campaign, "completed");

        const { body } = await decideRequest(staff, request);
        expect(body.message).toBe("This request was already closed.");
    });
});
