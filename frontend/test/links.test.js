import { checkLink } from "@cuebrief/domain/links";
import { INVALID_LINKS, VALID_LINKS } from "../../domain/test/support/linkCases";

test("the global URL is the one that Expo installs on phones, not Node's", () => {
    expect(URL[Symbol.for("expo.builtin")]).toBe(true);
});

test.each(VALID_LINKS)("%s accepts %j", (destination, text, expectedUrl) => {
    expect(checkLink(text, destination)).toEqual({ url: expectedUrl });
});

test.each(INVALID_LINKS)("%s refuses %j", (destination, text, expectedSuggestion) => {
    expect(checkLink(text, destination)).toEqual({
        error: expect.any(String),
        ...expectedSuggestion,
    });
});
