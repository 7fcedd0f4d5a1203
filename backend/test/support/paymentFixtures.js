import { onTestFinished } from "vitest";
import { createCampaign, payForCampaign } from "./factories.js";
import { test as baseTest } from "./fixtures.js";

/** Adds the artist's unpaid $230.00 `campaign`. Using `payment` pays for that campaign. */
export const test = baseTest.extend({
    campaign: async ({ artist }, provide) => provide(await createCampaign(artist)),
    payment: async ({ server, artist, campaign }, provide) =>
        provide(await payForCampaign(server, artist, campaign)),
});

/** Makes the last write of a charge fail for `payment`. Returns a function that undoes this. */
export const rejectReceiptInsert = async ({ db }, payment) => {
    await db.raw(
        `alter table receipts add constraint injected_fault check (payment_id <> '${payment.id}')`,
    );
    const removeFault = () =>
        db.raw("alter table receipts drop constraint if exists injected_fault");
    onTestFinished(removeFault);
    return removeFault;
};
