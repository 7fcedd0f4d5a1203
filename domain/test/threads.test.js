import fc from "fast-check";
import { expect, test } from "vitest";
import { appendMessage, mergeEarlierPage, mergeLatestPage } from "../threads.js";

const PAGE_SIZE = 5;

const buildMessage = (number) => ({ id: `message-${number}`, sequence_number: number });

const buildMessages = (first, last) =>
    Array.from({ length: last - first + 1 }, (_, index) => buildMessage(first + index));

/** Builds the page that ends at message `last`. A cursor is the `last` of the page it leads to. */
const buildPage = (last) => ({
    data: buildMessages(Math.max(1, last - PAGE_SIZE + 1), last),
    next_cursor: last > PAGE_SIZE ? last - PAGE_SIZE : null,
});

const loadEarlierPage = (thread) =>
    mergeEarlierPage(thread, buildPage(thread.next_cursor), thread.next_cursor);

test("any mix of polls and earlier pages leads to every message once", () => {
    const step = fc.record({ arrivalCount: fc.nat(PAGE_SIZE * 2), scrollsBack: fc.boolean() });
    const property = fc.property(fc.array(step), (steps) => {
        let messageCount = 0;
        let thread = buildPage(0);
        for (const { arrivalCount, scrollsBack } of steps) {
            messageCount += arrivalCount;
            thread = mergeLatestPage(thread, buildPage(messageCount));
            if (scrollsBack && thread.next_cursor) thread = loadEarlierPage(thread);
        }
        while (thread.next_cursor) thread = loadEarlierPage(thread);

        expect(thread.data).toEqual(buildMessages(1, messageCount));
    });

    fc.assert(property, { seed: 1 });
});

test("a poll that overlaps the thread keeps its earlier messages", () => {
    const thread = loadEarlierPage(buildPage(10));

    expect(mergeLatestPage(thread, buildPage(12)).data).toEqual(buildMessages(1, 12));
});

test("an earlier page is ignored once the thread has restarted", () => {
    const { next_cursor: staleCursor } = buildPage(10);
    const thread = buildPage(30);

    expect(mergeEarlierPage(thread, buildPage(staleCursor), staleCursor)).toBe(thread);
});

test("a sent message is appended once", () => {
    const page = appendMessage(buildPage(2), buildMessage(3));

    expect(appendMessage(page, buildMessage(3)).data).toEqual(buildMessages(1, 3));
});
