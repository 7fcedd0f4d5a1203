import { Text } from "react-native-paper";
import { useSession } from "../../context/SessionContext";
import { useDisclosure } from "../../hooks/useDisclosure";
import ActionButton from "../common/ActionButton";
import ModalDialog from "../dialogs/ModalDialog";
import ListRow from "../layout/ListRow";

// ConfirmDialog is not used, because it needs a connection and signing out does not.
const SignOutRow = () => {
    const { signOut } = useSession();
    const dialog = useDisclosure();

    return (
        <>
            <ListRow icon="logout" title="Sign out" onPress={dialog.open} />
            {dialog.isOpen && (
                <ModalDialog
                    title="Sign out?"
                    onClose={dialog.close}
                    actions={[
                        <ActionButton
                            key="cancel"
                            mode="outlined"
                            label="Cancel"
                            onPress={dialog.close}
                        />,
                        <ActionButton key="submit" label="Sign out" onPress={signOut} />,
                    ]}
                >
                    <Text variant="bodyMedium">
                        Unsent drafts and messages on this device are removed. Everything that you
                        saved stays in your account.
                    </Text>
                </ModalDialog>
            )}
        </>
    );
};

export default SignOutRow;
