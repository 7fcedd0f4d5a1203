import { screen } from "@testing-library/react-native";
import * as WebBrowser from "expo-web-browser";
import { ARTIST, CAMPAIGN } from "./support/records";
import { pressControl, renderApp } from "./support/renderApp";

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
