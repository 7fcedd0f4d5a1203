// Within this distance of the newest item, the list follows new items instead of holding still.
const AUTOSCROLL_THRESHOLD = 80;

/** The FlatList props for a list whose first item is at the bottom. */
export const INVERTED_LIST_PROPS = {
    inverted: true,
    maintainVisibleContentPosition: {
        minIndexForVisible: 0,
        autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
    },
};
