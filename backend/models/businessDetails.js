const BUSINESS_COLUMNS = ["name", "address", "tax_id", "support_email", "unspent_budget_policy"];

export const findBusinessDetails = (db) => db("business_details").first(BUSINESS_COLUMNS);
