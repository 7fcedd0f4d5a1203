import { listDeletionBlockers } from "@cuebrief/domain/deletion";
import { isAwaitingPayment } from "@cuebrief/domain/statuses";
import { subHours } from "date-fns/subHours";
import { ConflictError } from "../errors.js";
import { listCampaignSettlements } from "../models/campaignSettlements.js";
import { lockOwnedCampaigns, unassignCampaigns } from "../models/campaigns.js";
import { eraseContent, eraseProfile, listUserIdsDeletedSince } from "../models/erasure.js";
import { enqueueJobPerUser, removeJobsForRecords } from "../models/jobs.js";
import { listOwnedReportIds } from "../models/reports.js";
import { listActiveAdmins, listDeletionRequests, lockUser, updateUser } from "../models/users.js";
import { ACCOUNT_CODE_PURPOSES, revokeCodes } from "./codes.js";
import { changeCampaignStatus } from "./timeline.js";

// Spans at least two runs of the hourly cleanup job.
const REPEAT_ERASURE_HOURS = 3;

export const markForDeletion = ({ db }, userId) =>
    db.transaction(async (trx) => {
        const user = await lockUser(trx, { id: userId });
        if (user.deletion_requested_at) return user;
        await enqueueJobPerUser(trx, await listActiveAdmins(trx), "sendDeletionRequestNotice");
        return updateUser(trx, userId, { deletion_requested_at: trx.fn.now() });
    });

export const listRequestsWithBlockers = async ({ db }, page) => {
    const { rows: users, nextCursor } = await listDeletionRequests(db, page);
    const userIds = users.map(({ id }) => id);
    const campaigns = await listCampaignSettlements(db, userIds);
    const rows = users.map((user) => ({
        ...user,
        blockers: listDeletionBlockers(user, campaigns),
    }));
    return { rows, nextCursor };
};

const assertNoBlockers = async (trx, user) => {
    const blockers = listDeletionBlockers(user, await listCampaignSettlements(trx, [user.id]));
    if (blockers.length === 0) return;
    const reasons = blockers.map(({ message }) => message).join(" ");
    throw new ConflictError(`This account can't be deleted yet. ${reasons}`);
};

// A Pay request that is waiting for the campaign's lock is then refused.
const cancelUnpaidCampaigns = async (trx, campaigns) => {
    for (const campaign of campaigns.filter(isAwaitingPayment)) {
        await changeCampaignStatus(trx, campaign, {
            toStatus: "cancelled",
            actor: "artist",
            text: "",
        });
    }
};

export const deleteAccount = ({ db }, userId) =>
    db.transaction(async (trx) => {
        const user = await lockUser(trx, { id: userId });
        if (!user.deletion_requested_at) {
            throw new ConflictError("This account has no open deletion request.");
        }
        const campaigns = await lockOwnedCampaigns(trx, userId);
        // Before the check: updating the unique email blocks inserts that refer to this user.
        await eraseProfile(trx, userId);
        await assertNoBlockers(trx, user);

        await cancelUnpaidCampaigns(trx, campaigns);
        if (user.role === "staff") await unassignCampaigns(trx, userId);
        await revokeCodes(trx, user.email, ACCOUNT_CODE_PURPOSES);
        const campaignIds = campaigns.map(({ id }) => id);
        const reportIds = await listOwnedReportIds(trx, userId);
        await removeJobsForRecords(trx, [userId, ...campaignIds, ...reportIds]);
        await eraseContent(trx, userId);
    });

/** Erases what a request, such as a slow upload, wrote after its account was deleted. */
export const repeatRecentErasures = async (db) => {
    const startTime = subHours(new Date(), REPEAT_ERASURE_HOURS);
    for (const userId of await listUserIdsDeletedSince(db, startTime)) {
        await db.transaction(async (trx) => {
            await eraseProfile(trx, userId);
            await lockOwnedCampaigns(trx, userId);
            await eraseContent(trx, userId);
        });
    }
};
