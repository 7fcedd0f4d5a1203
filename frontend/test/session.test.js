import { screen } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { Refusal, requests } from "./support/mockApi";
import { ARTIST, CAMPAIGN } from "./support/records";
import { fillField, pressControl, renderApp } from "./support/renderApp";

const responses = {
    "POST /auth/signin": { token: "token-2", user: ARTIST },
    "GET /account": ARTIST,
    "GET /campaigns": [],
    "GET /campaigns/campaign-1": CAMPAIGN,
};

const signIn = async () => {
    await fillField("Email", ARTIST.email);
    await fillField("Password", "any password");
    await pressControl("Sign in");
};

test("signing in keeps the token in the secure store", async () => {
    await renderApp({ responses });

    await signIn();

    await screen.findByText("No campaigns yet");
    expect(await SecureStore.getItemAsync("session")).toContain("token-2");
});

test("requests carry the stored token", async () => {
    await renderApp({ user: ARTIST, responses });

    await screen.findByText("No campaigns yet");
    expect(requests.at(-1).headers.Authorization).toBe("Bearer token-1");
});

test("a deep link opens after sign-in", async () => {
    await renderApp({ path: "campaigns/campaign-1", responses });

    await signIn();

    expect(await screen.findByText(CAMPAIGN.reference)).toBeVisible();
});

test("a 401 returns to Sign in", async () => {
    await renderApp({ user: ARTIST, responses: { "GET /campaigns": new Refusal(401, "Expired") } });

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeVisible();
});
