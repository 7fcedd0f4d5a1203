import { screen } from "@testing-library/react-native";
import { requests } from "./support/mockApi";
import { ARTIST, CAMPAIGN } from "./support/records";
import { advanceTime, pressControl, renderApp } from "./support/renderApp";

const DETAIL_ROUTE = "GET /campaigns/campaign-1";

const openDetail = async () => {
    await renderApp({
        user: ARTIST,
        path: "campaigns/campaign-1",
        responses: { [DETAIL_ROUTE]: CAMPAIGN },
    });
    await screen.findByText(CAMPAIGN.title);
};

const countPollsDuring = async (durationMs) => {
    requests.length = 0;
    await advanceTime(durationMs);
    return requests.filter(({ route }) => route === DETAIL_ROUTE).length;
};

test("Detail polls every 30 seconds", async () => {
    await openDetail();

    expect(await countPollsDuring(90_000)).toBe(3);
});

test("Detail stops polling while another screen covers it", async () => {
    await openDetail();

    await pressControl(/Promote on another platform/);
    await advanceTime(1_000);

    expect(await countPollsDuring(90_000)).toBe(0);
});
