import { expect, test } from "vitest";
import { describeNextStep } from "../nextStep.js";

const CAMPAIGN = {
    total_cents: 23_000,
    refunded_cents: 0,
    charged_back_cents: 0,
    refund_owed_cents: 0,
    duration_days: 14,
    started_at: "2027-03-01T15:00:00.000Z",
};

test.each([
    ["awaiting_payment", "artist"],
    ["paid", "staff"],
    ["in_review", "staff"],
    ["active", "staff"],
    ["completed", null],
    ["cancelled", null],
    ["rejected", null],
])("the next actor of a campaign in %s is %s", (status, expectedActor) => {
    expect(describeNextStep({ ...CAMPAIGN, status }).actor).toBe(expectedActor);
});

test.each([
    ["2027-03-01T14:59Z", "Day 1 of 14"],
    ["2027-03-04T15:00Z", "Day 4 of 14"],
    ["2027-03-15T14:59Z", "Day 14 of 14"],
    ["2027-03-15T15:00Z", "Wrapping up"],
])("at %s an active campaign reads %j", (now, expectedTitle) => {
    const { title } = describeNextStep({ ...CAMPAIGN, status: "active" }, { now: Date.parse(now) });

    expect(title).toBe(expectedTitle);
});

test.each(["rejected", "completed"])("a stop that ended in %s is explained", (status) => {
    const { title } = describeNextStep({ ...CAMPAIGN, status, stopped_by_request: true });

    expect(title).toBe("Stopped at your request");
});

test("a refund owed is the team's next step", () => {
    const nextStep = describeNextStep({
        ...CAMPAIGN,
        status: "rejected",
        refund_owed_cents: 23_000,
    });

    expect(nextStep).toMatchObject({ actor: "staff", detail: expect.stringContaining("$230.00") });
});

test("an ended campaign states the money that was sent back", () => {
    const campaign = { ...CAMPAIGN, status: "completed", refunded_cents: 1_026 };

    expect(describeNextStep(campaign).detail).toContain("$10.26 was sent back to your card.");
});

test.each([
    ["pending", "Payment not confirmed yet"],
    ["failed", "Pay to send it to the team"],
])("an unpaid campaign with a %s payment reads %j", (status, expectedTitle) => {
    const payments = [{ status, disputes: [] }];

    const { title } = describeNextStep({ ...CAMPAIGN, status: "awaiting_payment" }, { payments });

    expect(title).toBe(expectedTitle);
});

test("an open stop request replaces the description of the launch", () => {
    const requests = [{ kind: "stop", status: "open" }];

    const { detail } = describeNextStep({ ...CAMPAIGN, status: "in_review" }, { requests });

    expect(detail).toMatch(/^You asked to stop/);
});

test.each([
    ["an open change request", 1, { requests: [{ kind: "change", status: "open" }] }],
    ["an accepted change request", 0, { requests: [{ kind: "change", status: "accepted" }] }],
    ["an open dispute", 1, { payments: [{ disputes: [{ status: "open" }] }] }],
    ["a closed dispute", 0, { payments: [{ disputes: [{ status: "won" }] }] }],
])("the note count for %s is %i", (_description, expectedCount, records) => {
    const campaign = { ...CAMPAIGN, status: "active", work_started: true };

    expect(describeNextStep(campaign, records).notes).toHaveLength(expectedCount);
});
