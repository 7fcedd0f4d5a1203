import { MAX_OPEN_REQUESTS, REQUEST_KIND_LABELS } from "@cuebrief/domain/requests";
import { isAwaitingPayment, LIVE_STATUSES } from "@cuebrief/domain/statuses";
import { ConflictError, ValidationError } from "../errors.js";
import {
    clearLinkInUse,
    countOpenRequests,
    findRequest,
    findRequestByIdempotencyKey,
    insertRequest,
    updateRequest,
} from "../models/campaignRequests.js";
import { lockCampaign } from "../models/campaigns.js";
import { enqueueJob, enqueueJobPerUser } from "../models/jobs.js";
import { listResponders } from "../models/queue.js";
import { stopCampaign } from "./staffTransitions.js";
import { addTimelineNote } from "./timeline.js";

const LIMIT_MESSAGES = {
    change: `${MAX_OPEN_REQUESTS.change} changes are already waiting. Message the team to add more detail.`,
    stop: "You've already asked to stop this campaign. The team will answer here.",
};

const assertRequestAllowed = async (trx, campaign, kind) => {
    if (isAwaitingPayment(campaign)) {
        throw new ConflictError("This campaign isn't paid yet, so you can edit or cancel it.");
    }
    if (!LIVE_STATUSES.includes(campaign.status)) {
        throw new ConflictError("This campaign has ended, so it can't be changed or stopped.");
    }
    if ((await countOpenRequests(trx, campaign.id, kind)) >= MAX_OPEN_REQUESTS[kind]) {
        throw new ConflictError(LIMIT_MESSAGES[kind]);
    }
};

const describeDecision = ({ kind, status, text, content_url, is_link_in_use, decision_note }) =>
    [
        `${REQUEST_KIND_LABELS[kind]} ${status}: “${text}”`,
        is_link_in_use && `New link: ${content_url}`,
        decision_note,
    ]
        .filter(Boolean)
        .join("\n");

/** Creates a request. A repeated `idempotencyKey` returns the request that it first created. */
export const openRequest = ({ db }, campaignId, { fields, idempotencyKey }) =>
    db.transaction(async (trx) => {
        const campaign = await lockCampaign(trx, campaignId);
        const earlierRequest =
            idempotencyKey && (await findRequestByIdempotencyKey(trx, campaignId, idempotencyKey));
        if (earlierRequest) return earlierRequest;

        await assertRequestAllowed(trx, campaign, fields.kind);
        const request = await insertRequest(trx, {
            ...fields,
            campaign_id: campaignId,
            idempotency_key: idempotencyKey,
        });
        const responders = await listResponders(trx, campaignId);
        await enqueueJobPerUser(trx, responders, "sendRequestNotice", { requestId: request.id });
        return request;
    });

export const applyDecision = ({ db }, { id, campaign_id }, staffId, decision) =>
    db.transaction(async (trx) => {
        const campaign = await lockCampaign(trx, campaign_id);
        const { kind, status, content_url } = await findRequest(trx, id);
        if (status !== "open") throw new ConflictError(`This request was already ${status}.`);

        const isStopping = decision.accept && kind === "stop";
        if (!isStopping && decision.refund_due_cents !== undefined) {
            throw new ValidationError({
                refund_due_cents: "Enter a refund only when accepting a stop.",
            });
        }
        const isReplacingLink = decision.accept && content_url !== null;
        if (isReplacingLink) await clearLinkInUse(trx, campaign_id);
        const request = await updateRequest(trx, id, {
            status: decision.accept ? "accepted" : "declined",
            is_link_in_use: isReplacingLink,
            decision_note: decision.note,
            decided_at: trx.fn.now(),
        });

        if (isStopping) {
            await stopCampaign(trx, campaign, staffId, decision);
        } else {
            const text = describeDecision(request);
            await addTimelineNote(trx, campaign_id, { text, authorId: staffId });
            await enqueueJob(trx, "sendDecisionNotice", { requestId: id });
        }
        return request;
    });
