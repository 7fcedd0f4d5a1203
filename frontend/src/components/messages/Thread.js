import { useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSession } from "../../context/SessionContext";
import { useOutbox } from "../../hooks/conversation/useOutbox";
import { useThread } from "../../hooks/conversation/useThread";
import { sharedStyles } from "../../theme/sharedStyles";
import { colors, spacing } from "../../theme/tokens";
import EmptyState from "../feedback/EmptyState";
import Notice from "../feedback/Notice";
import Composer from "./Composer";
import MessageList from "./MessageList";

const EMPTY_TEXTS_BY_ROLE = {
    artist: {
        title: "Ask the team anything about this campaign",
        message: "A person reads every message and replies here.",
    },
    staff: {
        title: "No messages yet",
        message: "Write to the artist about this campaign. They read and reply here.",
    },
};

// Scrollable, so that it fits above the keyboard and a tap on it dismisses the keyboard.
const EmptyThread = () => (
    <ScrollView contentContainerStyle={styles.emptyContent}>
        <EmptyState icon="forum-outline" {...EMPTY_TEXTS_BY_ROLE[useSession().user.role]} />
    </ScrollView>
);

/** A conversation's messages and its composer. */
const Thread = ({ conversation, latestPage }) => {
    const campaignId = conversation.campaign_id;
    const thread = useThread(campaignId, latestPage);
    const outbox = useOutbox(campaignId, thread.messages);
    const listRef = useRef(null);
    if (!outbox.isLoaded) return null;

    const sendText = (body) => {
        outbox.sendText(body);
        listRef.current?.scrollToNewest();
    };

    return (
        <>
            {thread.messages.length + outbox.entries.length === 0 ? (
                <EmptyThread />
            ) : (
                <MessageList
                    ref={listRef}
                    campaignId={campaignId}
                    thread={thread}
                    outbox={outbox}
                />
            )}
            <View style={styles.footer}>
                <View style={[sharedStyles.contentColumn, styles.footerContent]}>
                    {conversation.is_owner_deleted ? (
                        <Notice tone="neutral" message="This artist's account was deleted." />
                    ) : (
                        <Composer conversation={conversation} onSend={sendText} />
                    )}
                </View>
            </View>
        </>
    );
};

export default Thread;

const styles = StyleSheet.create({
    emptyContent: { flexGrow: 1 },
    footer: { backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: 1 },
    footerContent: { paddingBottom: spacing.sm, paddingTop: spacing.sm + spacing.xs },
});
