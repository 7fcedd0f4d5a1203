import { createTemporaryDatabase, dropDatabase } from "../../../dev/databases.js";
import { closeDatabase, createDatabase, migrateDatabase } from "../../config/database.js";
import { runEntryPoint } from "../../config/entryPoint.js";

/** Global setup for Vitest and Playwright: migrates one database that each test server copies. */
export default async function createTemplateDatabase() {
    await runEntryPoint(async () => {
        const settings = { DATABASE_URL: await createTemporaryDatabase(), DATABASE_POOL_SIZE: 2 };
        const db = createDatabase(settings, console);
        await migrateDatabase({ db, settings }).finally(() => closeDatabase(db));
        process.env.TEMPLATE_DATABASE_URL = settings.DATABASE_URL;
    });
    return () => dropDatabase(process.env.TEMPLATE_DATABASE_URL);
}
