import { useSession } from "../../context/SessionContext";
import { useDisclosure } from "../../hooks/useDisclosure";
import SubmitDialog from "../dialogs/SubmitDialog";
import ListRow from "../layout/ListRow";

const SignOutRow = () => {
    const { signOut } = useSession();
    const dialog = useDisclosure();

    return (
        <>
            <ListRow icon="logout" title="Sign out" onPress={dialog.open} />
            {dialog.isOpen && (
                <SubmitDialog
                    title="Sign out?"
                    message="Unsent drafts and messages on this device are removed. Everything that you saved stays in your account."
                    submitLabel="Sign out"
                    needsConnection={false}
                    onSubmit={signOut}
                    onClose={dialog.close}
                />
            )}
        </>
    );
};

export default SignOutRow;
