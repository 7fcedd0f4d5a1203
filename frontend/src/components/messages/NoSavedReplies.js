import EmptyState from "../feedback/EmptyState";

const NoSavedReplies = ({ isSearching }) =>
    isSearching ? (
        <EmptyState
            icon="magnify"
            tone="neutral"
            title="No matches"
            message="Try another search."
        />
    ) : (
        <EmptyState
            icon="message-flash-outline"
            title="No saved replies yet"
            message="Save the answers that you give often. The whole team can then use them."
        />
    );

export default NoSavedReplies;
