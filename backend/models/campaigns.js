import { briefFieldsSchema } from "@cuebrief/domain/schemas/campaigns";
import { UNPAID_STATUSES } from "@cuebrief/domain/statuses";
import { buildPage, selectPage } from "./paging.js";
import { buildContainsPattern } from "./search.js";
import { defineStatement, runStatement } from "./statements.js";

const CARD_COLUMNS = [
    "id",
    "reference",
    "title",
    "artist_name",
    "release_name",
    "destination",
    "status",
    "stopped_by_request",
    "total_cents",
    "refund_owed_cents",
    "updated_at",
];

// Artists receive every one of these, so staff-only columns such as assignee_id are absent.
const CAMPAIGN_COLUMNS = [
    ...CARD_COLUMNS,
    "user_id",
    "brief_version",
    "content_url",
    "goal",
    "package_id",
    "package_name",
    "duration_days",
    "countries",
    "audience_notes",
    "preferred_start_date",
    "ad_text",
    "clip_urls",
    "ad_budget_cents",
    "fee_cents",
    "currency",
    "refunded_cents",
    "charged_back_cents",
    "work_started",
    "started_at",
    "status_changed_at",
    "created_at",
];

const NEWEST_UPDATE_FIRST = {
    direction: "desc",
    columns: { updated_at: "timestamptz", id: "uuid" },
};

const INSERTED_COLUMNS = [
    ...Object.keys(briefFieldsSchema.shape),
    ...["package_name", "ad_budget_cents", "fee_cents", "total_cents"],
    ...["user_id", "idempotency_key", "reference"],
];

export const INSERT_CAMPAIGN = defineStatement(
    "insert_campaign",
    `insert into campaigns (${INSERTED_COLUMNS})
    values (${INSERTED_COLUMNS.map((column) => `:${column}`)})
    on conflict do nothing returning ${CAMPAIGN_COLUMNS}`,
);

export const FIND_CAMPAIGN = defineStatement(
    "find_campaign",
    `select ${CAMPAIGN_COLUMNS} from campaigns where id = :id`,
);

export const LIST_FIRST_CARDS = defineStatement(
    "list_first_cards",
    `select ${CARD_COLUMNS} from campaigns where user_id = :user_id
    order by updated_at desc, id desc limit :limit + 1`,
);

/** Returns undefined if the reference, or the user's idempotency key, is already in use. */
export const insertCampaign = async (db, fields) => {
    const [campaign] = await runStatement(db, INSERT_CAMPAIGN, fields);
    return campaign;
};

export const findCampaign = async (db, id) => {
    const [campaign] = await runStatement(db, FIND_CAMPAIGN, { id });
    return campaign;
};

export const findCampaignByIdempotencyKey = (db, userId, idempotencyKey) =>
    db("campaigns")
        .where({ user_id: userId, idempotency_key: idempotencyKey })
        .first(CAMPAIGN_COLUMNS);

// Id order keeps two transactions that lock several campaigns from deadlocking.
const selectLockedCampaigns = (trx) => trx("campaigns").orderBy("id").forNoKeyUpdate();

/** Every transaction that changes a campaign or its records takes this lock first. */
export const lockCampaign = (trx, id) =>
    selectLockedCampaigns(trx).where({ id }).first(CAMPAIGN_COLUMNS);

export const lockCampaigns = (trx, ids) =>
    selectLockedCampaigns(trx).whereIn("id", ids).select(CAMPAIGN_COLUMNS);

export const lockOwnedCampaigns = (trx, userId) =>
    selectLockedCampaigns(trx).where({ user_id: userId }).select(CAMPAIGN_COLUMNS);

export const updateCampaign = async (db, id, changes) => {
    const [campaign] = await db("campaigns")
        .where({ id })
        .update({ ...changes, updated_at: db.raw("clock_timestamp()") }, CAMPAIGN_COLUMNS);
    return campaign;
};

/** Leaves updated_at alone, because the artist sees that column. */
export const updateAssignee = (db, campaignId, assigneeId) =>
    db("campaigns").where({ id: campaignId }).update({ assignee_id: assigneeId });

export const unassignCampaigns = (trx, staffId) =>
    trx("campaigns")
        .whereIn("id", selectLockedCampaigns(trx).where({ assignee_id: staffId }).select("id"))
        .update({ assignee_id: null });

export const listCampaignCards = async (db, ownerId, { status, q, ...page }) => {
    const isHomeScreenPage = ownerId && !status && !q && !page.cursor;
    if (isHomeScreenPage) {
        const rows = await runStatement(db, LIST_FIRST_CARDS, { user_id: ownerId, ...page });
        return buildPage(rows, NEWEST_UPDATE_FIRST, page.limit);
    }

    const query = db("campaigns").select(CARD_COLUMNS);
    if (ownerId) query.where({ user_id: ownerId });
    if (status) query.where({ status });
    if (q) {
        query.whereRaw("concat_ws(' ', title, artist_name, release_name, reference) ilike ?", [
            buildContainsPattern(q),
        ]);
    }
    return selectPage(query, NEWEST_UPDATE_FIRST, page);
};

export const listCampaignsByIdOrReference = (db, { ids, references }) =>
    db("campaigns")
        .whereRaw("id = any(?) or reference = any(?)", [ids, references])
        .select("id", "reference", "title", "destination", "status", "work_started")
        .select("ad_budget_cents");

export const listUnpaidCampaignIds = (db, userId) =>
    db("campaigns").where({ user_id: userId, status: "awaiting_payment" }).pluck("id");

export const hasPaidCampaign = async (db, userId) => {
    const campaign = await db("campaigns")
        .where({ user_id: userId })
        .whereNotIn("status", UNPAID_STATUSES)
        .first("id");
    return Boolean(campaign);
};
