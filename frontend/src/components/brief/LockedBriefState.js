import { LIVE_STATUSES } from "@cuebrief/domain/statuses";
import { getStatusAppearance } from "../../theme/appearances";
import ActionButton from "../common/ActionButton";
import EmptyState from "../feedback/EmptyState";

const LockedBriefState = ({ campaign, onOpenDetail }) => {
    const statusLabel = getStatusAppearance(campaign).label.toLowerCase();
    const advice = LIVE_STATUSES.includes(campaign.status)
        ? "Open it to ask the team for a change."
        : "Open it and choose Run again to start from the same brief.";

    return (
        <EmptyState
            icon="lock-outline"
            tone="neutral"
            title="This brief is locked"
            message={`This campaign is ${statusLabel}, so it can't be edited. ${advice}`}
        >
            <ActionButton label="Open campaign" onPress={onOpenDetail} />
        </EmptyState>
    );
};

export default LockedBriefState;
