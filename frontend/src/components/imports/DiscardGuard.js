import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { Text } from "react-native-paper";
import ActionButton from "../common/ActionButton";
import ModalDialog from "../dialogs/ModalDialog";

/** While `isEnabled`, asks before the screen is closed. */
const DiscardGuard = ({ isEnabled }) => {
    const navigation = useNavigation();
    const [pendingAction, setPendingAction] = useState(null);
    usePreventRemove(isEnabled, ({ data }) => setPendingAction(data.action));
    if (!pendingAction) return null;

    const closeDialog = () => setPendingAction(null);
    return (
        <ModalDialog
            title="Discard this import?"
            onClose={closeDialog}
            actions={[
                <ActionButton
                    key="keep"
                    mode="outlined"
                    label="Keep going"
                    onPress={closeDialog}
                />,
                <ActionButton
                    key="discard"
                    label="Discard"
                    isDestructive
                    onPress={() => navigation.dispatch(pendingAction)}
                />,
            ]}
        >
            <Text variant="bodyMedium">
                No drafts have been made yet, and your choices for this file won't be kept.
            </Text>
        </ModalDialog>
    );
};

export default DiscardGuard;
