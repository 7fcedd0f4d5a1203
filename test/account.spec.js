import {
    isSignedIn,
    NEW_PASSWORD,
    readMailedCode,
    signUpArtist,
} from "../backend/test/support/accounts.js";
import { PASSWORD, readData } from "../backend/test/support/factories.js";
import { expectAccessible } from "./support/accessibility.js";
import { getDialogButton, signOut } from "./support/accounts.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getCard, getTextbox, getVisibleText } from "./support/locators.js";

test("signing out ends the session and returns to Sign in", async ({ openApp, artist }) => {
    const page = await openApp(artist);

    await signOut(page);

    await expect(getButton(page, "Sign in")).toBeVisible();
    await expect.poll(() => isSignedIn(artist)).toBe(false);
    await expectAccessible(page);
});

test("a mailed code resets the password and signs in", async ({
    openApp,
    server,
    guest,
    artist,
}) => {
    const page = await openApp(guest);
    await getTextbox(page, "Email").fill(artist.user.email);
    await getButton(page, "Forgot your password?").click();
    await expectAccessible(page);
    await getButton(page, "Send code").click();
    await expect(getVisibleText(page, "Check your email")).toBeVisible();
    await expectAccessible(page);

    await getTextbox(page, "Code").fill(await readMailedCode(server, artist.user.email));
    await getTextbox(page, "New password").fill(NEW_PASSWORD);
    await getButton(page, "Set new password").click();

    await expect(getVisibleText(page, "No campaigns yet")).toBeVisible();
});

test("a mistyped address is corrected and confirmed from the notice", async ({
    openApp,
    server,
}) => {
    const page = await openApp(await signUpArtist(server, "nvoa@example.com"));
    const notice = page.getByRole("button", { name: "Confirm your email" });
    await notice.click();
    await getDialogButton(page, "Use another email").click();
    await getTextbox(page, "New email").fill("nova@example.com");
    await getTextbox(page, "Current password").fill(PASSWORD);
    await expectAccessible(page);
    await getDialogButton(page, "Save").click();
    await expect(getVisibleText(page, "We sent a code to nova@example.com")).toBeVisible();

    await getTextbox(page, "Code").fill(await readMailedCode(server, "nova@example.com"));
    await expectAccessible(page);
    await getDialogButton(page, "Confirm").click();

    await expect(notice).toBeHidden();
});

test("changing the password keeps this device on Account", async ({ openApp, artist }) => {
    const page = await openApp(artist, "/account");
    await getButton(page, "Change password").click();
    await getTextbox(page, "Current password").fill(PASSWORD);
    await getTextbox(page, "New password").fill(NEW_PASSWORD);
    await expectAccessible(page);

    await getDialogButton(page, "Save").click();
    await expect(page.getByRole("dialog")).toBeHidden();
    await page.reload();

    await expect(getCard(page, "Profile")).toContainText(artist.user.email);
    expect(await isSignedIn(artist)).toBe(false);
});

test("the notices switch is saved", async ({ openApp, artist }) => {
    const page = await openApp(artist, "/account");

    await page.getByRole("switch", { name: "Email updates" }).click();

    await expect
        .poll(() => readData(artist.get("/account")))
        .toMatchObject({ notices_enabled: false });
    await expectAccessible(page);
});

test("the legal screens show the business details when signed out", async ({
    openApp,
    server,
    guest,
}) => {
    await server.db("business_details").update({ name: "Northlight Media" });
    const page = await openApp(guest);

    for (const screenName of ["Privacy", "Terms"]) {
        await getButton(page, screenName).click();
        await expect(getCard(page, "Who we are")).toContainText("Northlight Media");
        await expectAccessible(page);
        await getButton(page, "Go back").click();
    }
});

test("staff complete an artist's deletion request", async ({ openApp, artist, staff }) => {
    const artistPage = await openApp(artist, "/account");
    await getButton(artistPage, "Request account deletion").click();
    await getDialogButton(artistPage, "Request deletion").click();
    await expect(getButton(artistPage, "Withdraw request")).toBeVisible();
    await expectAccessible(artistPage);

    const staffPage = await openApp(staff, "/account");
    await staffPage.getByRole("button", { name: /^Deletion requests.*1$/ }).click();
    await getButton(staffPage, "Delete account").click();
    await expectAccessible(staffPage);
    await getDialogButton(staffPage, "Delete for good").click();

    await expect(getVisibleText(staffPage, "No deletion requests")).toBeVisible();
    expect(await isSignedIn(artist)).toBe(false);
});
