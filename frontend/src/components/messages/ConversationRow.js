import { formatRecentTime } from "@cuebrief/domain/dates";
import { QUEUE_VIEW_LABELS } from "@cuebrief/domain/queue";
import { memo } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useSession } from "../../context/SessionContext";
import { sharedStyles } from "../../theme/sharedStyles";
import CampaignRow, { AssigneeLabel } from "../campaigns/CampaignRow";
import TintedChip from "../common/TintedChip";

const describeLastMessage = ({ sender_id, sender_role, sender_name, excerpt }, user) => {
    const text = excerpt.replace(/\s+/g, " ");
    if (sender_id === user.id) return `You: ${text}`;
    // The row already names the artist.
    return sender_role === "artist" ? text : `${sender_name}: ${text}`;
};

const ConversationRow = ({ conversation, isSelected, onOpen }) => {
    const { user, isStaff } = useSession();
    const { unread_count, assignee_name } = conversation;
    const isUnread = unread_count > 0;
    const needsReply = isStaff && Boolean(conversation.awaiting_reply_since);

    return (
        <CampaignRow
            destination={conversation.destination}
            title={conversation.campaign_title}
            subtitle={isStaff ? conversation.owner_name : conversation.reference}
            time={formatRecentTime(conversation.last_message_at)}
            isSelected={isSelected}
            onPress={() => onOpen(conversation.campaign_id)}
        >
            <Text
                variant="bodyMedium"
                numberOfLines={2}
                style={!isUnread && sharedStyles.mutedText}
            >
                {describeLastMessage(conversation.last_message, user)}
            </Text>
            {(isUnread || needsReply || Boolean(assignee_name)) && (
                <View style={sharedStyles.wrappingRow}>
                    {isUnread && (
                        <TintedChip
                            tone="accent"
                            icon="message-badge-outline"
                            label={`${unread_count} unread`}
                        />
                    )}
                    {needsReply && (
                        <TintedChip
                            tone="warning"
                            icon="reply-outline"
                            label={QUEUE_VIEW_LABELS.needs_reply}
                        />
                    )}
                    <AssigneeLabel name={assignee_name} />
                </View>
            )}
        </CampaignRow>
    );
};

export default memo(ConversationRow);
