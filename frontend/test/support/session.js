import { fireEvent, screen } from "@testing-library/react-native";
import { ARTIST } from "./records";
import { advanceTime, fillField, pressControl, TAB_ROLE } from "./renderApp";

const NEW_SESSION = { token: "token-2", user: ARTIST };

export const SESSION_RESPONSES = {
    "POST /auth/signin": NEW_SESSION,
    "PUT /account/password": { ...NEW_SESSION, token: "token-3" },
    "GET /account": ARTIST,
    "GET /campaigns": [],
};

// userEvent would replace the navigator outside act(), and React would warn of its unmount effects.
const submitSessionChange = async (name) => {
    fireEvent.press(screen.getAllByRole("button", { name }).at(-1));
    await advanceTime(0);
};

export const signIn = async () => {
    await fillField("Email", ARTIST.email);
    await fillField("Password", "any password");
    await submitSessionChange("Sign in");
};

export const signOut = async () => {
    await pressControl("Account", TAB_ROLE);
    await pressControl("Sign out");
    await submitSessionChange("Sign out");
};

export const changePassword = async () => {
    await pressControl("Account", TAB_ROLE);
    await pressControl("Change password");
    await fillField("Current password", "any password");
    await fillField("New password", "a long new password");
    await submitSessionChange("Save");
};
