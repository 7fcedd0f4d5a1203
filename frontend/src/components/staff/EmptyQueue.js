import { STARTING_SOON_DAYS } from "@cuebrief/domain/queue";
import ActionButton from "../common/ActionButton";
import EmptyState from "../feedback/EmptyState";

const MESSAGES_BY_VIEW = {
    mine: "No unfinished campaign is assigned to you.",
    needs_reply: "Every message has an answer.",
    requests: "No artist is waiting for a change or a stop.",
    report_due: "No active campaign is due a report.",
    starting_soon: `No campaign is due to start in the next ${STARTING_SOON_DAYS} days.`,
    past_end: "No campaign is running past its planned end.",
    refund_owed: "No refund is waiting to be sent.",
};

const describeEmptyQueue = ({ view, status, searchText }) => {
    if (searchText) {
        return {
            icon: "magnify",
            tone: "neutral",
            title: "No matches",
            message: "Try a title, artist, release, email address or reference.",
        };
    }
    if (view) {
        return {
            icon: "check-circle-outline",
            tone: "success",
            title: "Nothing waiting",
            message: MESSAGES_BY_VIEW[view],
        };
    }
    return {
        icon: "tray-full",
        title: status ? "Nothing here" : "No campaigns yet",
        message: status
            ? "No campaign has this status."
            : "Artists' campaigns appear here, paid ones first.",
    };
};

const EmptyQueue = ({ onClearFilter, ...filter }) => (
    <EmptyState {...describeEmptyQueue(filter)}>
        {Boolean(filter.view || filter.status) && (
            <ActionButton
                mode="outlined"
                label={filter.searchText ? "Search all campaigns" : "Show all campaigns"}
                onPress={onClearFilter}
            />
        )}
    </EmptyState>
);

export default EmptyQueue;
