import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { CONVERSATION_PATH, LIST_ROUTE, MESSAGE_RESPONSES, SEND_ROUTE } from "./support/messages";
import { mockApi, Refusal, rejectOnTimeout } from "./support/mockApi";
import { ARTIST } from "./support/records";
import { advanceTime, fillField, pressControl, renderApp, resumeApp } from "./support/renderApp";
import { SESSION_RESPONSES, signIn } from "./support/session";

const responses = { ...SESSION_RESPONSES, ...MESSAGE_RESPONSES, [SEND_ROUTE]: rejectOnTimeout };

const typeMessage = async () => {
    await renderApp({ user: ARTIST, path: CONVERSATION_PATH, responses });
    await fillField("Message", "Any news?");
};

const expireSession = async () => {
    mockApi({ ...responses, [LIST_ROUTE]: new Refusal(401, "Expired") });
    await resumeApp();
    mockApi(responses);
};

test("text typed just before the session expires returns after sign-in", async () => {
    await typeMessage();

    await expireSession();
    await signIn();

    expect(await screen.findByDisplayValue("Any news?")).toBeVisible();
});

test("a message whose request fails after the session expires returns after sign-in", async () => {
    await typeMessage();
    await pressControl("Send");

    await expireSession();
    await advanceTime(20_000);
    await signIn();

    expect(await screen.findByText("Any news?")).toBeVisible();
});

test("a draft that the device cannot store shows a warning", async () => {
    await typeMessage();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));

    await advanceTime(300);

    expect(await screen.findByText(/^We couldn't keep your draft/)).toBeOnTheScreen();
});
