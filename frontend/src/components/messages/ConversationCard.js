import { formatRecentTime } from "@cuebrief/domain/dates";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSession } from "../../context/SessionContext";
import { sharedStyles } from "../../theme/sharedStyles";
import { colors, tones } from "../../theme/tokens";
import DestinationIcon from "../campaigns/DestinationIcon";
import Caption from "../common/Caption";
import TintedChip from "../common/TintedChip";
import PressableCard from "../layout/PressableCard";

const listChips = ({ unread_count, awaiting_reply_since, assignee_name }, isStaff) =>
    [
        unread_count > 0 && {
            tone: "accent",
            icon: "message-badge-outline",
            label: `${unread_count} unread`,
        },
        isStaff &&
            awaiting_reply_since && {
                tone: "warning",
                icon: "reply-outline",
                label: "Needs reply",
            },
        assignee_name && { icon: "account-outline", label: assignee_name },
    ].filter(Boolean);

const describeLastMessage = ({ sender_id, sender_role, sender_name, excerpt }, user) => {
    const text = excerpt.replace(/\s+/g, " ");
    if (sender_id === user.id) return `You: ${text}`;
    // The card already names the artist.
    return sender_role === "artist" ? text : `${sender_name}: ${text}`;
};

const ConversationCard = ({ conversation, isSelected, onOpen }) => {
    const { user, isStaff } = useSession();
    const chips = listChips(conversation, isStaff);

    return (
        <PressableCard
            aria-current={isSelected}
            onPress={() => onOpen(conversation.campaign_id)}
            style={isSelected && styles.selected}
        >
            <View style={sharedStyles.tightStack}>
                <View style={sharedStyles.spacedRow}>
                    <DestinationIcon destination={conversation.destination} size={40} />
                    <View style={sharedStyles.fill}>
                        <Text variant="titleMedium" numberOfLines={1}>
                            {conversation.campaign_title}
                        </Text>
                        <View style={sharedStyles.row}>
                            <Caption numberOfLines={1} style={sharedStyles.fill}>
                                {isStaff ? conversation.owner_name : conversation.reference}
                            </Caption>
                            <Caption>{formatRecentTime(conversation.last_message_at)}</Caption>
                        </View>
                    </View>
                </View>
                <Text
                    variant="bodyMedium"
                    numberOfLines={2}
                    style={conversation.unread_count === 0 && sharedStyles.mutedText}
                >
                    {describeLastMessage(conversation.last_message, user)}
                </Text>
                {chips.length > 0 && (
                    <View style={sharedStyles.wrappingRow}>
                        {chips.map((chip) => (
                            <TintedChip key={chip.icon} {...chip} />
                        ))}
                    </View>
                )}
            </View>
        </PressableCard>
    );
};

export default memo(ConversationCard);

const styles = StyleSheet.create({
    selected: { borderColor: colors.primary, backgroundColor: tones.primary.background },
});
