import { COUNTRY_CODES, getCountryName } from "@cuebrief/domain/countries";
import { act, screen, waitFor } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import { launchImageLibraryAsync } from "expo-image-picker";
import { BackHandler, Platform } from "react-native";
import { Refusal, requests } from "./support/mockApi";
import { ARTIST, CAMPAIGN } from "./support/records";
import { fillField, pressControl, renderApp } from "./support/renderApp";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
    ...jest.requireActual("expo-image-picker"),
    launchImageLibraryAsync: jest.fn(),
}));

const NEW_PATH = "campaigns/new";
const AGAIN_PATH = "campaigns/new?from=campaign-1&mode=again";
const EDIT_PATH = "campaigns/campaign-1/edit";

const PACKAGE = {
    id: "youtube-200",
    destination: "youtube",
    name: "Single",
    ad_budget_cents: 20_000,
    min_days: 7,
    max_days: 21,
    active: true,
};
const REPRICED_PACKAGE = { ...PACKAGE, ad_budget_cents: 30_000 };

const openForm = (path, responses) =>
    renderApp({
        user: ARTIST,
        path,
        responses: {
            "GET /packages": [PACKAGE],
            "GET /campaigns": [{ ...CAMPAIGN, artist_name: "Paper Moons" }],
            "GET /campaigns/campaign-1": CAMPAIGN,
            "GET /campaigns/campaign-1/artwork": [],
            "PUT /campaigns/campaign-1/artwork": null,
            ...responses,
        },
    });

const openLastStep = async (path, responses) => {
    await openForm(path, responses);
    for (const subtitle of ["Step 2 of 3", "Step 3 of 3"]) {
        await pressControl("Next");
        await screen.findByText(subtitle);
    }
};

/** A responder that gives `firstResponse` once, then `laterResponse`. */
const respondInOrder = (firstResponse, laterResponse) =>
    jest.fn(() => laterResponse).mockReturnValueOnce(firstResponse);

const listRequests = (route) => requests.filter((request) => request.route === route);

test("Paste tidies the copied link and selects its destination", async () => {
    Clipboard.getStringAsync.mockResolvedValue("Out now! youtu.be/a1");
    await openForm(NEW_PATH);

    await pressControl("Paste");

    expect(await screen.findByText("https://youtu.be/a1")).toBeVisible();
    expect(screen.getByRole("radio", { name: "YouTube" })).toBeChecked();
});

describe("with 29 countries selected", () => {
    const countries = COUNTRY_CODES.slice(-29);

    beforeEach(async () => {
        await openForm(EDIT_PATH, { "GET /campaigns/campaign-1": { ...CAMPAIGN, countries } });
        await pressControl("Next");
        await screen.findByText("29 countries");
    });

    test("the overflow chip opens a list that starts with the selection", async () => {
        await pressControl("Show 21 more");

        expect(screen.getAllByRole("checkbox")[0]).toHaveAccessibleName(
            getCountryName(countries[0]),
        );
    });

    test("a preset that would exceed the limit is not offered", () => {
        expect(screen.queryByRole("button", { name: "Add Western Europe" })).toBeNull();
    });
});

test("Use https repairs an http link", async () => {
    await openForm(NEW_PATH);
    await fillField("Content link", "http://youtu.be/a1");

    await pressControl("Use https");

    expect(screen.getByLabelText("Content link")).toHaveDisplayValue("https://youtu.be/a1");
});

test("text typed just before leaving is in the draft", async () => {
    await openForm(NEW_PATH);
    await fillField("Content link", "youtu.be/a1");

    await pressControl("Go back");
    await pressControl("Create");

    expect(await screen.findByLabelText("Content link")).toHaveDisplayValue("youtu.be/a1");
});

if (Platform.OS === "android") {
    test("the back button returns to the previous step", async () => {
        const addListener = jest.spyOn(BackHandler, "addEventListener");
        await openLastStep(AGAIN_PATH);
        const [, handleBackPress] = addListener.mock.lastCall;

        await act(async () => handleBackPress());

        expect(screen.getByText("Step 2 of 3")).toBeVisible();
    });
}

test("a used artist name fills its field", async () => {
    await openLastStep(AGAIN_PATH);

    await pressControl("Use Paper Moons");

    expect(screen.getByLabelText("Artist name (optional)")).toHaveDisplayValue("Paper Moons");
});

test("Save waits while artwork is uploading", async () => {
    launchImageLibraryAsync.mockResolvedValue({
        assets: [{ uri: "file:///IMG_1.HEIC", fileName: "IMG_1.HEIC" }],
    });
    await openLastStep(AGAIN_PATH, { "POST /artwork": () => new Promise(() => {}) });

    await pressControl(/Add artwork/);

    expect(await screen.findByLabelText("Uploading IMG_1.HEIC")).toBeVisible();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("a 422 opens the step that has the field", async () => {
    const message = "This package runs for 3 to 10 days.";
    await openLastStep(AGAIN_PATH, {
        "POST /campaigns": new Refusal(422, message, { duration_days: message }),
    });

    await pressControl("Save");

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByText("Step 2 of 3")).toBeVisible();
});

test("a changed draft whose first save was since paid for is sent under a new key", async () => {
    const paidCampaign = { ...CAMPAIGN, id: "campaign-0", title: "First title", status: "paid" };
    await openLastStep(AGAIN_PATH, { "POST /campaigns": respondInOrder(paidCampaign, CAMPAIGN) });

    await pressControl("Save");

    await waitFor(() => expect(listRequests("POST /campaigns")).toHaveLength(2));
    const keys = listRequests("POST /campaigns").map(({ headers }) => headers["Idempotency-Key"]);
    expect(keys[1]).not.toBe(keys[0]);
});

describe("editing", () => {
    test.each([
        ["repriced", [REPRICED_PACKAGE], /Saving changes your total to \$345\.00/],
        ["retired", [], "The Single package is no longer offered"],
    ])("says that the package was %s", async (_change, packages, expectedText) => {
        await openForm(EDIT_PATH, { "GET /packages": packages });

        expect(await screen.findByText(expectedText)).toBeVisible();
    });

    test("saves nothing if the price changed while the form was open", async () => {
        await openLastStep(EDIT_PATH, {
            "GET /packages": respondInOrder([PACKAGE], [REPRICED_PACKAGE]),
        });

        await pressControl("Save");

        expect(await screen.findByText(/price just changed/)).toBeVisible();
        expect(listRequests("PUT /campaigns/campaign-1")).toEqual([]);
    });

    test("says why a campaign that was paid meanwhile is locked", async () => {
        await openLastStep(EDIT_PATH, {
            "GET /campaigns/campaign-1": respondInOrder(CAMPAIGN, { ...CAMPAIGN, status: "paid" }),
            "PUT /campaigns/campaign-1": new Refusal(409, "Conflict"),
        });

        await pressControl("Save");

        expect(await screen.findByText(/is paid, so it can't be edited/)).toBeVisible();
    });

    test("treats a conflict with its own lost save as saved", async () => {
        await openLastStep(EDIT_PATH, {
            "GET /campaigns/campaign-1": respondInOrder(CAMPAIGN, {
                ...CAMPAIGN,
                brief_version: 2,
            }),
            "PUT /campaigns/campaign-1": new Refusal(409, "Conflict"),
        });

        await pressControl("Save");

        expect(await screen.findByText("Pay to send it to the team")).toBeVisible();
    });
});
