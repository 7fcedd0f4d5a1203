import { getToday } from "@cuebrief/domain/dates";
import { formatCount } from "@cuebrief/domain/numbers";
import { useImperativeHandle, useMemo, useRef, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useReadMarker } from "../../hooks/conversation/useReadMarker";
import { sharedStyles } from "../../theme/sharedStyles";
import { radii, shadows, spacing } from "../../theme/tokens";
import { INVERTED_LIST_PROPS } from "../../utils/invertedListProps";
import ActionButton from "../common/ActionButton";
import ErrorNotice from "../feedback/ErrorNotice";
import Spinner from "../feedback/Spinner";
import MessageRow from "./MessageRow";
import { threadStyles } from "./threadStyles";
import UnsentMessage from "./UnsentMessage";

const SCROLLED_BACK_OFFSET = 80;
// A message counts as seen when it is fully visible or covers this share of the list.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 25 };

/**
 * Returns `messages` newest first. Those that arrive while the reader is scrolled back are withheld
 * until they return: a new first item shifts every index, which makes FlatList lose its position.
 */
const useListData = (messages) => {
    const [firstItemId, setFirstItemId] = useState(null);

    const newestFirst = useMemo(() => {
        const reversed = messages.toReversed();
        const firstIndex = reversed.findIndex(({ id }) => id === firstItemId);
        return firstIndex === -1 ? reversed : reversed.slice(firstIndex);
    }, [messages, firstItemId]);

    const onScroll = ({ nativeEvent: { contentOffset } }) =>
        setFirstItemId(contentOffset.y > SCROLLED_BACK_OFFSET ? newestFirst[0]?.id : null);

    return { newestFirst, isScrolledBack: Boolean(firstItemId), onScroll };
};

/** The messages of `thread`, then those of `outbox`. `ref` receives `{ scrollToNewest }`. */
const MessageList = ({ ref, campaignId, thread, outbox }) => {
    const listRef = useRef(null);
    const { newestFirst, isScrolledBack, onScroll } = useListData(thread.messages);
    const { unseenCount, onViewableItemsChanged } = useReadMarker(campaignId, thread.messages);
    const today = getToday();

    const scrollToNewest = () => listRef.current.scrollToOffset({ offset: 0, animated: false });
    useImperativeHandle(ref, () => ({ scrollToNewest }));

    const renderMessage = ({ item, index }) => (
        <MessageRow
            message={item}
            previous={newestFirst[index + 1]}
            isNewest={index === 0}
            today={today}
        />
    );

    return (
        <View style={sharedStyles.fill}>
            <FlatList
                {...INVERTED_LIST_PROPS}
                ref={listRef}
                role="region"
                aria-label="Thread"
                data={newestFirst}
                renderItem={renderMessage}
                ListHeaderComponent={
                    <View>
                        {outbox.entries.map((entry) => (
                            <UnsentMessage
                                key={entry.idempotency_key}
                                entry={entry}
                                outbox={outbox}
                            />
                        ))}
                    </View>
                }
                ListFooterComponent={
                    <View style={threadStyles.row}>
                        {thread.isLoadingEarlier && <Spinner size="small" />}
                        <ErrorNotice error={thread.earlierError} onRetry={thread.loadEarlier} />
                    </View>
                }
                initialNumToRender={15}
                windowSize={9}
                onEndReached={thread.earlierError ? undefined : thread.loadEarlier}
                onEndReachedThreshold={1}
                onScroll={onScroll}
                viewabilityConfig={VIEWABILITY_CONFIG}
                onViewableItemsChanged={onViewableItemsChanged}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            />
            {isScrolledBack && (
                <ActionButton
                    mode="contained-tonal"
                    icon="arrow-down"
                    label={unseenCount > 0 ? formatCount(unseenCount, "new message") : "Latest"}
                    onPress={scrollToNewest}
                    style={styles.latestButton}
                />
            )}
        </View>
    );
};

export default MessageList;

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingVertical: spacing.md },
    latestButton: {
        position: "absolute",
        bottom: spacing.md,
        alignSelf: "center",
        borderRadius: radii.round,
        boxShadow: shadows.floating,
    },
});
