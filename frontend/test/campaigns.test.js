import { screen } from "@testing-library/react-native";
import * as WebBrowser from "expo-web-browser";
import { Refusal } from "./support/mockApi";
import { PENDING_PAYMENT } from "./support/payments";
import { ARTIST, CAMPAIGN } from "./support/records";
import { advanceTime, pressControl, renderApp } from "./support/renderApp";

jest.mock("expo-web-browser");

const responses = {
    "GET /campaigns": [CAMPAIGN],
    "GET /campaigns/campaign-1": CAMPAIGN,
    "GET /campaigns/campaign-1/timeline": [],
};

test("a campaign card opens Detail", async () => {
    await renderApp({ user: ARTIST, responses });

    await pressControl(/Glass Tide video/);

    expect(await screen.findByText("Created does not mean advertising has started")).toBeVisible();
});

test("the content link opens in the in-app browser", async () => {
    await renderApp({ user: ARTIST, path: "campaigns/campaign-1", responses });

    await pressControl(/Open content link/);

    expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith(
        CAMPAIGN.content_url,
        expect.anything(),
    );
});

const renderDetail = (overrides) =>
    renderApp({
        user: ARTIST,
        path: "campaigns/campaign-1",
        responses: { ...responses, ...overrides },
    });

test("Detail does not ask for payment while one is pending", async () => {
    await renderDetail({ "GET /payments": [PENDING_PAYMENT] });

    expect(await screen.findByText("Payment not confirmed yet")).toBeVisible();
});

test("Detail states the refund that is owed", async () => {
    await renderDetail({
        "GET /campaigns/campaign-1": { ...CAMPAIGN, status: "rejected", refund_owed_cents: 23_000 },
    });

    expect(await screen.findByText(/The team owes you a refund of \$230\.00/)).toBeVisible();
});

describe("while a filter loads", () => {
    beforeEach(async () => {
        const listCampaigns = ({ params }) => (params.status ? new Promise(() => {}) : [CAMPAIGN]);
        await renderApp({ user: ARTIST, responses: { "GET /campaigns": listCampaigns } });
        await screen.findByText(CAMPAIGN.title);
        await advanceTime(1_000);
        await pressControl("Paid", "radio");
    });

    test("the previous rows stay at first", () => {
        expect(screen.getByText(CAMPAIGN.title)).toBeVisible();
    });

    test("a spinner replaces them if the request is slow", async () => {
        await advanceTime(1_000);

        expect(screen.getByLabelText("Loading")).toBeVisible();
    });
});

test("a Retry that fails again says so", async () => {
    await renderApp({
        user: ARTIST,
        responses: { "GET /campaigns": new Refusal(503, "Unavailable") },
    });

    await pressControl("Retry");

    expect(await screen.findByText(/^Still not loading/)).toBeOnTheScreen();
});

test("a campaign that does not exist offers no Retry", async () => {
    await renderDetail({ "GET /campaigns/campaign-1": new Refusal(404, "No such campaign.") });

    expect(await screen.findByText("No such campaign.")).toBeVisible();
    expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});
