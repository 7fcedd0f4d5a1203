import { createTemporaryDatabase, dropDatabase } from "../../../dev/databases.js";
import { migrateDatabase } from "../../config/database.js";
import { runEntryPoint } from "../../config/entryPoint.js";

/** Global setup for Vitest and Playwright: migrates one database that each test server copies. */
export default async function createTemplateDatabase() {
    await runEntryPoint(async () => {
        const settings = { DATABASE_URL: await createTemporaryDatabase(), DATABASE_POOL_SIZE: 2 };
        await migrateDatabase({ settings, logger: console });
        process.env.TEMPLATE_DATABASE_URL = settings.DATABASE_URL;
    });
    return () => dropDatabase(process.env.TEMPLATE_DATABASE_URL);
}
