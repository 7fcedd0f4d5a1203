import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { fillPlaceholders, splitByLinks } from "../messageText.js";

const CONVERSATION = { owner_name: "Nova", campaign_title: "$& {artist}", reference: "CB-7K3M9" };

describe("fillPlaceholders", () => {
    test("inserts each value literally", () => {
        expect(fillPlaceholders("{artist}, {campaign}, {reference}", CONVERSATION)).toBe(
            "Nova, $& {artist}, CB-7K3M9",
        );
    });

    test("keeps an unknown placeholder", () => {
        expect(fillPlaceholders("By {date}", CONVERSATION)).toBe("By {date}");
    });
});

describe("splitByLinks", () => {
    test.for([
        ["See https://youtu.be/abc.", ["https://youtu.be/abc"]],
        ["(https://a.com/1), https://b.com/2?x=1!", ["https://a.com/1", "https://b.com/2?x=1"]],
        ["http://example.com or javascript:alert(1)", []],
        ["https://youtube.com@example.com/watch", []],
    ])("finds the links in %j", ([body, expectedUrls]) => {
        expect(splitByLinks(body).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
    });

    test("loses no text", () => {
        const property = fc.property(fc.array(fc.oneof(fc.string(), fc.webUrl())), (parts) => {
            const body = parts.join("");

            expect(
                splitByLinks(body)
                    .map(({ text }) => text)
                    .join(""),
            ).toBe(body);
        });

        fc.assert(property, { seed: 1 });
    });
});
