import { describe, expect } from "vitest";
import { deleteExpiredArtwork } from "../models/artwork.js";
import { createPng, listArtworkIds, requestUpload, uploadArtwork } from "./support/artwork.js";
import {
    createArtist,
    createCampaign,
    createCampaignInStatus,
    payForCampaign,
    readData,
} from "./support/factories.js";
import { test } from "./support/fixtures.js";
import { fetchTimeline } from "./support/timeline.js";

const requestSelection = (artist, campaign, images) =>
    artist.put(`/campaigns/${campaign.id}/artwork`, { artwork_ids: images.map(({ id }) => id) });

const requestRemoval = (artist, campaign, image) =>
    artist.delete(`/campaigns/${campaign.id}/artwork?artwork_id=${image.id}`);

const uploadImages = async (artist, campaign, imageCount) => {
    const images = [];
    for (let index = 1; index <= imageCount; index++) {
        images.push(await uploadArtwork(artist, campaign, index));
    }
    return images;
};

describe("an unpaid campaign", () => {
    test("accepts five of eight concurrent uploads", async ({ server, artist }) => {
        const campaign = await createCampaign(artist);
        const files = await Promise.all(Array.from({ length: 8 }, (_, index) => createPng(index)));

        const responses = await Promise.all(
            files.map((bytes) => requestUpload(artist, campaign, bytes)),
        );

        expect(responses.filter(({ status }) => status === 409)).toHaveLength(3);
        expect(await listArtworkIds(artist, campaign)).toHaveLength(5);
        expect(await server.db("artwork").pluck("id")).toHaveLength(5);
    });

    test("answers a retry of the fifth upload with the same image", async ({ artist }) => {
        const campaign = await createCampaign(artist);
        const images = await uploadImages(artist, campaign, 5);

        expect(await uploadArtwork(artist, campaign, 5)).toEqual(images[4]);
        expect(await listArtworkIds(artist, campaign)).toEqual(images.map(({ id }) => id));
    });

    test("replaces its images with the selected ones", async ({ artist }) => {
        const campaign = await createCampaign(artist);
        const [, keptImage] = await uploadImages(artist, campaign, 2);
        const draftImage = await uploadArtwork(artist, null);

        await requestSelection(artist, campaign, [keptImage, draftImage, draftImage]);

        expect(await listArtworkIds(artist, campaign)).toEqual([keptImage.id, draftImage.id]);
    });

    test("refuses a selection of six images", async ({ artist }) => {
        const images = await uploadImages(artist, null, 6);

        const { status } = await requestSelection(artist, await createCampaign(artist), images);

        expect(status).toBe(422);
    });

    test("refuses another account's image, and changes nothing", async ({ server, artist }) => {
        const campaign = await createCampaign(artist);
        const ownImage = await uploadArtwork(artist, campaign);
        const otherImage = await uploadArtwork(await createArtist(server), null);

        const { status } = await requestSelection(artist, campaign, [otherImage]);

        expect(status).toBe(422);
        expect(await listArtworkIds(artist, campaign)).toEqual([ownImage.id]);
    });
});

describe("a paid campaign", () => {
    test("keeps the images that it had at payment", async ({ server, artist }) => {
        const campaign = await createCampaign(artist);
        const image = await uploadArtwork(artist, campaign);
        await payForCampaign(server, artist, campaign);

        expect((await requestRemoval(artist, campaign, image)).status).toBe(409);
        expect((await requestSelection(artist, campaign, [])).status).toBe(409);
        expect(await listArtworkIds(artist, campaign)).toEqual([image.id]);
    });

    test("marks an image that is added after payment", async ({ server, artist, staff }) => {
        const campaign = await createCampaignInStatus({ server, artist }, "paid");

        await uploadArtwork(artist, campaign);

        expect(await readData(staff.get(`/campaigns/${campaign.id}/artwork`))).toMatchObject([
            { added_after_payment: true },
        ]);
    });

    test("records a later image and its removal on the timeline", async ({ server, artist }) => {
        const campaign = await createCampaignInStatus({ server, artist }, "paid");

        await requestRemoval(artist, campaign, await uploadArtwork(artist, campaign));

        const events = await fetchTimeline(artist, campaign);
        expect(events.slice(-2).map(({ text }) => text)).toEqual([
            "Added an image to the artwork.",
            "Removed an image that was added after payment.",
        ]);
    });

    test("accepts no image once it has ended", async ({ server, artist, staff }) => {
        const campaign = await createCampaignInStatus({ server, artist, staff }, "completed");

        expect((await requestUpload(artist, campaign, await createPng())).status).toBe(409);
    });
});

describe("storage", () => {
    test("deletes a shared image only with its last campaign", async ({ artist }) => {
        const [original, copy] = [await createCampaign(artist), await createCampaign(artist)];
        const image = await uploadArtwork(artist, original);
        await requestSelection(artist, copy, [image]);

        await requestRemoval(artist, original, image);
        expect((await artist.get(`/artwork/${image.id}`)).status).toBe(200);

        await requestRemoval(artist, copy, image);
        expect((await artist.get(`/artwork/${image.id}`)).status).toBe(404);
    });

    test("keeps an account's 20 newest unused images", async ({ server, artist }) => {
        const usedImage = await uploadArtwork(artist, await createCampaign(artist));

        const [, ...newestImages] = await uploadImages(artist, null, 21);

        expect(await server.db("artwork").orderBy("uploaded_at").pluck("id")).toEqual(
            [usedImage, ...newestImages].map(({ id }) => id),
        );
    });

    test("expires only old, unused images", async ({ server, artist }) => {
        const usedImage = await uploadArtwork(artist, await createCampaign(artist), 1);
        await uploadArtwork(artist, null, 2);
        await server.db.raw("update artwork set uploaded_at = now() - interval '31 days'");
        const recentImage = await uploadArtwork(artist, null, 3);

        await deleteExpiredArtwork(server.db);

        const remainingIds = await server.db("artwork").orderBy("uploaded_at").pluck("id");
        expect(remainingIds).toEqual([usedImage.id, recentImage.id]);
    });
});
