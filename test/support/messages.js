import { expect } from "@playwright/test";
import { getButton, getTextbox } from "./locators.js";

export const getThread = (page) => page.getByRole("region", { name: "Thread" });

export const submitMessage = async (page, text) => {
    await getTextbox(page, "Message").fill(text);
    await getButton(page, "Send").click();
};

/** Sends `text` from the open conversation, and waits until the server has it. */
export const sendFromComposer = async (page, text) => {
    await submitMessage(page, text);
    await expect(getThread(page)).toContainText(`${text}Sent`);
};

/** Presses the conversation button on Campaign Detail or Staff Campaign. */
export const openConversation = (page) =>
    page.getByRole("button", { name: /^Message the|unread message|message needs a reply/ }).click();
