import { ALREADY_CHARGED_MESSAGE, isClosedUnpaid } from "@cuebrief/domain/payments";
import { useToast } from "../../context/ToastContext";
import { useAbandonPayment } from "../../hooks/payments";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useIsWide } from "../../hooks/useIsWide";
import ActionButton from "../common/ActionButton";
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

            <OfflineHint action="resume or discard the payment" />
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
