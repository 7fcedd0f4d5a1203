import { summarizeBudget } from "@cuebrief/domain/spend";
import { listPublishedReports } from "../models/reports.js";

/** Returns `{ budget_cents, spent_cents, remaining_cents, refunded_cents, as_of }`; see summarizeBudget. */
export const getBudgetSummary = async (db, campaign) =>
    summarizeBudget(campaign, await listPublishedReports(db, [campaign.id]));
