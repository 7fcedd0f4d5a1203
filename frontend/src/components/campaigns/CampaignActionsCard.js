import { isAwaitingPayment, LIVE_STATUSES } from "@cuebrief/domain/statuses";
import { useNavigation } from "@react-navigation/native";
import { useCancelCampaign } from "../../hooks/campaigns";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useIsOnline } from "../../hooks/useIsOnline";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import ListRow from "../layout/ListRow";
import SectionCard from "../layout/SectionCard";

const CampaignActionsCard = ({ campaign }) => {
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const cancelDialog = useDisclosure();
    const cancellation = useCancelCampaign(campaign.id);
    const isFinished = !isAwaitingPayment(campaign) && !LIVE_STATUSES.includes(campaign.status);

    const openCopy = (mode) => navigation.navigate("NewCampaign", { from: campaign.id, mode });

    return (
        <SectionCard>
            <ListRow
                icon="share-variant-outline"
                title="Promote on another platform"
                description="A new campaign from this brief"
                disabled={!isOnline}
                onPress={() => openCopy("platform")}
            />
            {(isFinished || campaign.work_started) && (
                <ListRow
                    icon="repeat"
                    title="Run again"
                    description="A new campaign with the same link"
                    disabled={!isOnline}
                    onPress={() => openCopy("again")}
                />
            )}
            {isAwaitingPayment(campaign) && (
                <ListRow
                    icon="cancel"
                    tone="danger"
                    title="Cancel campaign"
                    disabled={!isOnline}
                    onPress={cancelDialog.open}
                />
            )}
            {cancelDialog.isOpen && (
                <ConfirmDialog
                    title="Cancel this campaign?"
                    message="You won't be charged. A cancelled campaign can't be paid for or edited."
                    submitLabel="Cancel campaign"
                    cancelLabel="Keep it"
                    isDestructive
                    mutation={cancellation}
                    onClose={cancelDialog.close}
                />
            )}
        </SectionCard>
    );
};

export default CampaignActionsCard;
