import Screen from "../../components/layout/Screen";
import ConversationView from "../../components/messages/ConversationView";

const Conversation = ({ route }) => (
    <ConversationView campaignId={route.params.id} Frame={Screen} />
);

export default Conversation;
