import fc from "fast-check";
import { expect, test } from "vitest";
import { DESTINATION_IDS } from "../destinations.js";
import { checkLink, detectDestination, MAX_LINK_LENGTH } from "../links.js";
import { INVALID_LINKS, VALID_LINKS } from "./support/linkCases.js";

const linkLikeText = fc
    .tuple(
        fc.constantFrom("", "https://", "http://", "Listen: https://", "("),
        fc.oneof(fc.domain(), fc.constantFrom("youtu.be", "vm.tiktok.com", "fb.watch")),
        fc.constantFrom("/", "/?", "/#", ":", "@", "."),
        fc.oneof(fc.string(), fc.string({ unit: "binary" })),
    )
    .map((parts) => parts.join(""));

test.each(VALID_LINKS)("%s accepts %j", (destination, text, expectedUrl) => {
    expect(checkLink(text, destination)).toEqual({ url: expectedUrl });
});

test.each(INVALID_LINKS)("%s refuses %j", (destination, text, expectedSuggestion) => {
    expect(checkLink(text, destination)).toEqual({
        error: expect.any(String),
        ...expectedSuggestion,
    });
});

test("a link that is too long once encoded is refused", () => {
    const text = `https://youtu.be/${"é".repeat(MAX_LINK_LENGTH / 2)}`;

    expect(checkLink(text, "youtube").error).toMatch(/too long/);
});

test("a normalized link is unchanged by a second check, as the server makes", () => {
    const destinations = fc.constantFrom(...DESTINATION_IDS);
    const property = fc.property(linkLikeText, destinations, (text, destination) => {
        const { url } = checkLink(text, destination);
        fc.pre(url !== undefined);
        expect(checkLink(url, destination)).toEqual({ url });
    });
    fc.assert(property, { seed: 1, numRuns: 1_000 });
});

test("a destination's domain counts only as the end of the host", () => {
    const property = fc.property(fc.domain(), (domain) => {
        const lookAlikes = [
            `youtube.com.${domain}/a`,
            `${domain}/youtube.com`,
            `youtu.be@${domain}/`,
        ];
        for (const text of lookAlikes) {
            expect(checkLink(`https://${text}`, "youtube")).toHaveProperty("error");
        }
    });
    fc.assert(property, { seed: 1 });
});

test("words around a link do not change it", () => {
    const property = fc.property(fc.lorem(), fc.lorem(), (prefix, suffix) => {
        const text = `${prefix} https://youtu.be/a1\n${suffix}`;
        expect(checkLink(text, "youtube")).toEqual({ url: "https://youtu.be/a1" });
    });
    fc.assert(property, { seed: 1 });
});

test.each([
    ["Out now: vm.tiktok.com/a1", "tiktok"],
    ["http://fb.watch/a1", "facebook"],
    ["spotify:track:1Ab2", "spotify"],
    ["https://listen.example.band/moons", undefined],
])("detectDestination reads %j as %s", (text, expectedDestination) => {
    expect(detectDestination(text)).toBe(expectedDestination);
});
