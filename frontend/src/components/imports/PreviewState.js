import ActionButton from "../common/ActionButton";
import EmptyState from "../feedback/EmptyState";
import QueryState from "../feedback/QueryState";

// uploadFile refuses an oversized file itself, with an error that has no `status` key.
const isFileRefusal = (error) => !("status" in error) || [413, 422].includes(error.status);

/** QueryState for a preview. Retrying cannot help a refused file, so that offers another file. */
const PreviewState = ({ query, onChooseFile, children }) =>
    query.error && isFileRefusal(query.error) ? (
        <EmptyState
            icon="file-alert-outline"
            tone="danger"
            title="This file can't be imported"
            message={query.error.message}
        >
            <ActionButton label="Choose another file" needsConnection onPress={onChooseFile} />
        </EmptyState>
    ) : (
        <QueryState query={query}>{children}</QueryState>
    );

export default PreviewState;
