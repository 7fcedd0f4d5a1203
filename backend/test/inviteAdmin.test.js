import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { expect } from "vitest";
import { createTemporaryDatabase, dropDatabase } from "../../dev/databases.js";
import { readMailedCode, submitInvitationCode } from "./support/accounts.js";
import { test } from "./support/fixtures.js";

const SCRIPT_PATH = fileURLToPath(new URL("../inviteAdmin.js", import.meta.url));
const EMAIL = "maya@example.com";

const runCommand = (server, address, settings) =>
    promisify(execFile)(process.execPath, [SCRIPT_PATH, address], {
        env: { ...server.context.settings, ...settings },
    });

const expectFailure = (commandPromise, pattern) =>
    expect(commandPromise).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringMatching(pattern),
    });

test("migrates an empty database and mails the invitation", async ({ server, onTestFinished }) => {
    const databaseUrl = await createTemporaryDatabase();
    onTestFinished(() => dropDatabase(databaseUrl));

    const { stdout } = await runCommand(server, EMAIL, { DATABASE_URL: databaseUrl });

    expect(stdout).toContain(`${server.url}/invitation`);
    expect(server.inbox.messages).toMatchObject([{ to: EMAIL }]);
});

test("mails a code that creates an admin", async ({ server }) => {
    await runCommand(server, EMAIL);

    const { body } = await submitInvitationCode(server, EMAIL, await readMailedCode(server, EMAIL));

    expect(body.data.user).toMatchObject({ role: "staff", is_admin: true });
});

test("prints the usage for an invalid address", async ({ server }) => {
    await expectFailure(runCommand(server, "maya"), /^Usage: /);
});

test("lists invalid settings", async ({ server }) => {
    await expectFailure(runCommand(server, EMAIL, { MAIL_FROM: "nobody" }), /MAIL_FROM must be/);
});

test("names the setting to check when SMTP refuses the mail", async ({ server }) => {
    server.inbox.controls.isAccepting = false;

    await expectFailure(runCommand(server, EMAIL), /^Cannot send the invitation.*\nCheck SMTP_URL/);
});
