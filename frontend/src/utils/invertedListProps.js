/** The FlatList props for a list whose first item is at the bottom. */
export const INVERTED_LIST_PROPS = { inverted: true };
