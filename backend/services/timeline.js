import { isAwaitingPayment, listNextStatuses, STATUS_LABELS } from "@cuebrief/domain/statuses";
import { ConflictError } from "../errors.js";
import { updateCampaign } from "../models/campaigns.js";
import { insertTimelineEvent } from "../models/timelineEvents.js";

const createStatusConflict = (campaign, action) => {
    const statusLabel = STATUS_LABELS[campaign.status].toLowerCase();
    return new ConflictError(`This campaign is ${statusLabel}, so it can't be ${action}.`);
};

/** `action` is the past participle for the error message, such as "edited". */
export const assertAwaitingPayment = (campaign, action) => {
    if (!isAwaitingPayment(campaign)) throw createStatusConflict(campaign, action);
};

/**
 * The only writer of campaigns.status, so that each change has exactly one timeline event.
 * `campaign` must be locked in `trx`. `changes` are other columns to set in the same update.
 */
export const changeCampaignStatus = async (
    trx,
    campaign,
    { toStatus, actor, text, authorId = null, changes = {} },
) => {
    if (!listNextStatuses(campaign.status, actor).includes(toStatus)) {
        throw createStatusConflict(campaign, `moved to ${STATUS_LABELS[toStatus].toLowerCase()}`);
    }
    const event = await insertTimelineEvent(trx, {
        campaign_id: campaign.id,
        kind: "status_change",
        from_status: campaign.status,
        to_status: toStatus,
        text,
        author_id: authorId,
    });
    return updateCampaign(trx, campaign.id, {
        ...changes,
        status: toStatus,
        status_changed_at: event.created_at,
        started_at: toStatus === "active" ? event.created_at : campaign.started_at,
    });
};

/** Adds a note that the artist sees, and moves the campaign to the top of their list. */
export const addTimelineNote = async (trx, campaignId, { id, text, authorId = null }) => {
    await updateCampaign(trx, campaignId, {});
    return insertTimelineEvent(trx, {
        id,
        campaign_id: campaignId,
        kind: "note",
        text,
        author_id: authorId,
    });
};

export const saveStaffNote = ({ db }, campaignId, note) =>
    db.transaction((trx) => addTimelineNote(trx, campaignId, note));
