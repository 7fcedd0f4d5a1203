import { formatCount } from "@cuebrief/domain/numbers";
import { useNavigation } from "@react-navigation/native";
import { useSession } from "../../context/SessionContext";
import { useConversation } from "../../hooks/messages";
import ActionButton from "../common/ActionButton";

/** Returns the label for a thread that needs the reader's attention, else undefined. */
const getAlertLabel = ({ unread_count, awaiting_reply_since } = {}, isStaff) => {
    if (unread_count > 0) return formatCount(unread_count, "unread message");
    return isStaff && awaiting_reply_since ? "A message needs a reply" : undefined;
};

const ConversationButton = ({ campaign }) => {
    const navigation = useNavigation();
    const { isStaff } = useSession();
    const conversation = useConversation(campaign.id, { isPolling: true });
    const alertLabel = getAlertLabel(conversation.data, isStaff);

    return (
        <ActionButton
            mode={alertLabel ? "contained-tonal" : "outlined"}
            icon={alertLabel ? "message-badge-outline" : "message-text-outline"}
            label={alertLabel ?? (isStaff ? "Message the artist" : "Message the team")}
            onPress={() => navigation.navigate("Conversation", { id: campaign.id })}
        />
    );
};

export default ConversationButton;
