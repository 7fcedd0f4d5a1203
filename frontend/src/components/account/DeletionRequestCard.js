import { formatDate } from "@cuebrief/domain/dates";
import { useNavigation } from "@react-navigation/native";
import { Divider } from "react-native-paper";
import { useToast } from "../../context/ToastContext";
import { useCompleteDeletion } from "../../hooks/account";
import { useDisclosure } from "../../hooks/useDisclosure";
import ActionButton from "../common/ActionButton";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import ButtonRow from "../layout/ButtonRow";
import ListRow from "../layout/ListRow";
import SectionCard from "../layout/SectionCard";
import PersonHeading from "./PersonHeading";

const BLOCKED_CHIP = { label: "On hold", icon: "pause-circle-outline", tone: "warning" };
const READY_CHIP = { label: "Ready", icon: "check-circle-outline", tone: "success" };

const BlockerRow = ({ blocker: { message, campaign_id, campaign_title } }) => {
    const navigation = useNavigation();
    const openCampaign = () => navigation.navigate("StaffCampaign", { id: campaign_id });

    return (
        <ListRow
            title={message}
            description={campaign_title}
            onPress={campaign_id && openCampaign}
        />
    );
};

const DeletionRequestCard = ({ request }) => {
    const { id, display_name, email, deletion_requested_at, blockers } = request;
    const showToast = useToast();
    const dialog = useDisclosure();
    const deletion = useCompleteDeletion(id, { onSuccess: () => showToast("Account deleted.") });
    const isBlocked = blockers.length > 0;

    return (
        <SectionCard>
            <PersonHeading
                name={display_name}
                description={`${email}\nRequested on ${formatDate(deletion_requested_at)}`}
                chip={isBlocked ? BLOCKED_CHIP : READY_CHIP}
            />
            <Divider />
            {blockers.map((blocker) => (
                <BlockerRow key={blocker.message} blocker={blocker} />
            ))}
            {!isBlocked && (
                <ButtonRow>
                    <ActionButton
                        mode="outlined"
                        label="Delete account"
                        isDestructive
                        needsConnection
                        onPress={dialog.open}
                    />
                </ButtonRow>
            )}
            {dialog.isOpen && (
                <ConfirmDialog
                    title="Delete this account?"
                    message={`This signs out ${email} and erases their profile and their campaigns' briefs, artwork, messages and reports. Payment records and receipts stay. It can't be undone.`}
                    submitLabel="Delete for good"
                    isDestructive
                    mutation={deletion}
                    onClose={dialog.close}
                />
            )}
        </SectionCard>
    );
};

export default DeletionRequestCard;
