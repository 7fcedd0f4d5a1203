import { useDisclosure } from "../../hooks/useDisclosure";
import { useIsOnline } from "../../hooks/useIsOnline";
import ListRow from "../layout/ListRow";
import SectionCard from "../layout/SectionCard";
import EmailDialog from "./EmailDialog";
import NameDialog from "./NameDialog";
import PasswordDialog from "./PasswordDialog";

const EditableRow = ({ EditDialog, ...rowProps }) => {
    const isOnline = useIsOnline();
    const dialog = useDisclosure();

    return (
        <>
            <ListRow disabled={!isOnline} onPress={dialog.open} {...rowProps} />
            {dialog.isOpen && <EditDialog onClose={dialog.close} />}
        </>
    );
};

const ProfileCard = ({ user }) => (
    <SectionCard title="Profile">
        <EditableRow
            icon="account-outline"
            title="Name"
            description={user.display_name}
            EditDialog={NameDialog}
        />
        <EditableRow
            icon="email-outline"
            title="Email"
            description={user.email}
            EditDialog={EmailDialog}
        />
        <EditableRow icon="lock-outline" title="Change password" EditDialog={PasswordDialog} />
    </SectionCard>
);

export default ProfileCard;
