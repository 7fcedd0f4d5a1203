import { mergeEarlierPage, mergeLatestPage } from "@cuebrief/domain/threads";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { fetchMessagePage } from "../messages";

/** Joins each new `latestPage` with the messages seen before it, and loads earlier ones. */
export const useThread = (campaignId, latestPage) => {
    const [thread, setThread] = useState(latestPage);
    const [mergedPage, setMergedPage] = useState(latestPage);
    if (latestPage !== mergedPage) {
        setMergedPage(latestPage);
        setThread(mergeLatestPage(thread, latestPage));
    }

    const earlierRequest = useMutation({
        mutationFn: (cursor) => fetchMessagePage(campaignId, cursor),
        onSuccess: (page, cursor) =>
            setThread((current) => mergeEarlierPage(current, page, cursor)),
    });

    return {
        messages: thread.data,
        isLoadingEarlier: earlierRequest.isPending,
        earlierError: earlierRequest.error,
        loadEarlier: () => {
            if (thread.next_cursor && !earlierRequest.isPending) {
                earlierRequest.mutate(thread.next_cursor);
            }
        },
    };
};
