import { QUEUE_VIEW_LABELS } from "@cuebrief/domain/queue";
import ActionButton from "../../components/common/ActionButton";
import ChipGroup from "../../components/common/ChipGroup";
import EmptyState from "../../components/feedback/EmptyState";
import Screen from "../../components/layout/Screen";
import SplitView from "../../components/layout/SplitView";
import ConversationPane from "../../components/messages/ConversationPane";
import ConversationRow from "../../components/messages/ConversationRow";
import EmptyInbox from "../../components/messages/EmptyInbox";
import { useSession } from "../../context/SessionContext";
import { useConversations } from "../../hooks/messages";
import { useCampaignSelection } from "../../hooks/staff/useCampaignSelection";

const VIEW_OPTIONS = [
    { value: undefined, label: "All" },
    { value: "mine", label: QUEUE_VIEW_LABELS.mine },
    { value: "needs_reply", label: QUEUE_VIEW_LABELS.needs_reply },
    { value: "unread", label: "Unread" },
];

const Inbox = ({ navigation, route }) => {
    const { isStaff } = useSession();
    const view = route.params?.view;
    const { selectedId, openCampaign } = useCampaignSelection("Conversation");
    // Beside an open conversation the list polls too, so that the two agree.
    const conversations = useConversations({ view }, { isPolling: Boolean(selectedId) });

    return (
        <Screen
            title="Messages"
            query={conversations}
            actions={
                isStaff && (
                    <ActionButton
                        mode="text"
                        compact
                        label="Saved replies"
                        onPress={() => navigation.navigate("SavedReplies")}
                    />
                )
            }
        >
            <SplitView
                label="Conversations"
                query={conversations}
                hasNoRecords={conversations.data?.length === 0 && !view}
                filters={
                    isStaff && (
                        <ChipGroup
                            isScrollable
                            label="View"
                            options={VIEW_OPTIONS}
                            value={view}
                            onChange={(value) => navigation.setParams({ view: value })}
                        />
                    )
                }
                keyExtractor={(conversation) => conversation.campaign_id}
                renderItem={({ item }) => (
                    <ConversationRow
                        conversation={item}
                        isSelected={item.campaign_id === selectedId}
                        onOpen={openCampaign}
                    />
                )}
                emptyState={<EmptyInbox view={view} />}
                detail={selectedId && <ConversationPane campaignId={selectedId} />}
                placeholder={
                    <EmptyState
                        icon="forum-outline"
                        tone="neutral"
                        title="Choose a conversation"
                        message="Its messages open here."
                    />
                }
            />
        </Screen>
    );
};

export default Inbox;
