import { randomInt } from "node:crypto";
import { calculatePrice } from "@cuebrief/domain/pricing";
import { createReference } from "@cuebrief/domain/references";
import { findPackageErrors } from "@cuebrief/domain/schemas/campaigns";
import { ConflictError, ValidationError } from "../errors.js";
import {
    findCampaignByIdempotencyKey,
    insertCampaign,
    lockCampaign,
    updateCampaign,
} from "../models/campaigns.js";
import { findPackage } from "../models/packages.js";
import { findOpenPayment } from "../models/payments.js";
import { closeAttemptOrThrow } from "./payments/attempts.js";
import { assertAwaitingPayment, changeCampaignStatus } from "./timeline.js";

const PAYMENT_IN_PROGRESS =
    "A payment for this campaign is in progress. Finish or discard it first.";

/** Validates `brief` against its package, and adds the package's current name and price. */
const priceBrief = (brief, adPackage) => {
    const errors = findPackageErrors(brief, adPackage);
    if (errors) throw new ValidationError(errors);
    return { ...brief, package_name: adPackage.name, ...calculatePrice(adPackage.ad_budget_cents) };
};

/** Locks a campaign that is unpaid and has no intent that could still be charged. */
const lockUnpaidCampaign = async (trx, campaignId, action) => {
    const campaign = await lockCampaign(trx, campaignId);
    assertAwaitingPayment(campaign, action);
    if (await findOpenPayment(trx, campaignId)) throw new ConflictError(PAYMENT_IN_PROGRESS);
    return campaign;
};

const assertBriefVersion = (campaign, expectedVersion) => {
    if (campaign.brief_version === expectedVersion) return;
    throw new ConflictError("This campaign was edited on another device. Check it and try again.");
};

/** Creates a campaign. A repeated `idempotencyKey` returns the campaign that it first created. */
export const saveBrief = async ({ db }, { userId, brief, idempotencyKey = null }) => {
    const adPackage = await findPackage(db, brief.package_id);
    const findEarlierCampaign = () =>
        idempotencyKey && findCampaignByIdempotencyKey(db, userId, idempotencyKey);

    // The package can be changed or retired between a request and its retry.
    let campaign = findPackageErrors(brief, adPackage) && (await findEarlierCampaign());
    // Repeats only when the random reference collides with an existing one.
    while (!campaign) {
        const fields = {
            ...priceBrief(brief, adPackage),
            user_id: userId,
            idempotency_key: idempotencyKey,
            reference: createReference(randomInt),
        };
        campaign = (await insertCampaign(db, fields)) ?? (await findEarlierCampaign());
    }
    return campaign;
};

export const reviseBrief = async (context, campaign, { brief_version, ...brief }) => {
    const { db } = context;
    const expectedVersion = brief_version ?? campaign.brief_version;
    assertAwaitingPayment(campaign, "edited");
    assertBriefVersion(campaign, expectedVersion);
    const pricedBrief = priceBrief(brief, await findPackage(db, brief.package_id));

    const openPayment = await findOpenPayment(db, campaign.id);
    if (openPayment?.status === "pending") throw new ConflictError(PAYMENT_IN_PROGRESS);
    if (openPayment) await closeAttemptOrThrow(context, openPayment.id);

    return db.transaction(async (trx) => {
        assertBriefVersion(await lockUnpaidCampaign(trx, campaign.id, "edited"), expectedVersion);
        return updateCampaign(trx, campaign.id, {
            ...pricedBrief,
            brief_version: expectedVersion + 1,
        });
    });
};

export const cancelUnpaidCampaign = async (context, campaignId) => {
    const openPayment = await findOpenPayment(context.db, campaignId);
    if (openPayment) await closeAttemptOrThrow(context, openPayment.id);

    return context.db.transaction(async (trx) => {
        const campaign = await lockUnpaidCampaign(trx, campaignId, "cancelled");
        return changeCampaignStatus(trx, campaign, {
            toStatus: "cancelled",
            actor: "artist",
            authorId: campaign.user_id,
            text: "Cancelled before payment.",
        });
    });
};
