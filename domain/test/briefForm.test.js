import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
    BLANK_FORM_VALUES,
    buildFormValues,
    pickChangedFields,
    selectDestination,
    suggestNames,
} from "../briefForm.js";
import { COUNTRY_CODES } from "../countries.js";
import { GOAL_IDS } from "../destinations.js";
import { createBriefFormSchema } from "../schemas/briefForm.js";
import { briefSchema, findPackageErrors } from "../schemas/campaigns.js";

const buildPackage = (destination, dollars, min_days, max_days) => ({
    id: `${destination}-${dollars}`,
    destination,
    ad_budget_cents: dollars * 100,
    min_days,
    max_days,
    active: true,
});

const PACKAGES = [
    buildPackage("youtube", 200, 7, 21),
    buildPackage("tiktok", 50, 3, 10),
    buildPackage("tiktok", 200, 7, 21),
    buildPackage("spotify", 50, 3, 5),
    buildPackage("spotify", 250, 3, 10),
];

const VALUES = {
    ...BLANK_FORM_VALUES,
    destination: "youtube",
    content_url: "https://youtu.be/a1",
    package_id: "youtube-200",
    ad_budget_cents: 20_000,
    duration_days: 14,
    countries: ["US"],
    preferred_start_date: "2090-03-01",
    title: "Paper Moons",
};

const formSchema = createBriefFormSchema(PACKAGES);

const listInvalidPaths = (changes) =>
    formSchema.safeParse({ ...VALUES, ...changes }).error.issues.map(({ path }) => path.join("."));

describe("filling the form from a campaign", () => {
    test("another platform copies all but the destination, its package and the link", () => {
        expect(pickChangedFields(buildFormValues(VALUES, [], "platform"), VALUES)).toEqual({
            destination: null,
            content_url: "",
            package_id: "",
        });
    });

    test("running again copies everything", () => {
        expect(buildFormValues(VALUES, [], "again")).toEqual(VALUES);
    });

    test.each([
        ["again", null],
        ["platform", null],
        ["edit", "2020-03-01"],
    ])("mode %s turns a past start date into %s", (mode, expectedDate) => {
        const campaign = { ...VALUES, preferred_start_date: "2020-03-01" };

        expect(buildFormValues(campaign, [], mode).preferred_start_date).toBe(expectedDate);
    });
});

describe("choosing a destination", () => {
    test.each([
        ["the smallest package on a blank form", BLANK_FORM_VALUES, "tiktok", "tiktok-50"],
        ["the same budget", VALUES, "tiktok", "tiktok-200"],
        ["the closest budget if none is the same", VALUES, "spotify", "spotify-250"],
        ["no package if it has none", VALUES, "facebook", ""],
    ])("selects %s", (_name, values, destination, expectedId) => {
        expect(selectDestination(values, destination, PACKAGES).package_id).toBe(expectedId);
    });

    test("always leaves a duration that fits the package", () => {
        const property = fc.property(fc.option(fc.nat(999)), (duration_days) => {
            const changes = selectDestination({ ...VALUES, duration_days }, "spotify", PACKAGES);
            expect(findPackageErrors(changes, PACKAGES.at(-1))).toBeNull();
        });
        fc.assert(property, { seed: 1 });
    });
});

test("suggestNames offers each matching name once, and not the typed one", () => {
    const usedNames = ["Nova Quill", "", "Nova Quill", "Casanova", "nova", "Paper Moons"];

    expect(suggestNames(usedNames, "nova ")).toEqual(["Nova Quill", "Casanova"]);
});

describe("the form's schema", () => {
    test.each([
        [{ preferred_start_date: "2020-03-01" }, ["preferred_start_date"]],
        [{ package_id: "youtube-retired" }, ["package_id"]],
        [{ duration_days: 22, title: "" }, ["title", "duration_days"]],
        [{ countries: COUNTRY_CODES.slice(0, 31) }, ["countries"]],
        [{ clip_urls: ["", "my clip"] }, ["clip_urls.1"]],
    ])("reports invalid case %#", (changes, expectedPaths) => {
        expect(listInvalidPaths(changes)).toEqual(expectedPaths);
    });

    test("drops blank clip inputs", () => {
        const { clip_urls } = formSchema.parse({ ...VALUES, clip_urls: [" ", "example.com/clip"] });

        expect(clip_urls).toEqual(["https://example.com/clip"]);
    });

    test("produces only briefs that the API's schema accepts unchanged", () => {
        const text = fc.string({ unit: "grapheme", maxLength: 12 });
        const changesArbitrary = fc.record({
            goal: fc.constantFrom(...GOAL_IDS),
            content_url: fc.webUrl({ validSchemes: ["https"], withQueryParameters: true }),
            countries: fc.array(fc.constantFrom(...COUNTRY_CODES)),
            title: text,
            audience_notes: text,
            release_name: text,
        });
        const spotifyValues = { ...VALUES, ...selectDestination(VALUES, "spotify", PACKAGES) };

        const property = fc.property(changesArbitrary, (changes) => {
            const { success, data } = formSchema.safeParse({ ...spotifyValues, ...changes });
            fc.pre(success);
            expect({ ...briefSchema.parse(data), artwork: [] }).toEqual(data);
        });
        fc.assert(property, { seed: 1 });
    });
});

describe("the API's schema", () => {
    test("refuses any goal but link traffic for Spotify", () => {
        const { error } = briefSchema.safeParse({ ...VALUES, destination: "spotify" });

        expect(error.issues).toMatchObject([{ path: ["goal"] }]);
    });

    test("never throws, whatever value a field has", () => {
        const fieldNames = fc.constantFrom(...Object.keys(VALUES));
        const property = fc.property(fieldNames, fc.jsonValue(), (name, value) => {
            expect(() => briefSchema.safeParse({ ...VALUES, [name]: value })).not.toThrow();
        });
        fc.assert(property, { seed: 1, numRuns: 1_000 });
    });
});
