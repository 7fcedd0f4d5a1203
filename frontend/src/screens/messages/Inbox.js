import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import ActionButton from "../../components/common/ActionButton";
import ChipGroup from "../../components/common/ChipGroup";
import PagedList from "../../components/layout/PagedList";
import Screen from "../../components/layout/Screen";
import ConversationCard from "../../components/messages/ConversationCard";
import ConversationPane from "../../components/messages/ConversationPane";
import EmptyInbox from "../../components/messages/EmptyInbox";
import { useSession } from "../../context/SessionContext";
import { useConversations } from "../../hooks/messages";
import { useIsWide } from "../../hooks/useIsWide";
import { sharedStyles } from "../../theme/sharedStyles";

const VIEW_OPTIONS = [
    { value: undefined, label: "All" },
    { value: "needs_reply", label: "Needs reply" },
    { value: "unread", label: "Unread" },
    { value: "mine", label: "Mine" },
];

const Inbox = ({ navigation }) => {
    const { isStaff } = useSession();
    const isWide = useIsWide();
    const [view, setView] = useState();
    const [selectedId, setSelectedId] = useState();
    // Beside an open conversation the list polls too, so that the two agree.
    const conversations = useConversations({ view }, { isPolling: isWide && Boolean(selectedId) });
    const hasNoConversations = conversations.data?.length === 0 && !view;
    const hasPane = isWide && !hasNoConversations;

    const openConversation = useCallback(
        (id) => (isWide ? setSelectedId(id) : navigation.navigate("Conversation", { id })),
        [isWide, navigation],
    );

    const renderCard = ({ item }) => (
        <ConversationCard
            conversation={item}
            isSelected={hasPane && item.campaign_id === selectedId}
            onOpen={openConversation}
        />
    );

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
            <View style={styles.columns}>
                <View style={hasPane ? styles.listColumn : sharedStyles.fill}>
                    <PagedList
                        query={conversations}
                        keyExtractor={(conversation) => conversation.campaign_id}
                        renderItem={renderCard}
                        emptyState={<EmptyInbox view={view} />}
                        header={
                            isStaff &&
                            !hasNoConversations && (
                                <ChipGroup
                                    isScrollable
                                    label="View"
                                    options={VIEW_OPTIONS}
                                    value={view}
                                    onChange={setView}
                                />
                            )
                        }
                    />
                </View>
                {hasPane && <ConversationPane campaignId={selectedId} />}
            </View>
        </Screen>
    );
};

export default Inbox;

const styles = StyleSheet.create({
    columns: { flex: 1, flexDirection: "row" },
    listColumn: { width: 392 },
});
