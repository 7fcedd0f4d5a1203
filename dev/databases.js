import { randomBytes } from "node:crypto";
import pg from "pg";
import { runWithConnection } from "../backend/config/database.js";
import { readEnvironment } from "../backend/config/settings.js";
import { StartupError } from "../backend/errors.js";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/cuebrief_dev";
const INSUFFICIENT_PRIVILEGE = "42501";

const createSetupError = (problem) =>
    new StartupError(
        `${problem}\nSet DATABASE_URL=postgres://user:password@localhost:5432/cuebrief_dev in .env, ` +
            "with a role that may create databases (make one: createuser --createdb --pwprompt user).",
    );

/** The one way in which development, tests and the benchmark find PostgreSQL. */
export const getDatabaseUrl = () => {
    const databaseUrl = readEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL;
    if (!URL.canParse(databaseUrl)) throw createSetupError("DATABASE_URL is not a valid URL.");
    return databaseUrl;
};

const getDatabaseName = (databaseUrl) => decodeURI(new URL(databaseUrl).pathname.slice(1));

const quoteDatabaseName = (databaseUrl) => pg.escapeIdentifier(getDatabaseName(databaseUrl));

const replaceDatabaseName = (databaseUrl, name) =>
    Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;

export const runOnMaintenanceDatabase = async (databaseUrl, callback) => {
    try {
        return await runWithConnection(replaceDatabaseName(databaseUrl, "postgres"), callback);
    } catch (error) {
        if (error instanceof StartupError) throw createSetupError(error.message.split("\n")[0]);
        if (error.code !== INSUFFICIENT_PRIVILEGE) throw error;
        throw createSetupError(`PostgreSQL refused: ${error.message}.`);
    }
};

export const createDatabaseIfMissing = (databaseUrl, templateUrl) =>
    runOnMaintenanceDatabase(databaseUrl, async (client) => {
        const { rowCount } = await client.query("select from pg_database where datname = $1", [
            getDatabaseName(databaseUrl),
        ]);
        if (rowCount > 0) return;
        const template = templateUrl ? quoteDatabaseName(templateUrl) : "template0";
        await client.query(
            `create database ${quoteDatabaseName(databaseUrl)} template ${template} encoding 'UTF8'`,
        );
    });

/** Creates a database with a random name, as a copy of `templateUrl` if given. Returns its URL. */
export const createTemporaryDatabase = async (templateUrl) => {
    const name = `cuebrief_temp_${randomBytes(6).toString("hex")}`;
    const databaseUrl = replaceDatabaseName(getDatabaseUrl(), name);
    await createDatabaseIfMissing(databaseUrl, templateUrl);
    return databaseUrl;
};

export const dropDatabase = (databaseUrl) =>
    runOnMaintenanceDatabase(databaseUrl, (client) =>
        client.query(`drop database ${quoteDatabaseName(databaseUrl)}`),
    );
