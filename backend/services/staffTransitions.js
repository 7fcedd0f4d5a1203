import { formatCents } from "@cuebrief/domain/money";
import { getDefaultRefundDue, isRefundDueEditable } from "@cuebrief/domain/refundDue";
import { isFullyRefunded, LIVE_STATUSES } from "@cuebrief/domain/statuses";
import { ConflictError, ValidationError } from "../errors.js";
import { closeOpenRequests } from "../models/campaignRequests.js";
import { lockCampaign, updateCampaign } from "../models/campaigns.js";
import { enqueueJob } from "../models/jobs.js";
import { getBudgetSummary } from "./reports/counting.js";
import { addTimelineNote, changeCampaignStatus } from "./timeline.js";

const NO_REFUND_OWED = "No further refund is owed.";

const describeRefundOwed = ({ refund_owed_cents }) =>
    refund_owed_cents > 0
        ? `A refund of ${formatCents(refund_owed_cents)} is owed. The team will send it to the card that paid.`
        : null;

const assertRefundWithinTotal = ({ total_cents }, refundDueCents) => {
    if (refundDueCents <= total_cents) return;
    throw new ValidationError({
        refund_due_cents: `The refund can't be more than the ${formatCents(total_cents)} paid.`,
    });
};

const changeStatusAsStaff = (trx, campaign, transition) =>
    changeCampaignStatus(trx, campaign, { ...transition, actor: "staff" });

/** Rejects or completes a locked `campaign`. `transition.changes` must set refund_due_cents. */
const finishCampaign = async (trx, campaign, transition) => {
    assertRefundWithinTotal(campaign, transition.changes.refund_due_cents);
    const finishedCampaign = await changeStatusAsStaff(trx, campaign, transition);
    await closeOpenRequests(trx, campaign.id);

    const refundText = describeRefundOwed(finishedCampaign);
    if (refundText || finishedCampaign.status === "rejected") {
        await addTimelineNote(trx, campaign.id, { text: refundText ?? NO_REFUND_OWED });
    }
    return finishedCampaign;
};

const enqueueStatusNotice = (trx, campaign, note) =>
    enqueueJob(trx, "sendStatusNotice", {
        campaignId: campaign.id,
        outcome: campaign.stopped_by_request ? "stopped" : campaign.status,
        note,
        refundText: describeRefundOwed(campaign),
    });

export const applyStaffTransition = ({ db }, campaignId, staffId, body) =>
    db.transaction(async (trx) => {
        const { to_status, note, refund_due_cents = 0 } = body;
        const campaign = await lockCampaign(trx, campaignId);
        if (to_status === "active" && isFullyRefunded(campaign)) {
            throw new ConflictError("This campaign was refunded in full, so it can't go live.");
        }
        const transition = { toStatus: to_status, authorId: staffId, text: note };
        const changes = {
            refund_due_cents: to_status === "rejected" ? campaign.total_cents : refund_due_cents,
        };
        const updatedCampaign = LIVE_STATUSES.includes(to_status)
            ? await changeStatusAsStaff(trx, campaign, transition)
            : await finishCampaign(trx, campaign, { ...transition, changes });
        await enqueueStatusNotice(trx, updatedCampaign, note);
        return updatedCampaign;
    });

/** Carries out an accepted stop request. `campaign` must be live, and locked in `trx`. */
export const stopCampaign = async (trx, campaign, staffId, { note, refund_due_cents }) => {
    const refundDueCents =
        refund_due_cents ?? getDefaultRefundDue(campaign, await getBudgetSummary(trx, campaign));
    // No transition leads from paid straight to rejected.
    const reviewedCampaign =
        campaign.status === "paid"
            ? await changeStatusAsStaff(trx, campaign, {
                  toStatus: "in_review",
                  authorId: staffId,
                  text: "The team reviewed the request to stop.",
              })
            : campaign;
    const stoppedCampaign = await finishCampaign(trx, reviewedCampaign, {
        toStatus: campaign.work_started ? "completed" : "rejected",
        authorId: staffId,
        text: note,
        changes: { stopped_by_request: true, refund_due_cents: refundDueCents },
    });
    await enqueueStatusNotice(trx, stoppedCampaign, note);
};

export const correctRefundDue = ({ db }, campaignId, staffId, { refund_due_cents, note }) =>
    db.transaction(async (trx) => {
        const campaign = await lockCampaign(trx, campaignId);
        if (!isRefundDueEditable(campaign)) {
            throw new ConflictError(
                "Only a completed or stopped campaign's refund can be changed.",
            );
        }
        assertRefundWithinTotal(campaign, refund_due_cents);
        const updatedCampaign = await updateCampaign(trx, campaignId, { refund_due_cents });
        // An unchanged amount, as in a retry, needs no note or mail.
        if (updatedCampaign.refund_owed_cents === campaign.refund_owed_cents) {
            return updatedCampaign;
        }

        const refundText = describeRefundOwed(updatedCampaign) ?? NO_REFUND_OWED;
        const text = `The refund was changed. ${refundText}\n${note}`;
        await addTimelineNote(trx, campaignId, { text, authorId: staffId });
        await enqueueJob(trx, "sendRefundChangeNotice", { campaignId, note, refundText });
        return updatedCampaign;
    });
