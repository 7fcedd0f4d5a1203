import { hasOpenRequest } from "@cuebrief/domain/nextStep";
import { LIVE_STATUSES } from "@cuebrief/domain/statuses";
import { Fragment, useState } from "react";
import { Divider } from "react-native-paper";
import { useSession } from "../../context/SessionContext";
import { useRequests } from "../../hooks/requests";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import OfflineHint from "../feedback/OfflineHint";
import QueryState from "../feedback/QueryState";
import ShowMoreButton from "../feedback/ShowMoreButton";
import ButtonRow from "../layout/ButtonRow";
import SectionCard from "../layout/SectionCard";
import DecisionDialog from "./DecisionDialog";
import RequestDialog from "./RequestDialog";
import RequestItem from "./RequestItem";

const RequestButtons = ({ requests = [], onPress }) => (
    <>
        {requests.length === 0 && (
            <Caption variant="bodyMedium">
                Wrong link, or a change of plan? A paid brief can't be edited, so ask the team.
            </Caption>
        )}
        <ButtonRow>
            <ActionButton
                mode="outlined"
                label="Ask for a change"
                needsConnection
                onPress={() => onPress("change")}
            />
            {!hasOpenRequest(requests, "stop") && (
                <ActionButton
                    mode="outlined"
                    label="Ask to stop"
                    isDestructive
                    needsConnection
                    onPress={() => onPress("stop")}
                />
            )}
        </ButtonRow>
        <OfflineHint action="send a request" />
    </>
);

/** A campaign's change and stop requests. The artist makes them here, and staff decide them. */
const RequestsCard = ({ campaign }) => {
    const { isStaff } = useSession();
    const requests = useRequests(campaign);
    // Held here, so that a dialog keeps its text when a poll removes the button that opened it.
    const [newRequestKind, setNewRequestKind] = useState(null);
    const [decision, setDecision] = useState(null);

    const canRequest = !isStaff && LIVE_STATUSES.includes(campaign.status);
    const hasContent = requests.data ? requests.data.length > 0 : requests.isError;
    if (!canRequest && !hasContent && !newRequestKind) return null;

    return (
        <SectionCard title="Requests">
            <QueryState query={requests} isInline>
                {(rows) =>
                    rows.map((request, index) => (
                        <Fragment key={request.id}>
                            {index > 0 && <Divider />}
                            <RequestItem
                                request={request}
                                onDecide={isStaff ? setDecision : undefined}
                            />
                        </Fragment>
                    ))
                }
            </QueryState>
            <ShowMoreButton query={requests} />
            {canRequest && <RequestButtons requests={requests.data} onPress={setNewRequestKind} />}
            {newRequestKind && (
                <RequestDialog
                    campaign={campaign}
                    kind={newRequestKind}
                    onClose={() => setNewRequestKind(null)}
                />
            )}
            {decision && (
                <DecisionDialog
                    campaign={campaign}
                    {...decision}
                    onClose={() => setDecision(null)}
                />
            )}
        </SectionCard>
    );
};

export default RequestsCard;
