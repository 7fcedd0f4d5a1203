import { createCampaign, payForCampaign } from "./factories.js";
import { test as baseTest } from "./fixtures.js";

/** Adds the artist's unpaid $230.00 `campaign`. Using `payment` pays for that campaign. */
export const test = baseTest.extend({
    campaign: async ({ artist }, provide) => provide(await createCampaign(artist)),
    payment: async ({ server, artist, campaign }, provide) =>
        provide(await payForCampaign(server, artist, campaign)),
});
