import { SUMMABLE_FIGURE_IDS } from "@cuebrief/domain/figures";
import { UNPAID_STATUSES } from "@cuebrief/domain/statuses";
import { selectPage } from "./paging.js";

const FIGURE_SUMS_SQL = SUMMABLE_FIGURE_IDS.map(
    (figureId) => `'${figureId}', sum((figures->'${figureId}')::numeric)`,
).join();

// A sum over no reports is null, which the app shows as not reported.
const TOTALS_SQL = `
    count(*) as campaign_count,
    coalesce(sum(total_cents - refunded_cents - charged_back_cents), 0) as paid_cents,
    coalesce(sum(refunded_cents + charged_back_cents), 0) as returned_cents,
    sum(spent_cents) as spent_cents,
    json_strip_nulls(json_build_object(${FIGURE_SUMS_SQL})) as figures`;

// A release takes its id and its spelling from its first campaign.
const RELEASE_SQL = `
    (array_agg(id order by created_at, id))[1] as id,
    (array_agg(artist_name order by created_at, id))[1] as artist_name,
    (array_agg(release_name order by created_at, id))[1] as release_name,
    array_agg(distinct destination::text) as destinations,
    max(created_at) as last_created_at`;

// The limit forces an index lookup. For a large account, a plain join scans every account's totals.
const TOTALS_JOIN_SQL = `left join lateral (
    select * from report_totals where campaign_id = campaigns.id limit 1
) as totals on true`;

const LATEST_RELEASE_FIRST = {
    direction: "desc",
    columns: { last_created_at: "timestamptz", id: "uuid" },
};

const selectPaidCampaigns = (db, userId) =>
    db("campaigns")
        .joinRaw(TOTALS_JOIN_SQL)
        .where({ user_id: userId })
        .whereNotIn("status", UNPAID_STATUSES);

export const upsertReportTotals = (db, rows) =>
    db("report_totals").insert(rows).onConflict("campaign_id").merge();

export const sumAccountTotals = (db, userId) =>
    selectPaidCampaigns(db, userId).first(db.raw(TOTALS_SQL));

/** Returns the terms of cost per result for each goal and destination, cheapest first. */
export const listResultCosts = (db, userId) =>
    selectPaidCampaigns(db, userId)
        .select("goal", "destination")
        .sum({ spent_cents: "result_spend_cents", result_count: "result_count" })
        .groupBy("goal", "destination")
        .havingRaw("sum(result_count) > 0")
        .orderByRaw("goal, sum(result_spend_cents) / sum(result_count), destination");

export const listReleaseTotals = (db, userId, page) => {
    const releases = selectPaidCampaigns(db, userId)
        .select(db.raw(RELEASE_SQL), db.raw(TOTALS_SQL))
        .groupByRaw("lower(artist_name), lower(release_name)");
    return selectPage(db.from(releases.as("releases")), LATEST_RELEASE_FIRST, page);
};
