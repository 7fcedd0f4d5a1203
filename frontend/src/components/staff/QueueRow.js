import { describeStatusAge } from "@cuebrief/domain/queue";
import { memo } from "react";
import { View } from "react-native";
import { sharedStyles } from "../../theme/sharedStyles";
import CampaignRow, { AssigneeLabel } from "../campaigns/CampaignRow";
import StatusChips from "../campaigns/StatusChips";
import Caption from "../common/Caption";
import QueueFlags from "./QueueFlags";

const QueueRow = ({ entry, isSelected, isTabStop, onOpen }) => (
    <CampaignRow
        id={entry.id}
        destination={entry.destination}
        title={entry.title}
        subtitle={`${entry.reference} · ${entry.artist_name || entry.owner_name}`}
        isSelected={isSelected}
        tabIndex={isTabStop ? 0 : -1}
        onPress={() => onOpen(entry.id)}
    >
        <View style={sharedStyles.wrappingRow}>
            <StatusChips campaign={entry} />
            <Caption>{describeStatusAge(entry)}</Caption>
            <AssigneeLabel name={entry.assignee_name} />
        </View>
        <QueueFlags entry={entry} />
    </CampaignRow>
);

export default memo(QueueRow);
