import { readMailedCode } from "../backend/test/support/accounts.js";
import { expectAccessible } from "./support/accessibility.js";
import { acceptInvitation, getDialogButton } from "./support/accounts.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getCard, getTextbox } from "./support/locators.js";

test("an invited colleague joins and lands on the queue", async ({
    openApp,
    server,
    guest,
    admin,
}) => {
    const email = "ines@example.com";
    const adminPage = await openApp(admin, "/admin/team");
    await getButton(adminPage, "Invite a colleague").click();
    await getTextbox(adminPage, "Email").fill(email);
    await expectAccessible(adminPage);
    await getDialogButton(adminPage, "Send invitation").click();
    await expect(getCard(adminPage, "Invitations")).toContainText(email);

    const page = await openApp(guest, "/invitation");
    await expect(getButton(page, "Join the team")).toBeVisible();
    await expectAccessible(page);
    await acceptInvitation(page, { email, code: await readMailedCode(server, email) });

    await expect(page.getByRole("tab", { name: "Queue", selected: true })).toBeVisible();
});

test("a signed-in artist can accept an invitation", async ({ openApp, server, artist, admin }) => {
    const { email } = artist.user;
    await admin.post("/admin/invitations", { email });
    const page = await openApp(artist, "/invitation");

    await acceptInvitation(page, { email, code: await readMailedCode(server, email) });
    await getButton(page, "Open the queue").click();

    await expect(page.getByRole("tab", { name: "Queue", selected: true })).toBeVisible();
});

test("an admin deactivates a colleague after confirming", async ({ openApp, admin, staff }) => {
    const page = await openApp(admin, "/admin/team");

    await getButton(page, `Show actions for ${staff.user.display_name}`).click();
    await expectAccessible(page);
    await getButton(page, "Deactivate").click();
    await getDialogButton(page, "Deactivate").click();

    await expect(getCard(page, "Members")).toContainText("Deactivated");
    await expectAccessible(page);
});
