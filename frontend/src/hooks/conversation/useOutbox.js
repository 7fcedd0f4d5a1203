import { useMutationState } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useCallback, useEffect } from "react";
import { getMessagesPath, useSendMessage } from "../messages";
import { useDraft } from "../useDraft";

const hasSameKey = (a, b) => a.idempotency_key === b.idempotency_key;

/**
 * The messages that the server has not confirmed. Each is stored on the device before its request
 * starts, so it survives a restart. `entries` are `{ idempotency_key, body, isSending, failure? }`.
 */
export const useOutbox = (campaignId, messages) => {
    const [draft, saveDraft] = useDraft(`outbox:${campaignId}`);
    const storedEntries = draft ?? [];

    const removeEntry = useCallback(
        (entry) => saveDraft((entries) => entries?.filter((other) => !hasSameKey(other, entry))),
        [saveDraft],
    );

    const recordFailure = (entry, { message: failure }) =>
        saveDraft((entries) =>
            entries?.map((other) => (hasSameKey(other, entry) ? { ...other, failure } : other)),
        );

    const { mutate: sendEntry } = useSendMessage(campaignId, {
        onSent: removeEntry,
        onFailed: recordFailure,
    });

    const sendingEntries = useMutationState({
        filters: { mutationKey: [getMessagesPath(campaignId)], status: "pending" },
        select: (mutation) => mutation.state.variables,
    });

    // A request can fail after the server has stored its message.
    const isDelivered = (entry) => messages.some((message) => hasSameKey(message, entry));
    const deliveredEntry = storedEntries.find(isDelivered);
    useEffect(() => {
        if (deliveredEntry) removeEntry(deliveredEntry);
    }, [deliveredEntry, removeEntry]);

    const sendText = (body) => {
        const entry = { idempotency_key: randomUUID(), body };
        saveDraft((entries) => [...(entries ?? []), entry]);
        sendEntry(entry);
    };

    const entries = storedEntries
        .filter((entry) => !isDelivered(entry))
        .map((entry) => ({
            ...entry,
            isSending: sendingEntries.some((other) => hasSameKey(other, entry)),
        }));

    return { isLoaded: draft !== undefined, entries, sendText, sendEntry, removeEntry };
};
