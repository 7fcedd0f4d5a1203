import { expect, test } from "vitest";
import { listNextStatuses, STATUS_IDS } from "../statuses.js";

test.each([
    ["processor", ["awaiting_payment > paid"]],
    ["artist", ["awaiting_payment > cancelled"]],
    [
        "staff",
        ["paid > in_review", "in_review > active", "in_review > rejected", "active > completed"],
    ],
])("the %s may make only its own transitions", (actor, expectedTransitions) => {
    const transitions = STATUS_IDS.flatMap((status) =>
        listNextStatuses(status, actor).map((nextStatus) => `${status} > ${nextStatus}`),
    );

    expect(transitions).toEqual(expectedTransitions);
});
