import { randomUUID } from "node:crypto";
import { rejectWrites } from "./database.js";
import {
    createCampaign,
    payForCampaign,
    readData,
    SUCCESS_CARD,
    startPayment,
} from "./factories.js";

export const requestPayment = (artist, campaign, body) =>
    artist.post(`/campaigns/${campaign.id}/pay`, body);

export const fetchPayment = (client, payment) => readData(client.get(`/payments/${payment.id}`));

/** Creates a campaign from `briefFields` and pays for it. Returns the succeeded payment. */
export const createSucceededPayment = async (server, artist, briefFields) =>
    payForCampaign(server, artist, await createCampaign(artist, briefFields));

/** Returns the newest event of `type` at the processor, delivered or not. */
export const findLatestEvent = (server, type) =>
    server.stripe.listObjects("event").find((event) => event.type === type);

/** Charges the card without delivering the success event. Returns `{ payment, event }`. */
export const chargeWithoutDelivery = async (server, artist, campaign) => {
    const { controls, confirmIntent } = server.stripe;
    const payment = await startPayment(artist, campaign);
    controls.isDelivering = false;
    await confirmIntent(payment.provider_intent_id, SUCCESS_CARD);
    controls.isDelivering = true;
    return { payment, event: findLatestEvent(server, "payment_intent.succeeded") };
};

/** Changes a new attempt's intent at the processor, then charges it. Returns the payment. */
export const chargeAlteredIntent = async (server, artist, campaign, intentChanges) => {
    const payment = await startPayment(artist, campaign);
    Object.assign(server.stripe.getObject(payment.provider_intent_id), intentChanges);
    await server.stripe.confirmIntent(payment.provider_intent_id, SUCCESS_CARD);
    return payment;
};

export const copyEvent = (event, changes) => ({ ...event, id: `evt_${randomUUID()}`, ...changes });

/** Makes the last write of a charge fail for `payment`. Returns a function that undoes this. */
export const rejectReceiptInsert = (server, payment) =>
    rejectWrites(server, "receipts", `payment_id = '${payment.id}'`);
