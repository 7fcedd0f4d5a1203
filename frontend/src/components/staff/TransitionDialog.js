import { api } from "../../api/client";
import Notice from "../feedback/Notice";
import OutcomeDialog from "./OutcomeDialog";
import UnspentBudgetDialog from "./UnspentBudgetDialog";

/** OutcomeDialog's texts, by the status that the campaign moves to. */
export const TRANSITION_PROMPTS = {
    in_review: {
        title: "Start the review",
        message: "The campaign moves to In review. Next you go live or reject it.",
        submitLabel: "Start review",
        suggestedNote: "Thanks for your brief. We're checking your link and audience now.",
    },
    active: {
        title: "Go live?",
        message:
            "Do this once the ads are running. The campaign becomes Active, and day 1 starts now.",
        submitLabel: "Go live",
        suggestedNote: "Your ads are live. We'll publish a report here as results come in.",
    },
    rejected: {
        title: "Reject this campaign?",
        message: "The artist is owed their whole payment back. This can't be undone.",
        submitLabel: "Reject",
        isDestructive: true,
    },
    completed: {
        title: "Complete this campaign?",
        message: "Do this once the ads are off. It can't be undone.",
        submitLabel: "Complete",
        suggestedNote: "Your campaign has finished. Thanks for promoting with us.",
    },
};

const TransitionDialog = ({ campaign, toStatus, onClose }) => {
    const Dialog = toStatus === "completed" ? UnspentBudgetDialog : OutcomeDialog;

    return (
        <Dialog
            {...TRANSITION_PROMPTS[toStatus]}
            campaign={campaign}
            sendRequest={(values) =>
                api.post(`/staff/campaigns/${campaign.id}/transition`, {
                    ...values,
                    to_status: toStatus,
                })
            }
            onClose={onClose}
        >
            {campaign.requests_since && (
                <Notice
                    tone="warning"
                    message={`The artist asked ${campaign.has_stop_request ? "to stop" : "for a change"} and has no answer yet. Decide that request first.`}
                />
            )}
        </Dialog>
    );
};

export default TransitionDialog;
