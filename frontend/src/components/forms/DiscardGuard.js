import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import SubmitDialog from "../dialogs/SubmitDialog";

/** While `isEnabled`, asks before the screen is closed. */
const DiscardGuard = ({ isEnabled, title, message }) => {
    const navigation = useNavigation();
    const [pendingAction, setPendingAction] = useState(null);
    usePreventRemove(isEnabled, ({ data }) => setPendingAction(data.action));
    if (!pendingAction) return null;

    const closeDialog = () => setPendingAction(null);
    return (
        <SubmitDialog
            title={title}
            message={message}
            submitLabel="Discard"
            cancelLabel="Keep going"
            isDestructive
            needsConnection={false}
            onSubmit={() => navigation.dispatch(pendingAction)}
            onClose={closeDialog}
        />
    );
};

export default DiscardGuard;
