/** A phone's Modal restores focus itself. */
export const useFocusReturn = () => {};
