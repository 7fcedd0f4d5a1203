import { useState } from "react";
import { FlatList, RefreshControl, StyleSheet } from "react-native";
import { useDebounce } from "use-debounce";
import { useRefresh } from "../../hooks/useRefresh";
import { sharedStyles } from "../../theme/sharedStyles";
import { spacing } from "../../theme/tokens";
import QueryState, { hasVisibleData } from "../feedback/QueryState";
import Spinner from "../feedback/Spinner";

const SPINNER_DELAY_MS = 500;

/** Returns `content`, or the previous content while a new search or filter briefly loads. */
const useStableContent = (content) => {
    const { data, isLoading } = content.query;
    const [isSlow] = useDebounce(isLoading, SPINNER_DELAY_MS);
    const [previousContent, setPreviousContent] = useState(content);
    if (data && data !== previousContent.query.data) setPreviousContent(content);

    return isLoading && !isSlow ? previousContent : content;
};

/** A virtualized list for a paged `query`, with pull to refresh. Other props are FlatList's. */
const PagedList = ({ query, header, emptyState, contentStyle, ...listProps }) => {
    const refreshProps = useRefresh();
    const content = useStableContent({ query, emptyState });

    const loadNextPage = () => {
        // After a failed page, the connection banner's Retry resumes paging.
        if (query.hasNextPage && !query.isFetchingNextPage && !query.error) query.fetchNextPage();
    };

    return (
        <FlatList
            data={hasVisibleData(content.query) ? content.query.data : null}
            ListHeaderComponent={header}
            ListHeaderComponentStyle={styles.header}
            ListEmptyComponent={
                <QueryState query={content.query}>{() => content.emptyState}</QueryState>
            }
            ListFooterComponent={query.isFetchingNextPage && <Spinner size="small" />}
            onEndReached={loadNextPage}
            onEndReachedThreshold={1}
            // The default of 21 screens of rows makes each key press in the header slow to paint.
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            refreshControl={<RefreshControl {...refreshProps} />}
            contentContainerStyle={[sharedStyles.contentColumn, styles.content, contentStyle]}
            {...listProps}
        />
    );
};

export default PagedList;

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: spacing.sm },
    header: { gap: spacing.md, marginBottom: spacing.sm },
});
