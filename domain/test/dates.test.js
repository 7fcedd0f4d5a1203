import { execFileSync } from "node:child_process";
import fc from "fast-check";
import { expect, test } from "vitest";
import { addCalendarDays, countDaysBetween, formatRecentTime } from "../dates.js";

// The formatters capture the time zone when the module loads, so each zone needs a new process.
const formatDateInZone = (date, timeZone) => {
    const script = `
        import { formatDate } from "${new URL("../dates.js", import.meta.url)}";
        process.stdout.write(formatDate("${date}"));`;
    const options = { env: { TZ: timeZone }, encoding: "utf8" };
    return execFileSync(process.execPath, ["--input-type=module", "--eval", script], options);
};

test.each(["Pacific/Pago_Pago", "Pacific/Kiritimati"])(
    "a calendar date keeps its day in %s",
    (zone) => {
        expect(formatDateInZone("2027-03-01", zone)).toBe("Mar 1, 2027");
    },
);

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
