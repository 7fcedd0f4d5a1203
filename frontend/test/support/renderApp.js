import "./mockApi";
import { act, render, screen, userEvent } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { AppState, Linking, Platform } from "react-native";
import App from "../../App";
import { mockApi } from "./mockApi";

export const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders the whole app at deep link `path`, signed in as `user`. See mockApi for `responses`. */
export const renderApp = async ({
    user,
    path = "",
    prefix = "cuebrief://",
    responses = {},
    PaymentSheet,
}) => {
    mockApi({ "GET /account": user, ...responses });
    await SecureStore.setItemAsync(
        "session",
        JSON.stringify(user ? { token: "token-1", user } : null),
    );
    Linking.getInitialURL.mockResolvedValue(prefix + path);
    render(<App PaymentSheet={PaymentSheet} />);
    await advanceTime(0);
};

/** Moves the app to the background and back to the foreground. */
export const resumeApp = async () => {
    for (const state of ["background", "active"]) {
        act(() => {
            for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
        });
    }
    await advanceTime(0);
};

export const pressControl = async (name, role = "button") =>
    userEvent.press(await screen.findByRole(role, { name }));

export const fillField = async (label, text) =>
    userEvent.paste(await screen.findByLabelText(label), text);
