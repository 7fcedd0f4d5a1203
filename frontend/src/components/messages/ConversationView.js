import { useSession } from "../../context/SessionContext";
import { useConversation, useLatestPage } from "../../hooks/messages";
import QueryState from "../feedback/QueryState";
import CampaignLink from "./CampaignLink";
import Thread from "./Thread";

const buildHeaderProps = (conversation, isStaff) => {
    if (!conversation) return { title: "Conversation" };
    return {
        title: conversation.campaign_title,
        subtitle: `${isStaff ? conversation.owner_name : "With the team"} · ${conversation.reference}`,
        actions: <CampaignLink campaignId={conversation.campaign_id} />,
    };
};

/** One campaign's conversation. `Frame` is Screen, or a component that takes the same props. */
const ConversationView = ({ campaignId, Frame }) => {
    const { isStaff } = useSession();
    const conversation = useConversation(campaignId);
    const latestPage = useLatestPage(campaignId);
    const combinedQuery = {
        data: conversation.data && latestPage.data,
        error: conversation.error ?? latestPage.error,
        refetch: () => Promise.all([conversation.refetch(), latestPage.refetch()]),
    };

    return (
        <Frame {...buildHeaderProps(conversation.data, isStaff)} query={latestPage}>
            <QueryState query={combinedQuery}>
                {() => (
                    <Thread
                        key={campaignId}
                        conversation={conversation.data}
                        latestPage={latestPage.data}
                    />
                )}
            </QueryState>
        </Frame>
    );
};

export default ConversationView;
