import { useMutation } from "@tanstack/react-query";
import { useDisclosure } from "../../hooks/useDisclosure";
import ActionButton from "../common/ActionButton";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import Notice from "../feedback/Notice";

const RestoredInputNotice = ({ onDiscard }) => {
    const dialog = useDisclosure();
    const discard = useMutation({ mutationFn: onDiscard });

    return (
        <Notice icon="history" message="This is what you typed earlier. It hasn't been saved yet.">
            <ActionButton mode="outlined" label="Discard changes" onPress={dialog.open} />
            {dialog.isOpen && (
                <ConfirmDialog
                    title="Discard your changes?"
                    message="What you typed and didn't save will be lost."
                    submitLabel="Discard"
                    isDestructive
                    mutation={discard}
                    onClose={dialog.close}
                />
            )}
        </Notice>
    );
};

export default RestoredInputNotice;
