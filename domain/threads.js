// A thread and a page have the same shape: `{ data, next_cursor }`, with the oldest message first.

/**
 * Updates `thread` with its latest page. If the two do not overlap, messages may lie between them,
 * so the thread restarts from `page`, whose cursor leads to every earlier message.
 */
export const mergeLatestPage = (thread, page) => {
    const overlapIndex = thread.data.findIndex(({ id }) => id === page.data[0]?.id);
    if (overlapIndex === -1) return page;
    return { ...thread, data: [...thread.data.slice(0, overlapIndex), ...page.data] };
};

/** Adds the `page` that `cursor` led to, unless `thread` has restarted since it was requested. */
export const mergeEarlierPage = (thread, page, cursor) =>
    thread.next_cursor === cursor ? { ...page, data: [...page.data, ...thread.data] } : thread;

/** Appends a message that was just sent. A retry can return an older one, which is ignored. */
export const appendMessage = (page, message) =>
    page.data.every(({ sequence_number }) => sequence_number < message.sequence_number)
        ? { ...page, data: [...page.data, message] }
        : page;

/** All staff share one side of a thread, so read state is kept by role and not by user. */
export const READ_FIELDS = { artist: "read_by_owner", staff: "read_by_staff" };
