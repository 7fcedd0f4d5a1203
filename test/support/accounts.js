import { NEW_PASSWORD } from "../../backend/test/support/accounts.js";
import { getButton, getTextbox } from "./locators.js";

export const getDialogButton = (page, name) => getButton(page.getByRole("dialog"), name);

export const signOut = async (page) => {
    await page.getByRole("tab", { name: "Account" }).click();
    await getButton(page, "Sign out").click();
    await getDialogButton(page, "Sign out").click();
};

/** Submits the form of the invitation screen. */
export const acceptInvitation = async (page, { email, code, name = "Ines Duarte" }) => {
    await getTextbox(page, "Email").fill(email);
    await getTextbox(page, "Code").fill(code);
    await getTextbox(page, "Your name").fill(name);
    await getTextbox(page, "New password").fill(NEW_PASSWORD);
    await getButton(page, "Join the team").click();
};
