import { inviteAdmin } from "../backend/services/invitations.js";
import { readMailedCode } from "../backend/test/support/accounts.js";
import { collectMail, PASSWORD } from "../backend/test/support/factories.js";
import { acceptInvitation, getDialogButton } from "./support/accounts.js";
import { fillNewPackage } from "./support/agency.js";
import { fillBrief } from "./support/brief.js";
import { expect, LAPTOP_VIEWPORT, test } from "./support/fixtures.js";
import { getButton, getTextbox, getVisibleText } from "./support/locators.js";
import { getThread, openConversation, sendFromComposer } from "./support/messages.js";
import { FAKE_SHEET_OPTIONS, saveAndPay } from "./support/payments.js";
import { getQueueRow, submitDialog } from "./support/queue.js";
import { signIn } from "./support/session.js";

const ADMIN = { email: "maya@agency.example", name: "Maya Lindqvist" };
const COLLEAGUE = { email: "sam@agency.example", name: "Sam Okafor" };
const ARTIST_EMAIL = "nova@example.com";
const REPLY = "We launch on Friday.";

test("an agency goes from an empty database to a mailed reply", async ({
    openApp,
    server,
    guest,
}) => {
    const joinTeam = async (member) => {
        const page = await openApp(guest, "/invitation", { viewport: LAPTOP_VIEWPORT });
        await acceptInvitation(page, {
            ...member,
            code: await readMailedCode(server, member.email),
        });
        await expect(page.getByRole("tab", { name: "Queue" })).toBeVisible();
        return page;
    };

    await inviteAdmin(server.context, ADMIN.email);
    const adminPage = await joinTeam(ADMIN);

    await test.step("the admin invites a colleague and adds a package", async () => {
        await adminPage.goto("/admin/team");
        await getButton(adminPage, "Invite a colleague").click();
        await submitDialog(adminPage, "Send invitation", { Email: COLLEAGUE.email });
        await adminPage.goto("/admin/packages");
        await fillNewPackage(adminPage, {
            destinationLabel: "YouTube",
            name: "Premiere",
            budget: "300",
        });
        await submitDialog(adminPage, "Save");
    });

    const artistPage = await openApp(guest, "/sign-up", FAKE_SHEET_OPTIONS);
    await test.step("an artist signs up and confirms their address", async () => {
        await getTextbox(artistPage, "Email").fill(ARTIST_EMAIL);
        await getTextbox(artistPage, "Password").fill(PASSWORD);
        await getButton(artistPage, "Sign up").click();
        await artistPage.getByRole("button", { name: "Confirm your email" }).click();
        await submitDialog(artistPage, "Confirm", {
            Code: await readMailedCode(server, ARTIST_EMAIL),
        });
    });

    await test.step("the artist pays for the new package and asks a question", async () => {
        await getButton(artistPage, "Create").click();
        await fillBrief(artistPage, { packageName: "Premiere" });
        await saveAndPay(artistPage);
        await expect(getVisibleText(artistPage, "Payment of $345.00 received.")).toBeVisible();
        await openConversation(artistPage);
        await sendFromComposer(artistPage, "When do the ads start?");
        await artistPage.close();
    });

    await test.step("the colleague takes the campaign and replies", async () => {
        const page = await joinTeam(COLLEAGUE);
        await getQueueRow(page, "Glass Tide video").click();
        await page.getByRole("button", { name: /^Unassigned/ }).click();
        await page.getByRole("radio", { name: COLLEAGUE.name }).click();
        await getDialogButton(page, "Save").click();
        await expect(page.getByRole("radio", { name: "Mine, 1" })).toBeVisible();
        await openConversation(page);
        await sendFromComposer(page, REPLY);
    });

    const replyMail = (await collectMail(server, ARTIST_EMAIL)).find(({ text }) =>
        text.includes(REPLY),
    );
    const linkedPage = await openApp(guest, /http\S+/.exec(replyMail.text)[0]);
    await signIn(linkedPage, ARTIST_EMAIL);
    await expect(getThread(linkedPage)).toContainText(REPLY);
});
