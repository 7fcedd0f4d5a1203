import { READ_FIELDS } from "@cuebrief/domain/threads";
import { selectPage } from "./paging.js";

const NEWEST_FIRST = { direction: "desc", columns: { sequence_number: "bigint" } };

// One statement, because sending is a hot path. It takes lockCampaign's lock before the insert, so
// the messages of a thread commit in the order of their sequence_number.
const INSERT_MESSAGE = `
    with campaign as (
        select id, user_id from campaigns where id = :campaignId for no key update
    ), message as (
        insert into messages (
            campaign_id, sender_id, sender_role, body, idempotency_key, read_by_owner, read_by_staff
        )
        select id, :senderId, :senderRole, :body, :idempotencyKey, :isFromOwner, :isFromStaff
        from campaign
        on conflict do nothing
        returning *
    ), conversation as (
        insert into conversations as existing (
            campaign_id, user_id, last_message_at, awaiting_reply_since,
            owner_unread_count, staff_unread_count, owner_burst_start, staff_burst_start
        )
        select campaign_id, user_id, created_at,
            case when :isFromOwner then created_at end,
            case when :isFromStaff then 1 else 0 end,
            case when :isFromOwner then 1 else 0 end,
            case when :isFromStaff then sequence_number end,
            case when :isFromOwner then sequence_number end
        from message, campaign
        on conflict (campaign_id) do update set
            last_message_at = excluded.last_message_at,
            owner_unread_count = existing.owner_unread_count + excluded.owner_unread_count,
            staff_unread_count = existing.staff_unread_count + excluded.staff_unread_count,
            owner_burst_start = coalesce(existing.owner_burst_start, excluded.owner_burst_start),
            -- A staff reply sets the next two columns to null.
            awaiting_reply_since = case when :isFromOwner
                then coalesce(existing.awaiting_reply_since, excluded.awaiting_reply_since) end,
            staff_burst_start = case when :isFromOwner
                then coalesce(existing.staff_burst_start, excluded.staff_burst_start) end
        returning owner_burst_start, staff_burst_start
    )
    select message.*,
        (select display_name from users where users.id = sender_id) as sender_name,
        sequence_number in (owner_burst_start, staff_burst_start) is true as starts_burst
    from message, conversation`;

const selectMessages = (db, campaignId) =>
    db("messages")
        .join("users", "users.id", "sender_id")
        .where({ campaign_id: campaignId })
        .select("messages.*", "users.display_name as sender_name");

/**
 * Inserts a message and updates its `conversations` row. Returns `{ message, startsBurst }`, or
 * undefined if `sender` has already used `idempotencyKey` in this thread.
 */
export const insertMessage = async (trx, { campaignId, sender, body, idempotencyKey = null }) => {
    const { rows } = await trx.raw(INSERT_MESSAGE, {
        campaignId,
        body,
        idempotencyKey,
        senderId: sender.id,
        senderRole: sender.role,
        isFromOwner: sender.role === "artist",
        isFromStaff: sender.role === "staff",
    });
    if (rows.length === 0) return undefined;
    const { starts_burst: startsBurst, ...message } = rows[0];
    return { message, startsBurst };
};

export const findMessage = (db, campaignId, id) =>
    selectMessages(db, campaignId).where("messages.id", id).first();

export const findMessageByIdempotencyKey = (db, { campaignId, sender, idempotencyKey }) =>
    selectMessages(db, campaignId)
        .where({ sender_id: sender.id, idempotency_key: idempotencyKey })
        .first();

/** Pages run from the latest messages to the earliest. Within a page the oldest is first. */
export const listMessages = async (db, campaignId, page) => {
    const { rows, nextCursor } = await selectPage(
        selectMessages(db, campaignId),
        NEWEST_FIRST,
        page,
    );
    return { rows: rows.toReversed(), nextCursor };
};

/** Returns the number of messages that were unread. */
export const markMessagesRead = (trx, { campaignId, readerRole }, lastSequenceNumber) =>
    trx("messages")
        .where({ campaign_id: campaignId, [READ_FIELDS[readerRole]]: false })
        .where("sequence_number", "<=", lastSequenceNumber)
        .update(READ_FIELDS[readerRole], true);

/** Lists a burst's first `limit` messages that the artist has not read or staff have not answered. */
export const listBurstMessages = (db, { campaignId, readerRole, burstStart }, limit) => {
    const query = selectMessages(db, campaignId)
        .where("sequence_number", ">=", burstStart)
        .orderBy("sequence_number")
        .limit(limit);
    if (readerRole === "artist") return query.where({ read_by_owner: false });

    const awaitingReplySince = db("conversations")
        .where({ campaign_id: campaignId })
        .select("awaiting_reply_since");
    return query.where("messages.created_at", ">=", awaitingReplySince);
};
