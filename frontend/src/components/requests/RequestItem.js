import { formatRecentTime } from "@cuebrief/domain/dates";
import { REQUEST_KIND_LABELS } from "@cuebrief/domain/requests";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import LinkRow from "../campaigns/LinkRow";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import TintedChip from "../common/TintedChip";
import ButtonRow from "../layout/ButtonRow";
import DetailRow from "../layout/DetailRow";
import ListRow from "../layout/ListRow";

const APPEARANCES_BY_STATUS = {
    open: { label: "Waiting", icon: "clock-outline", tone: "warning" },
    accepted: { label: "Accepted", icon: "check-circle-outline", tone: "success" },
    declined: { label: "Declined", icon: "close-circle-outline", tone: "neutral" },
    closed: { label: "Closed", icon: "cancel", tone: "neutral" },
};

/** With `onDecide`, an open request has buttons that call it with `{ request, accept }`. */
const RequestItem = ({ request, onDecide }) => (
    <View style={sharedStyles.tightStack}>
        <ListRow
            title={REQUEST_KIND_LABELS[request.kind]}
            description={`Sent ${formatRecentTime(request.created_at)}`}
            trailing={<TintedChip {...APPEARANCES_BY_STATUS[request.status]} />}
        />
        <Text selectable variant="bodyMedium">
            {request.text}
        </Text>
        {request.content_url && !request.is_link_in_use && (
            <LinkRow
                label={request.status === "open" ? "Proposed link" : "Link not in use"}
                url={request.content_url}
            />
        )}
        <DetailRow isStacked label="The team's answer" value={request.decision_note} />
        {request.status === "closed" && (
            <Caption>The campaign ended before this was decided.</Caption>
        )}
        {request.status === "open" && onDecide && (
            <ButtonRow>
                <ActionButton
                    mode="outlined"
                    label="Decline"
                    needsConnection
                    onPress={() => onDecide({ request, accept: false })}
                />
                <ActionButton
                    mode="contained-tonal"
                    label="Accept"
                    needsConnection
                    onPress={() => onDecide({ request, accept: true })}
                />
            </ButtonRow>
        )}
    </View>
);

export default RequestItem;
