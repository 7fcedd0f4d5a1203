import { formatDate } from "@cuebrief/domain/dates";
import { describeStatusAge } from "@cuebrief/domain/queue";
import { getPlannedEndDate } from "@cuebrief/domain/schedule";
import { Divider } from "react-native-paper";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useIsOnline } from "../../hooks/useIsOnline";
import CampaignSummary from "../campaigns/CampaignSummary";
import ListRow from "../layout/ListRow";
import AssigneeDialog from "./AssigneeDialog";
import QueueFlags from "./QueueFlags";
import StaffActions from "./StaffActions";

const describeDates = (campaign) =>
    campaign.status === "active"
        ? `Planned end: ${formatDate(getPlannedEndDate(campaign))}`
        : `In this status since ${formatDate(campaign.status_changed_at)}`;

const StaffSummary = ({ campaign }) => {
    const isOnline = useIsOnline();
    const assigneeDialog = useDisclosure();

    return (
        <CampaignSummary campaign={campaign}>
            <QueueFlags entry={campaign} />
            <Divider />
            <ListRow
                icon="account-music-outline"
                tone="neutral"
                title={campaign.owner_name}
                description={campaign.owner_email}
            />
            <ListRow
                icon="clock-outline"
                tone="neutral"
                title={describeStatusAge(campaign)}
                description={describeDates(campaign)}
            />
            <ListRow
                icon="account-check-outline"
                title={
                    campaign.assignee_name ? `Assigned to ${campaign.assignee_name}` : "Unassigned"
                }
                description={!campaign.assignee_name && "Choose who runs this campaign"}
                disabled={!isOnline}
                onPress={assigneeDialog.open}
            />
            <StaffActions campaign={campaign} />
            {assigneeDialog.isOpen && (
                <AssigneeDialog campaign={campaign} onClose={assigneeDialog.close} />
            )}
        </CampaignSummary>
    );
};

export default StaffSummary;
