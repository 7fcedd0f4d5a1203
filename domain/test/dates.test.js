import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import {
    addCalendarDays,
    countDaysBetween,
    formatDate,
    formatDateTime,
    formatRecentTime,
} from "../dates.js";

afterEach(() => vi.unstubAllEnvs());

test.each(["Pacific/Pago_Pago", "Pacific/Kiritimati"])(
    "a calendar date keeps its day in %s",
    (zone) => {
        vi.stubEnv("TZ", zone);

        expect(formatDate("2027-03-01")).toBe("Mar 1, 2027");
    },
);

test("a timestamp follows a change of time zone", () => {
    vi.stubEnv("TZ", "Asia/Kathmandu");

    expect(formatDateTime("2027-03-01T20:00:00Z")).toMatch(/^Mar 2, 2027, 1:45\sAM$/);
});

test("countDaysBetween inverts addCalendarDays", () => {
    const property = fc.property(fc.integer({ min: 1, max: 2_000 }), (dayCount) => {
        const endDate = addCalendarDays("2027-01-01", dayCount);

        expect(countDaysBetween("2027-01-01", endDate)).toBe(dayCount);
    });
    fc.assert(property, { seed: 1 });
});

test.each([
    ["2027-03-10T00:05", /^today, 12:05\sAM$/],
    ["2027-03-09T23:55", /^yesterday, 11:55\sPM$/],
    ["2027-03-08T23:55", /^Mar 8, 2027$/],
])("formatRecentTime formats %s by calendar day", (timestamp, expectedText) => {
    expect(formatRecentTime(timestamp, "2027-03-10T00:10")).toMatch(expectedText);
});
