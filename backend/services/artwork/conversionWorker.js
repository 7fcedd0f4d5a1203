import { hash } from "node:crypto";
import sharp from "sharp";

// Admits the photos of 48 and 50 megapixel phone cameras.
const MAX_MEGAPIXELS = 52;
const MAX_EDGE_PIXELS = 4_096;
const THUMBNAIL_EDGE_PIXELS = 320;
// Optimised coding would hold the whole image in memory to save a few percent of its size.
const JPEG_OPTIONS = { quality: 92, optimiseCoding: false };

const UNREADABLE = { refusal: "We can't read that file. Use a JPEG, PNG, WebP or HEIC image." };
const TOO_MANY_PIXELS = {
    refusal: `That image is larger than ${MAX_MEGAPIXELS} megapixels. Use a smaller one.`,
};

// Patterns for a file's first 12 bytes, in hex. Any other file, such as an SVG, reaches no decoder.
const SIGNATURES = {
    jpeg: /^ffd8ff/,
    png: /^89504e47/,
    webp: /^52494646.{8}57454250/,
    heic: /^.{8}66747970/,
};

// No image is read twice, so libvips's cache would only hold memory.
sharp.cache(false);

const detectFormat = (bytes) => {
    const header = Buffer.from(bytes.subarray(0, 12)).toString("hex");
    return Object.keys(SIGNATURES).find((format) => SIGNATURES[format].test(header));
};

// Each opener reads only the header, and returns `{ width, height, decode }`.

const openWithSharp = async (bytes) => {
    const image = sharp(bytes, { autoOrient: true, failOn: "error", limitInputPixels: false });
    const { width, height } = await image.metadata();
    return { width, height, decode: () => image };
};

const openHeic = async (bytes) => {
    const { default: heicDecode } = await import("heic-decode");
    const frames = await heicDecode.all({ buffer: bytes });
    const [{ width, height }] = frames;
    const decode = async () => {
        const { data } = await frames[0].decode();
        return sharp(data, { raw: { width, height, channels: 4 } });
    };
    return { width, height, decode, dispose: frames.dispose };
};

const shrinkToFit = (image, edgePixels) =>
    image.resize(edgePixels, edgePixels, { fit: "inside", withoutEnlargement: true });

/** Writes PNG or JPEG, which every ad platform accepts. sharp copies no metadata to its output. */
const encodeImage = async (image, sourceFormat) => {
    const encoder =
        sourceFormat === "png"
            ? image.png({ adaptiveFiltering: true })
            : image.flatten({ background: "white" }).jpeg(JPEG_OPTIONS);
    const { data: content, info } = await shrinkToFit(encoder, MAX_EDGE_PIXELS).toBuffer({
        resolveWithObject: true,
    });
    return {
        content,
        content_type: `image/${info.format}`,
        width: info.width,
        height: info.height,
        thumbnail: await shrinkToFit(sharp(content), THUMBNAIL_EDGE_PIXELS).webp().toBuffer(),
    };
};

/** The worker thread's task; see createFilePool. Its result is the file's artwork columns. */
export default async function convertImage(bytes) {
    const format = detectFormat(bytes);
    if (!format) return UNREADABLE;

    let source;
    try {
        source = await (format === "heic" ? openHeic(bytes) : openWithSharp(bytes));
        if (source.width * source.height > MAX_MEGAPIXELS * 1_000_000) return TOO_MANY_PIXELS;
        const fields = await encodeImage(await source.decode(), format);
        return { result: { ...fields, checksum: hash("sha256", bytes) } };
    } catch {
        return UNREADABLE;
    } finally {
        source?.dispose?.();
    }
}
