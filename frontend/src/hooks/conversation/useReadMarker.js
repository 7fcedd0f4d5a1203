import { READ_FIELDS } from "@cuebrief/domain/threads";
import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { useCallback, useEffect, useState, useSyncExternalStore } from "react";
import { useSession } from "../../context/SessionContext";
import { useMarkRead } from "../messages";
import { useIsOnline } from "../useIsOnline";

const useIsInForeground = () =>
    useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

/**
 * Marks a thread read up to the newest of `messages` that has been on screen.
 * Pass the returned `onViewableItemsChanged` to the list.
 */
export const useReadMarker = (campaignId, messages) => {
    const { role } = useSession().user;
    const { mutate: markRead } = useMarkRead(campaignId);
    const [seenSequenceNumber, setSeenSequenceNumber] = useState(0);
    const isFocused = useIsFocused();
    const isInForeground = useIsInForeground();
    const isOnline = useIsOnline();

    const unreadMessages = messages.filter((message) => !message[READ_FIELDS[role]]);
    const isSeen = (message) => message.sequence_number <= seenSequenceNumber;
    const lastSeenId = unreadMessages.findLast(isSeen)?.id;
    const canMarkRead = isFocused && isInForeground && isOnline;

    useEffect(() => {
        if (lastSeenId && canMarkRead) markRead(lastSeenId);
    }, [lastSeenId, canMarkRead, markRead]);

    const onViewableItemsChanged = useCallback(({ viewableItems }) => {
        const sequenceNumbers = viewableItems.map(({ item }) => item.sequence_number);
        setSeenSequenceNumber((current) => Math.max(current, ...sequenceNumbers));
    }, []);

    const unseenCount = unreadMessages.filter((message) => !isSeen(message)).length;
    return { unseenCount, onViewableItemsChanged };
};
