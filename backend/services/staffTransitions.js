import { formatCents } from "@cuebrief/domain/money";
import { isFullyRefunded } from "@cuebrief/domain/statuses";
import { ConflictError } from "../errors.js";
import { lockCampaign } from "../models/campaigns.js";
import { addTimelineNote, changeCampaignStatus } from "./timeline.js";

export const applyStaffTransition = ({ db }, campaignId, staffId, { to_status, note }) =>
    db.transaction(async (trx) => {
        const campaign = await lockCampaign(trx, campaignId);
        if (to_status === "active" && isFullyRefunded(campaign)) {
            throw new ConflictError("This campaign was refunded in full, so it can't go live.");
        }
        const updatedCampaign = await changeCampaignStatus(trx, campaign, {
            toStatus: to_status,
            actor: "staff",
            authorId: staffId,
            text: note,
            changes: to_status === "rejected" ? { refund_due_cents: campaign.total_cents } : {},
        });
        if (updatedCampaign.refund_owed_cents > 0) {
            const amount = formatCents(updatedCampaign.refund_owed_cents);
            await addTimelineNote(trx, campaignId, {
                text: `A refund of ${amount} is owed. The team will send it to the card that paid.`,
            });
        }
        return updatedCampaign;
    });
