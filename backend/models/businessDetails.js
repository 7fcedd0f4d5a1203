const BUSINESS_COLUMNS = ["name", "address", "tax_id", "support_email", "unspent_budget_policy"];

export const findBusinessDetails = (db) => db("business_details").first(BUSINESS_COLUMNS);

export const updateBusinessDetails = async (db, changes) => {
    const [details] = await db("business_details").update(changes, BUSINESS_COLUMNS);
    return details;
};
