import { selectPage } from "./paging.js";
import { defineStatement, runStatement } from "./statements.js";

const CATALOGUE_ORDER = {
    direction: "asc",
    columns: { destination: "text", ad_budget_cents: "bigint", id: "text" },
};

export const insertPackage = async (db, fields) => {
    const [adPackage] = await db("packages").insert(fields, "*");
    return adPackage;
};

export const FIND_PACKAGE = defineStatement(
    "find_package",
    `select id, destination, name, ad_budget_cents, min_days, max_days, active
    from packages where id = :id`,
);

export const findPackage = async (db, id) => {
    const [adPackage] = await runStatement(db, FIND_PACKAGE, { id });
    return adPackage;
};

export const listActivePackages = (db, page) =>
    selectPage(db("packages").where({ active: true }), CATALOGUE_ORDER, page);

export const listPackages = (db, { destination, ...page }) => {
    const query = db("packages");
    if (destination) query.where({ destination });
    return selectPage(query, CATALOGUE_ORDER, page);
};

/** Campaigns hold their own copy of a package's name and price, so none of them changes. */
export const updatePackage = async (db, id, changes) => {
    const [adPackage] = await db("packages").where({ id }).update(changes, "*");
    return adPackage;
};
