export const findPackage = (db, id) => db("packages").where({ id }).first();

export const listActivePackages = (db) =>
    db("packages").where({ active: true }).orderBy(["destination", "ad_budget_cents", "id"]);
