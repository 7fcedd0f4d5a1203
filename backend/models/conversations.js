import { selectPage } from "./paging.js";

// The badge shows "99+" from here on, so counting further would only add cost.
const MAX_UNREAD_TOTAL = 100;

// Keyed by the reader's role.
const UNREAD_COLUMNS = { artist: "owner_unread_count", staff: "staff_unread_count" };
const BURST_COLUMNS = { artist: "owner_burst_start", staff: "staff_burst_start" };

const SUMMARY_COLUMNS = [
    "campaigns.user_id",
    "campaigns.title as campaign_title",
    "campaigns.reference",
    "campaigns.destination",
    "owners.display_name as owner_name",
    "last_message_at",
    "awaiting_reply_since",
];

const NEWEST_FIRST = {
    direction: "desc",
    columns: { last_message_at: "timestamptz", campaign_id: "uuid" },
};

const LONGEST_WAIT_FIRST = {
    direction: "asc",
    columns: { awaiting_reply_since: "timestamptz", campaign_id: "uuid" },
};

const LAST_MESSAGE_COLUMN = `(
    select json_build_object(
        'sender_id', sender_id, 'sender_role', sender_role,
        'sender_name', (select display_name from users where users.id = sender_id),
        'excerpt', left(body, 240)
    )
    from messages where messages.campaign_id = conversations.campaign_id
    order by sequence_number desc limit 1
) as last_message`;

const ASSIGNEE_NAME_COLUMN =
    "(select display_name from users where users.id = campaigns.assignee_id) as assignee_name";

/** Returns a campaign's thread summary for `reader`, also before its first message. */
export const findConversation = (db, campaignId, reader) =>
    db("campaigns")
        .join("users as owners", "owners.id", "campaigns.user_id")
        .leftJoin("conversations", "campaign_id", "campaigns.id")
        .where("campaigns.id", campaignId)
        .first(
            "campaigns.id as campaign_id",
            ...SUMMARY_COLUMNS,
            db.raw("coalesce(??, 0) as unread_count", [UNREAD_COLUMNS[reader.role]]),
            db.raw("owners.deleted_at is not null as is_owner_deleted"),
        );

export const listConversations = (db, { reader, ownerId }, { view, ...page }) => {
    const unreadColumn = UNREAD_COLUMNS[reader.role];
    const query = db("conversations")
        .join("campaigns", "campaigns.id", "campaign_id")
        .join("users as owners", "owners.id", "conversations.user_id")
        .select("campaign_id", ...SUMMARY_COLUMNS, `${unreadColumn} as unread_count`)
        .select(db.raw(LAST_MESSAGE_COLUMN));

    if (ownerId) query.where("conversations.user_id", ownerId);
    else query.select(db.raw(ASSIGNEE_NAME_COLUMN));

    if (view === "unread") query.where(unreadColumn, ">", 0);
    if (view === "mine") query.where("campaigns.assignee_id", reader.id);
    if (view === "needs_reply") query.whereNotNull("awaiting_reply_since");
    return selectPage(query, view === "needs_reply" ? LONGEST_WAIT_FIRST : NEWEST_FIRST, page);
};

/** Returns the number of messages that `reader` has not read, up to MAX_UNREAD_TOTAL. */
export const countUnreadMessages = async (db, { reader, ownerId }) => {
    const unreadColumn = UNREAD_COLUMNS[reader.role];
    const unreadThreads = db("conversations")
        .select(unreadColumn)
        .where(unreadColumn, ">", 0)
        .orderBy("last_message_at", "desc")
        .limit(MAX_UNREAD_TOTAL);
    if (ownerId) unreadThreads.where({ user_id: ownerId });
    const [{ sum }] = await db.from(unreadThreads.as("threads")).sum(unreadColumn);
    return Math.min(sum ?? 0, MAX_UNREAD_TOTAL);
};

/** Returns the unread count that remains. */
export const decrementUnreadCount = async (trx, { campaignId, readerRole }, readCount) => {
    const unreadColumn = UNREAD_COLUMNS[readerRole];
    const [conversation] = await trx("conversations")
        .where({ campaign_id: campaignId })
        .decrement(unreadColumn, readCount)
        .returning(unreadColumn);
    return conversation[unreadColumn];
};

/**
 * Closes the open burst, or with `burstStart` only the burst that starts there.
 * Returns whether a row matched.
 */
export const closeBurst = async (trx, { campaignId, readerRole, burstStart }) => {
    const burstColumn = BURST_COLUMNS[readerRole];
    const query = trx("conversations").where({ campaign_id: campaignId });
    if (burstStart) query.where(burstColumn, burstStart);
    return (await query.update(burstColumn, null)) > 0;
};
