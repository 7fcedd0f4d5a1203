import { StyleSheet, View } from "react-native";
import { useDisclosure } from "../../hooks/useDisclosure";
import { sharedStyles } from "../../theme/sharedStyles";
import { spacing } from "../../theme/tokens";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import SubmitDialog from "../dialogs/SubmitDialog";
import Bubble from "./Bubble";
import { threadStyles } from "./threadStyles";

const FailureControls = ({ failure, onRetry, onDiscard }) => {
    const discardDialog = useDisclosure();

    return (
        <>
            <Caption role="alert" style={[threadStyles.outgoingCaption, sharedStyles.errorText]}>
                Not sent. {failure}
            </Caption>
            <View style={[sharedStyles.wrappingRow, styles.actions]}>
                <ActionButton mode="text" label="Discard" onPress={discardDialog.open} />
                <ActionButton mode="outlined" label="Retry" needsConnection onPress={onRetry} />
            </View>
            {discardDialog.isOpen && (
                <SubmitDialog
                    title="Discard this message?"
                    message="Its text is deleted from this device."
                    submitLabel="Discard message"
                    cancelLabel="Keep it"
                    isDestructive
                    needsConnection={false}
                    onSubmit={onDiscard}
                    onClose={discardDialog.close}
                />
            )}
        </>
    );
};

/** An `entry` of `outbox`: a message that is on its way, or one that failed. */
const UnsentMessage = ({ entry, outbox }) => (
    <View style={[threadStyles.row, styles.row]}>
        <Bubble body={entry.body} kind={entry.isSending ? "outgoing" : "failed"} />
        {entry.isSending ? (
            <Caption style={threadStyles.outgoingCaption}>Sending…</Caption>
        ) : (
            <FailureControls
                failure={entry.failure}
                onRetry={() => outbox.sendEntry(entry)}
                onDiscard={() => outbox.removeEntry(entry)}
            />
        )}
    </View>
);

export default UnsentMessage;

const styles = StyleSheet.create({
    row: { marginTop: spacing.sm },
    actions: { justifyContent: "flex-end" },
});
