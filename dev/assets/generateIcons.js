// Draws the app icon, splash image, favicon and in-app mark into frontend/assets.
import { fileURLToPath } from "node:url";
import { BRAND_COLORS } from "@cuebrief/domain/brand";
import sharp from "sharp";

// The mark is five lines of a brief that form a play button.
const LINE_LENGTHS = [3, 14, 26, 14, 3];

const IMAGES = [
    { fileName: "icon.png", size: 1_024, markScale: 0.66, cornerRadius: 0 },
    { fileName: "favicon.png", size: 96, markScale: 0.8, cornerRadius: 10 },
    { fileName: "adaptive-icon.png", size: 1_024, markScale: 0.48 },
    { fileName: "splash-icon.png", size: 1_024, markScale: 0.8 },
    { fileName: "mark.png", size: 144, markScale: 1 },
];

const drawBackground = (cornerRadius) => `
    <linearGradient id="brand" x2="1" y2="1">
        <stop stop-color="${BRAND_COLORS.primary}" offset="0.15"/>
        <stop stop-color="${BRAND_COLORS.accent}" offset="1"/>
    </linearGradient>
    <rect x="-24" y="-24" width="48" height="48" rx="${cornerRadius}" fill="url(#brand)"/>`;

const drawImage = ({ size, markScale, cornerRadius }) => `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-24 -24 48 48">
        ${cornerRadius === undefined ? "" : drawBackground(cornerRadius)}
        <path d="${LINE_LENGTHS.map((length, index) => `M-10 ${index * 8 - 16}h${length}`).join("")}"
            transform="scale(${markScale})" stroke="white" stroke-width="5.4" stroke-linecap="round"/>
    </svg>`;

for (const image of IMAGES) {
    const outputUrl = new URL(`../../frontend/assets/${image.fileName}`, import.meta.url);
    await sharp(Buffer.from(drawImage(image))).toFile(fileURLToPath(outputUrl));
}
