import { useEffect, useState } from "react";

/**
 * On unmount, focuses the element that had focus before mounting. react-native-web's Modal records
 * that element too late when the dialog has an `autoFocus` input.
 */
export const useFocusReturn = () => {
    const [trigger] = useState(() => document.activeElement);
    useEffect(() => () => trigger?.focus(), [trigger]);
};
