import { readFile } from "node:fs/promises";
import { MAX_ARTWORK_BYTES } from "@cuebrief/domain/artwork";
import sharp from "sharp";
import { describe, expect } from "vitest";
import { createCanvas, createPng, requestUpload, uploadArtwork } from "./support/artwork.js";
import { createArtist, readData } from "./support/factories.js";
import { test } from "./support/fixtures.js";

// 96 by 64 pixels of #c80000 with GPS tags, encoded by libheif's heif-enc.
const heicBytes = await readFile(new URL("./files/red-with-location.heic", import.meta.url));

/** Uploads `bytes` and returns the served file as a sharp pipeline. */
const roundTripImage = async (artist, bytes, pathSuffix = "") => {
    const { id } = await readData(requestUpload(artist, null, bytes));
    const { body } = await artist.get(`/artwork/${id}${pathSuffix}`);
    return sharp(body);
};

describe("converting an upload", () => {
    test("converts HEIC to a JPEG of the same picture, without its EXIF", async ({ artist }) => {
        const image = await roundTripImage(artist, heicBytes);

        const { format, width, height, exif } = await image.metadata();
        const [red, green] = await image.raw().toBuffer();
        expect([format, width, height, exif]).toEqual(["jpeg", 96, 64, undefined]);
        expect([red, green]).toEqual([expect.closeTo(200, -1), expect.closeTo(0, -1)]);
    });

    test("strips a JPEG's location data", async ({ artist }) => {
        const gpsTags = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } };
        const bytes = await createCanvas().withExif(gpsTags).jpeg().toBuffer();

        const image = await roundTripImage(artist, bytes);

        expect(await sharp(bytes).metadata()).toHaveProperty("exif");
        expect(await image.metadata()).not.toHaveProperty("exif");
    });

    test("applies the EXIF orientation", async ({ artist }) => {
        const bytes = await createCanvas().withMetadata({ orientation: 6 }).jpeg().toBuffer();

        const image = await roundTripImage(artist, bytes);

        expect(await image.metadata()).toMatchObject({ width: 48, height: 64 });
    });

    test("keeps a PNG's transparency", async ({ artist }) => {
        const bytes = await createCanvas({ background: "transparent" }).png().toBuffer();

        const image = await roundTripImage(artist, bytes);

        expect(await image.stats()).toMatchObject({ isOpaque: false });
    });

    test.for([
        ["image", "", 4_096],
        ["thumbnail", "/thumbnail", 320],
    ])("limits the longer edge of the %s", async ([, pathSuffix, width], { artist }) => {
        const bytes = await createCanvas({ width: 5_000, height: 100 }).webp().toBuffer();

        const image = await roundTripImage(artist, bytes, pathSuffix);

        expect(await image.metadata()).toMatchObject({ width });
    });
});

describe("refusing an upload", () => {
    test("answers 422 for unreadable content, whatever its name", async ({ server, artist }) => {
        const jpegBytes = await createCanvas({ width: 800, height: 800 }).jpeg().toBuffer();
        const files = [
            Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
            Buffer.alloc(0),
            await createCanvas().gif().toBuffer(),
            (await createPng()).subarray(0, 60),
            jpegBytes.subarray(0, jpegBytes.length / 2),
            heicBytes.subarray(0, 100),
        ];

        for (const bytes of files) {
            const { status, body } = await requestUpload(artist, null, bytes);
            expect([status, body.errors]).toEqual([422, { file: expect.stringMatching(/JPEG/) }]);
        }
        expect(await server.db("artwork").pluck("id")).toEqual([]);
    });

    test("answers 422 for a small file with too many pixels", async ({ artist }) => {
        const bytes = await createCanvas({ width: 8_000, height: 7_000 }).jpeg().toBuffer();

        const { status, body } = await requestUpload(artist, null, bytes);

        expect([status, body.message]).toEqual([422, expect.stringContaining("52 megapixels")]);
    });

    test("answers 413 for a file over 10 MB", async ({ artist }) => {
        const bytes = Buffer.alloc(MAX_ARTWORK_BYTES + 1);

        const { status, body } = await requestUpload(artist, null, bytes);

        expect([status, body.message]).toEqual([413, expect.stringContaining("10 MB")]);
    });

    test("answers 429 after 100 uploads in an hour", async ({ artist }) => {
        for (let count = 0; count < 100; count++) {
            await requestUpload(artist, null, Buffer.from("x"));
        }

        expect((await requestUpload(artist, null, await createPng())).status).toBe(429);
    });
});

describe("serving an image", () => {
    test("answers only the owner and staff", async ({ server, artist, staff, guest }) => {
        const { id } = await uploadArtwork(artist, null);
        const clients = [artist, staff, await createArtist(server), guest];

        for (const path of [`/artwork/${id}`, `/artwork/${id}/thumbnail`]) {
            const responses = await Promise.all(clients.map((client) => client.get(path)));
            expect(responses.map(({ status }) => status)).toEqual([200, 200, 404, 401]);
        }
    });

    test("forbids caching", async ({ artist }) => {
        const { id } = await uploadArtwork(artist, null);

        const { headers } = await artist.get(`/artwork/${id}`);

        expect(headers["cache-control"]).toBe("private, no-store");
    });
});
