import { Text } from "react-native-paper";
import { useDisclosure } from "../../hooks/useDisclosure";
import ActionButton from "../common/ActionButton";
import ModalDialog from "../dialogs/ModalDialog";
import Notice from "../feedback/Notice";

const RestoredDraftNotice = ({ onStartOver }) => {
    const dialog = useDisclosure();

    return (
        <Notice icon="history" message="We restored your unsent draft.">
            <ActionButton mode="outlined" label="Start over" onPress={dialog.open} />
            {dialog.isOpen && (
                <ModalDialog
                    title="Discard this draft?"
                    onClose={dialog.close}
                    actions={[
                        <ActionButton
                            key="keep"
                            mode="outlined"
                            label="Keep it"
                            onPress={dialog.close}
                        />,
                        <ActionButton
                            key="discard"
                            isDestructive
                            label="Discard"
                            onPress={onStartOver}
                        />,
                    ]}
                >
                    <Text variant="bodyMedium">What you entered and didn't save will be lost.</Text>
                </ModalDialog>
            )}
        </Notice>
    );
};

export default RestoredDraftNotice;
