import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import * as Sharing from "expo-sharing";
import { saveFile } from "../src/utils/saveFile";
import { Refusal, requests } from "./support/mockApi";
import { ARTIST, CAMPAIGN } from "./support/records";
import { pressControl, renderApp } from "./support/renderApp";
import { changePassword, SESSION_RESPONSES, signIn, signOut } from "./support/session";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const responses = { ...SESSION_RESPONSES, "GET /campaigns/campaign-1": CAMPAIGN };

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

test("a password change does not reopen the deep link from before sign-in", async () => {
    await renderApp({ path: "campaigns/campaign-1", responses });
    await signIn();
    await pressControl("Go back");

    await changePassword();

    await screen.findByText(/^Password changed/);
    expect(screen.getByRole("heading", { name: "Account" })).toBeVisible();
});

test("signing out deletes the downloaded files", async () => {
    await renderApp({ user: ARTIST, responses });
    await saveFile({ bytes: Uint8Array.of(1), fileName: "receipt.pdf" });
    const file = new File(Sharing.shareAsync.mock.lastCall[0]);
    expect(file.exists).toBe(true);

    await signOut();

    expect(file.exists).toBe(false);
});

test("signing out completes when the device's storage fails", async () => {
    await renderApp({ user: ARTIST, responses });
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error("database or disk is full"));

    await signOut();

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeVisible();
});

test("a secure store that is unreadable at launch keeps its session", async () => {
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error("User interaction is not allowed"));

    await renderApp({ user: ARTIST, responses });

    expect(await SecureStore.getItemAsync("session")).toContain("token-1");
});
