import QueryState, { hasVisibleData } from "../feedback/QueryState";
import ScrollScreen from "./ScrollScreen";

/** A ScrollScreen for one query. `children` and `renderFooter` are called with its data. */
const QueryScreen = ({ query, renderFooter, children, ...screenProps }) => (
    <ScrollScreen
        query={query}
        footer={hasVisibleData(query) && renderFooter?.(query.data)}
        {...screenProps}
    >
        <QueryState query={query}>{children}</QueryState>
    </ScrollScreen>
);

export default QueryScreen;
