import fc from "fast-check";
import { expect } from "vitest";
import { sweepPayments } from "../../services/payments/sweep.js";
import { buildBrief, DECLINE_CARD, SUCCESS_CARD } from "./factories.js";
import { requestPayment } from "./payments.js";

const PACKAGE_IDS = ["youtube-50", "youtube-200", "youtube-500"];

const pickItem = (items, choice) => items[choice % items.length];

/** Returns the response's `data`, or undefined for a conflict. Any other refusal fails the test. */
const readUnlessConflict = async (request) => {
    const { status, body } = await request;
    expect([200, 409], body.message).toContain(status);
    return body.data;
};

const pressPay = async ({ artist, campaign, openedSheets }) => {
    const attempt = await readUnlessConflict(requestPayment(artist, campaign));
    if (attempt) openedSheets.push(attempt.payment);
};

// Any sheet that was ever opened can be confirmed, as on a second device, if the processor allows.
const confirmSheet = async ({ server: { stripe }, openedSheets }, choice, card) => {
    const chargeableIds = openedSheets
        .map((payment) => payment.provider_intent_id)
        .filter((id) => stripe.getObject(id).status === "requires_payment_method");
    const intentId = pickItem(chargeableIds, choice);
    if (intentId) await stripe.confirmIntent(intentId, card);
};

const abandonSheet = async ({ artist, openedSheets }, choice) => {
    const payment = pickItem(openedSheets, choice);
    if (payment) await artist.post(`/payments/${payment.id}/abandon`).expect(200);
};

const changePackage = ({ artist, campaign }, choice) => {
    const brief = buildBrief({ package_id: pickItem(PACKAGE_IDS, choice) });
    return readUnlessConflict(artist.put(`/campaigns/${campaign.id}`, brief));
};

const cancelCampaign = async (simulation) => {
    const { artist, campaign } = simulation;
    const cancelledCampaign = await readUnlessConflict(
        artist.post(`/campaigns/${campaign.id}/cancel`),
    );
    if (cancelledCampaign) simulation.isCancelled = true;
};

const refundCharge = async ({ server: { stripe } }, choice) => {
    const intent = stripe
        .listObjects("payment_intent")
        .find(({ status }) => status === "succeeded");
    const refundableCents = intent ? intent.amount - stripe.sumRefunds(intent.id) : 0;
    if (refundableCents === 0) return;
    await stripe.createRefund(intent.id, Math.ceil(refundableCents / pickItem([1, 2, 7], choice)));
};

const failRefund = async ({ server: { stripe } }, choice) => {
    const refund = pickItem(stripe.listObjects("refund"), choice);
    if (refund) await stripe.failRefund(refund.id);
};

// A lost event arrives late and out of order; any other arrives again.
const deliverPastEvent = async ({ server: { stripe } }, choice) => {
    const event = pickItem(stripe.listObjects("event"), choice);
    if (event) expect(await stripe.deliverEvent(event)).toBe(200);
};

const ACTIONS = {
    pay: { weight: 8, run: pressPay },
    decline: {
        weight: 5,
        run: (simulation, choice) => confirmSheet(simulation, choice, DECLINE_CARD),
    },
    succeed: {
        weight: 4,
        run: (simulation, choice) => confirmSheet(simulation, choice, SUCCESS_CARD),
    },
    abandon: { weight: 3, run: abandonSheet },
    edit: { weight: 4, run: changePackage },
    cancel: { weight: 1, run: cancelCampaign },
    refund: { weight: 4, run: refundCharge },
    failRefund: { weight: 2, run: failRefund },
    deliver: { weight: 5, run: deliverPastEvent },
    sweep: { weight: 1, run: ({ server }) => sweepPayments(server.context) },
};

const actionArbitrary = fc.record({
    name: fc.oneof(
        ...Object.entries(ACTIONS).map(([name, { weight }]) => ({
            arbitrary: fc.constant(name),
            weight,
        })),
    ),
    choice: fc.nat(99),
});

/** A step's actions run concurrently. Without `isDelivering`, the events they cause are lost. */
export const stepArbitrary = fc.record({
    isDelivering: fc.boolean(),
    actions: fc.array(actionArbitrary, { minLength: 1, maxLength: 3 }),
});

/** `simulation` is `{ server, artist, campaign, openedSheets, isCancelled }`. */
export const runStep = (simulation, { isDelivering, actions }) => {
    simulation.server.stripe.controls.isDelivering = isDelivering;
    return Promise.all(actions.map(({ name, choice }) => ACTIONS[name].run(simulation, choice)));
};
