import { PASSWORD } from "../../backend/test/support/factories.js";
import { getButton, getTextbox } from "./locators.js";

/** Submits the Sign in screen that `page` is showing. */
export const signIn = async (page, email, password = PASSWORD) => {
    await getTextbox(page, "Email").fill(email);
    await getTextbox(page, "Password").fill(password);
    await getButton(page, "Sign in").click();
};
