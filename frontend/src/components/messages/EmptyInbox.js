import { useNavigation } from "@react-navigation/native";
import { useSession } from "../../context/SessionContext";
import ActionButton from "../common/ActionButton";
import EmptyState from "../feedback/EmptyState";

const STAFF_TEXTS_BY_VIEW = {
    all: {
        title: "No messages yet",
        message: "Artists' questions about their campaigns arrive here.",
    },
    needs_reply: { title: "Nobody is waiting", message: "Every artist's message has a reply." },
    unread: { title: "Nothing unread", message: "The team has read every message." },
    mine: { title: "None for you", message: "Messages about campaigns assigned to you show here." },
};

const EmptyInbox = ({ view = "all" }) => {
    const navigation = useNavigation();
    const { isStaff } = useSession();
    if (isStaff) return <EmptyState icon="forum-outline" {...STAFF_TEXTS_BY_VIEW[view]} />;

    return (
        <EmptyState
            icon="forum-outline"
            title="No messages yet"
            message="Each campaign has its own conversation. Open a campaign to message the team."
        >
            <ActionButton
                label="Go to campaigns"
                onPress={() => navigation.navigate("Campaigns")}
            />
        </EmptyState>
    );
};

export default EmptyInbox;
