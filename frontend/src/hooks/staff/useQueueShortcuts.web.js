import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { useIsWide } from "../useIsWide";

const HINT = "Press j and k to move through the queue, and / to search.";
const LETTER_STEPS = { j: 1, k: -1 };
const ARROW_STEPS = { ArrowDown: 1, ArrowUp: -1 };

/**
 * Moves the selection through `entries` by keyboard. Each row's DOM id must be its entry's id.
 * Returns `searchRef` for the search field, a `hint` that names the keys, and `isTabStop(id)`.
 */
export const useQueueShortcuts = ({ entries = [], selectedId, onSelect }) => {
    const searchRef = useRef(null);
    const isFocused = useIsFocused();
    const isWide = useIsWide();

    const findIndex = (entryId) => entries.findIndex(({ id }) => id === entryId);

    const getNextIndex = ({ key, target }) => {
        if (target === searchRef.current) return key === "ArrowDown" ? 0 : -1;
        const focusedIndex = findIndex(target.id);
        const isRowFocused = focusedIndex >= 0;
        // Elsewhere the arrow keys scroll the open campaign.
        const acceptsArrows = isRowFocused || target === document.body;
        const step = LETTER_STEPS[key] ?? (acceptsArrows && ARROW_STEPS[key]);
        if (!step) return -1;
        return (isRowFocused ? focusedIndex : findIndex(selectedId)) + step;
    };

    const handleKeyDown = useEffectEvent((event) => {
        const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
        if (hasModifier || document.querySelector("[aria-modal]")) return;

        const entry = entries[getNextIndex(event)];
        if (entry) {
            event.preventDefault();
            onSelect(entry.id);
            // Focusing also scrolls the row into view.
            document.getElementById(entry.id)?.focus();
        } else if (event.key === "/" && event.target !== searchRef.current) {
            event.preventDefault();
            searchRef.current.focus();
        }
    });

    useEffect(() => {
        if (!isFocused || !isWide) return;
        // The capture phase, because react-native-web's TextInput stops key events from bubbling.
        document.addEventListener("keydown", handleKeyDown, true);
        return () => document.removeEventListener("keydown", handleKeyDown, true);
    }, [isFocused, isWide]);

    // One row takes the Tab key, so that the next Tab reaches the open campaign.
    const tabStopId = findIndex(selectedId) >= 0 ? selectedId : entries[0]?.id;

    return { searchRef, hint: HINT, isTabStop: (id) => !isWide || id === tabStopId };
};
