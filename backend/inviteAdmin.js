import { emailSchema } from "@cuebrief/domain/schemas/fields";
import { buildScreenPath } from "@cuebrief/domain/screenPaths";
import { createContext } from "./config/context.js";
import { closeDatabase, migrateDatabase } from "./config/database.js";
import { runEntryPoint } from "./config/entryPoint.js";
import { parseSettings, readEnvironment } from "./config/settings.js";
import { HttpError, StartupError } from "./errors.js";
import { inviteAdmin } from "./services/invitations.js";

const convertToStartupError = (error) => {
    if (error instanceof HttpError) return new StartupError(error.message);
    // Nodemailer sets `command` on every SMTP failure.
    if (!error.command) return error;
    return new StartupError(
        `Cannot send the invitation: ${error.message}\nCheck SMTP_URL and MAIL_FROM, then run this again.`,
    );
};

await runEntryPoint(async () => {
    const { data: email } = emailSchema.safeParse(process.argv[2]);
    if (!email) throw new StartupError("Usage: npm run invite-admin -- name@example.com");

    const settings = parseSettings(readEnvironment());
    const context = createContext({ settings });
    try {
        await migrateDatabase(context);
        await inviteAdmin(context, email);
    } catch (error) {
        throw convertToStartupError(error);
    } finally {
        await closeDatabase(context.db);
    }
    const url = settings.PUBLIC_URL + buildScreenPath("AcceptInvitation");
    console.log(`Sent an admin invitation to ${email}.\nEnter its code at ${url}`);
});
