import ActionButton from "../common/ActionButton";

/** Loads the next page of a paged `query` that is shown inside a card. */
const ShowMoreButton = ({ query }) =>
    query.hasNextPage && (
        <ActionButton
            mode="text"
            label="Show more"
            needsConnection
            isBusy={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
        />
    );

export default ShowMoreButton;
