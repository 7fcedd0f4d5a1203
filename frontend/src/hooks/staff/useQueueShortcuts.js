/** Phones have no keyboard shortcuts. See the web twin for the meaning of each field. */
export const useQueueShortcuts = () => ({ searchRef: null, hint: "", isTabStop: () => true });
