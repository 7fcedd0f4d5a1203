import { millisecondsInHour } from "date-fns/constants";
import { readData } from "./factories.js";

export const NEW_LINK = "https://youtu.be/9bZkp7q19f0";

export const getTimeHoursAgo = (hourCount) => new Date(Date.now() - hourCount * millisecondsInHour);

/** Moves the time of the campaign's last transition, and its launch if it has one, into the past. */
export const backdateStatus = (server, campaign, hourCount) => {
    const time = getTimeHoursAgo(hourCount);
    return server
        .db("campaigns")
        .where({ id: campaign.id })
        .update({ status_changed_at: time, started_at: campaign.started_at && time });
};

export const listQueueTitles = async (staff, params = {}) => {
    const entries = await readData(staff.get("/staff/queue").query(params));
    return entries.map(({ title }) => title);
};

export const assignCampaign = (staff, campaign, assigneeId) =>
    staff.put(`/staff/campaigns/${campaign.id}/assignee`, { assignee_id: assigneeId });

export const requestChange = (artist, campaign, fields) =>
    artist.post(`/campaigns/${campaign.id}/requests`, {
        kind: "change",
        text: "Please use the final cut.",
        ...fields,
    });

export const requestStop = (artist, campaign) =>
    requestChange(artist, campaign, { kind: "stop", text: "The release is postponed." });

/** Accepts `request`, unless `fields` say otherwise. */
export const decideRequest = (staff, request, fields) =>
    staff.post(`/staff/requests/${request.id}/decision`, {
        accept: true,
        note: "Done today.",
        ...fields,
    });

export const fetchRequests = (client, campaign) =>
    readData(client.get(`/campaigns/${campaign.id}/requests`));

/** Refunds `amountCents` at the processor, or the whole payment if it is undefined. */
export const refundCampaign = async (server, campaign, amountCents) => {
    const payment = await server.db("payments").where({ campaign_id: campaign.id }).first();
    await server.stripe.createRefund(payment.provider_intent_id, amountCents);
};
