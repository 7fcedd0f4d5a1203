import { FlatList, RefreshControl, StyleSheet } from "react-native";
import { useRefresh } from "../../hooks/useRefresh";
import { sharedStyles } from "../../theme/sharedStyles";
import { spacing } from "../../theme/tokens";
import QueryState, { hasVisibleData } from "../feedback/QueryState";
import Spinner from "../feedback/Spinner";

/** A virtualized list for a paged `query`, with pull to refresh. Other props are FlatList's. */
const PagedList = ({ query, header, emptyState, contentStyle, ...listProps }) => {
    const refreshProps = useRefresh();

    const loadNextPage = () => {
        // After a failed page, the connection banner's Retry resumes paging.
        if (query.hasNextPage && !query.isFetchingNextPage && !query.error) query.fetchNextPage();
    };

    return (
        <FlatList
            data={hasVisibleData(query) ? query.data : null}
            ListHeaderComponent={header}
            ListHeaderComponentStyle={styles.header}
            ListEmptyComponent={<QueryState query={query}>{() => emptyState}</QueryState>}
            ListFooterComponent={query.isFetchingNextPage && <Spinner size="small" />}
            onEndReached={loadNextPage}
            onEndReachedThreshold={1}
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
