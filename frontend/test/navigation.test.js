import { screen } from "@testing-library/react-native";
import { createURL } from "expo-linking";
import { mockApi } from "./support/mockApi";
import { ARTIST } from "./support/records";
import { pressControl, renderApp, TAB_ROLE } from "./support/renderApp";
import { SESSION_RESPONSES, signIn } from "./support/session";

const EXPO_GO_ORIGIN = "exp://localhost:8081";

// As in expo-linking, only a path that is not empty gets the "/--/" separator.
const createExpoGoUrl = (path) => EXPO_GO_ORIGIN + (path && `/--/${path.replace(/^\//, "")}`);

const createBuildUrl = (path) => `cuebrief://${path}`;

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
