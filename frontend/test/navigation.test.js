import { act, screen } from "@testing-library/react-native";
import { createURL } from "expo-linking";
import { Linking } from "react-native";
import { mockApi } from "./support/mockApi";
import { ARTIST, CAMPAIGN } from "./support/records";
import { advanceTime, pressControl, renderApp, TAB_ROLE } from "./support/renderApp";
import { SESSION_RESPONSES, signIn } from "./support/session";

const EXPO_GO_ORIGIN = "exp://localhost:8081";

// As in expo-linking, only a path that is not empty gets the "/--/" separator.
const createExpoGoUrl = (path) => EXPO_GO_ORIGIN + (path && `/--/${path.replace(/^\//, "")}`);

const createBuildUrl = (path) => `cuebrief://${path}`;

const receiveLink = async (path) => {
    const [, listener] = Linking.addEventListener.mock.lastCall;
    act(() => listener({ url: createBuildUrl(path) }));
    await advanceTime(0);
};

describe.each([
    [`${EXPO_GO_ORIGIN}/--/`, createExpoGoUrl],
    ["cuebrief://", createBuildUrl],
    ["cuebrief:///", createBuildUrl],
])("a deep link with the prefix %s", (prefix, createUrl) => {
    beforeEach(() => {
        createURL.mockImplementation(createUrl);
    });

    test("opens its screen", async () => {
        await renderApp({ user: ARTIST, prefix, path: "billing" });

        expect(await screen.findByText("Payment history")).toBeVisible();
    });

    test("opens its screen after sign-in", async () => {
        await renderApp({ prefix, path: "billing", responses: SESSION_RESPONSES });

        await signIn();

        expect(await screen.findByText("Payment history")).toBeVisible();
    });
});

test("the unread badge refreshes when a tab gains focus", async () => {
    await renderApp({
        user: ARTIST,
        responses: { "GET /conversations/unread": { unread_count: 0 } },
    });
    mockApi({ "GET /conversations/unread": { unread_count: 2 } });

    await pressControl("Billing", TAB_ROLE);

    expect(await screen.findByRole(TAB_ROLE, { name: "Messages, 2 unread" })).toBeVisible();
});

test("a link to another campaign closes the dialog about the open one", async () => {
    const responses = {
        "GET /campaigns/campaign-1": CAMPAIGN,
        "GET /campaigns/campaign-2": { ...CAMPAIGN, id: "campaign-2" },
    };
    await renderApp({ user: ARTIST, path: "campaigns/campaign-1", responses });
    await receiveLink("campaigns/campaign-2");
    await pressControl("Cancel campaign");

    await receiveLink("campaigns/campaign-1");

    expect(screen.queryByText("Cancel this campaign?")).not.toBeOnTheScreen();
});
