import { expect, test } from "vitest";
import { COUNTRY_CODES, searchCountries } from "../countries.js";

test.each([
    ["uk", "GB"],
    ["USA", "US"],
    ["germ", "DE"],
    ["turkiye", "TR"],
    ["Turkey", "TR"],
])("searching %j puts %s first", (text, expectedCode) => {
    expect(searchCountries(text)[0]).toBe(expectedCode);
});

test("an empty search lists every country, by name", () => {
    const codes = searchCountries("");

    expect(codes).toHaveLength(COUNTRY_CODES.length);
    expect([codes[0], codes.at(-1)]).toEqual(["AF", "ZW"]);
});
