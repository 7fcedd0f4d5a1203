import { formatCents } from "@cuebrief/domain/money";
import { isRefundDueEditable } from "@cuebrief/domain/refundDue";
import { isFullyRefunded, listNextStatuses } from "@cuebrief/domain/statuses";
import { useState } from "react";
import { api } from "../../api/client";
import { useDisclosure } from "../../hooks/useDisclosure";
import ActionButton from "../common/ActionButton";
import Notice from "../feedback/Notice";
import OfflineHint from "../feedback/OfflineHint";
import ButtonRow from "../layout/ButtonRow";
import ConversationButton from "../messages/ConversationButton";
import OutcomeDialog from "./OutcomeDialog";
import TransitionDialog, { TRANSITION_PROMPTS } from "./TransitionDialog";

/** The conversation, the allowed next statuses and, once it has ended, the campaign's refund. */
const StaffActions = ({ campaign }) => {
    // Held here, so that the dialog keeps its note when a colleague's change removes its button.
    const [toStatus, setToStatus] = useState(null);
    const refundDialog = useDisclosure();
    // Reversed, because a ButtonRow's main button is its last.
    const nextStatuses = listNextStatuses(campaign.status, "staff").reverse();

    return (
        <>
            {nextStatuses.length > 0 && isFullyRefunded(campaign) && (
                <Notice
                    tone="warning"
                    message="The payment was returned in full. Run no ads, and close this campaign."
                />
            )}
            {campaign.refund_owed_cents > 0 && (
                <Notice
                    tone="accent"
                    icon="cash-refund"
                    message={`Refund ${formatCents(campaign.refund_owed_cents)} in Stripe. It's recorded here as soon as Stripe reports it.`}
                />
            )}
            <ButtonRow>
                <ConversationButton campaign={campaign} />
                {isRefundDueEditable(campaign) && (
                    <ActionButton
                        mode="outlined"
                        label="Change refund"
                        needsConnection
                        onPress={refundDialog.open}
                    />
                )}
                {nextStatuses.map((status) => (
                    <ActionButton
                        key={status}
                        mode={status === "rejected" ? "outlined" : "contained"}
                        label={TRANSITION_PROMPTS[status].submitLabel}
                        isDestructive={status === "rejected"}
                        disabled={status === "active" && isFullyRefunded(campaign)}
                        needsConnection
                        onPress={() => setToStatus(status)}
                    />
                ))}
            </ButtonRow>
            <OfflineHint action="change this campaign" />
            {toStatus && (
                <TransitionDialog
                    campaign={campaign}
                    toStatus={toStatus}
                    onClose={() => setToStatus(null)}
                />
            )}
            {refundDialog.isOpen && (
                <OutcomeDialog
                    campaign={campaign}
                    title="Change the refund"
                    message="Enter the whole amount that the artist should get back, and say why it changed."
                    defaultRefundCents={campaign.refund_due_cents}
                    sendRequest={(values) =>
                        api.put(`/staff/campaigns/${campaign.id}/refund-due`, values)
                    }
                    onClose={refundDialog.close}
                />
            )}
        </>
    );
};

export default StaffActions;
