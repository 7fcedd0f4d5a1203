import { isRefundDueEditable } from "@cuebrief/domain/refundDue";
import { isFullyRefunded, listNextStatuses } from "@cuebrief/domain/statuses";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { api } from "../../api/client";
import { useDisclosure } from "../../hooks/useDisclosure";
import { sharedStyles } from "../../theme/sharedStyles";
import ActionButton from "../common/ActionButton";
import Notice from "../feedback/Notice";
import OfflineHint from "../feedback/OfflineHint";
import ConversationButton from "../messages/ConversationButton";
import OutcomeDialog from "./OutcomeDialog";
import TransitionDialog, { TRANSITION_PROMPTS } from "./TransitionDialog";

/** The conversation, the allowed next statuses and, once it has ended, the campaign's refund. */
const StaffActions = ({ campaign }) => {
    // Held here, so that the dialog keeps its note when a colleague's change removes its button.
    const [toStatus, setToStatus] = useState(null);
    const refundDialog = useDisclosure();
    // Reversed, so that the main button comes last.
    const nextStatuses = listNextStatuses(campaign.status, "staff").reverse();

    return (
        <>
            {nextStatuses.length > 0 && isFullyRefunded(campaign) && (
                <Notice
                    tone="warning"
                    message="The payment was returned in full. Run no ads, and close this campaign."
                />
            )}
            <View style={sharedStyles.wrappingRow}>
                <View style={styles.buttonGroup}>
                    <ConversationButton campaign={campaign} />
                </View>
                {isRefundDueEditable(campaign) && (
                    <ActionButton
                        mode="outlined"
                        label="Change refund"
                        needsConnection
                        onPress={refundDialog.open}
                        style={styles.buttonGroup}
                    />
                )}
                {nextStatuses.length > 0 && (
                    <View style={[sharedStyles.row, styles.buttonGroup]}>
                        {nextStatuses.map((status) => (
                            <ActionButton
                                key={status}
                                mode={status === "rejected" ? "outlined" : "contained"}
                                label={TRANSITION_PROMPTS[status].submitLabel}
                                isDestructive={status === "rejected"}
                                disabled={status === "active" && isFullyRefunded(campaign)}
                                needsConnection
                                onPress={() => setToStatus(status)}
                                style={sharedStyles.fill}
                            />
                        ))}
                    </View>
                )}
            </View>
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

const styles = StyleSheet.create({
    buttonGroup: { flexGrow: 1, flexBasis: 240 },
});
