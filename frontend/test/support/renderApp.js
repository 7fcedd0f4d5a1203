import "./mockApi";
import { act, render, screen, userEvent } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { Linking } from "react-native";
import App from "../../App";
import { mockApi } from "./mockApi";

/** Renders the whole app at deep link `path`, signed in as `user`. See mockApi for `responses`. */
export const renderApp = async ({ user, path = "", responses = {}, PaymentSheet }) => {
    mockApi({ "GET /account": user, ...responses });
    await SecureStore.setItemAsync(
        "session",
        JSON.stringify(user ? { token: "token-1", user } : null),
    );
    Linking.getInitialURL.mockResolvedValue(`cuebrief://${path}`);
    render(<App PaymentSheet={PaymentSheet} />);
    await act(() => jest.advanceTimersByTimeAsync(0));
};

export const pressControl = async (name, role = "button") =>
    userEvent.press(await screen.findByRole(role, { name }));

export const fillField = async (label, text) =>
    userEvent.paste(await screen.findByLabelText(label), text);
