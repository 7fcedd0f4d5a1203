import { ALREADY_CHARGED_MESSAGE, isClosedUnpaid } from "@cuebrief/domain/payments";
import { View } from "react-native";
import { useToast } from "../../context/ToastContext";
import { useAbandonPayment } from "../../hooks/payments";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useIsWide } from "../../hooks/useIsWide";
import { sharedStyles } from "../../theme/sharedStyles";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import OfflineHint from "../feedback/OfflineHint";
import ButtonRow from "../layout/ButtonRow";

const PendingAttemptActions = ({ payment, onResume }) => {
    const showToast = useToast();
    const isWide = useIsWide();
    const dialog = useDisclosure();
    const abandonment = useAbandonPayment(payment.id, {
        onSuccess: (updatedPayment) => {
            if (!isClosedUnpaid(updatedPayment)) showToast(ALREADY_CHARGED_MESSAGE);
        },
    });

    return (
        <>
            <View style={isWide ? sharedStyles.row : sharedStyles.tightStack}>
                <Caption style={isWide ? sharedStyles.fill : sharedStyles.centeredText}>
                    A payment is in progress, so editing is paused.
                </Caption>
                <ButtonRow>
                    <ActionButton
                        compact={!isWide}
                        mode="outlined"
                        label="Discard attempt"
                        needsConnection
                        onPress={dialog.open}
                    />
                    <ActionButton
                        compact={!isWide}
                        label="Resume payment"
                        needsConnection
                        onPress={onResume}
                    />
                </ButtonRow>
            </View>
            <OfflineHint action="resume or discard it" />
            {dialog.isOpen && (
                <ConfirmDialog
                    title="Discard this attempt?"
                    message="This stops the payment on every device, unless it already went through. You can then edit the campaign or pay again."
                    submitLabel="Discard"
                    cancelLabel="Keep it"
                    isDestructive
                    mutation={abandonment}
                    onClose={dialog.close}
                />
            )}
        </>
    );
};

export default PendingAttemptActions;
