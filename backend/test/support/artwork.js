import sharp from "sharp";
import { readData } from "./factories.js";

/** Returns a sharp pipeline for an image of one colour. */
export const createCanvas = ({ background = "indigo", width = 64, height = 48 } = {}) =>
    sharp({ create: { width, height, channels: 4, background } });

/** Returns the bytes of a PNG that differs for each `index`. */
export const createPng = (index = 0) =>
    createCanvas({ width: 64 + index })
        .png()
        .toBuffer();

/** Uploads `bytes` to `campaign`, or for a draft if `campaign` is null. */
export const requestUpload = (artist, campaign, bytes) =>
    artist
        .post(campaign ? `/campaigns/${campaign.id}/artwork` : "/artwork")
        .attach("file", bytes, "cover.png");

export const uploadArtwork = async (artist, campaign, index) =>
    readData(requestUpload(artist, campaign, await createPng(index)));

export const listArtworkIds = async (client, campaign) => {
    const images = await readData(client.get(`/campaigns/${campaign.id}/artwork`));
    return images.map(({ id }) => id);
};
