import fc from "fast-check";
import { expect, test } from "vitest";
import { listPeriodPresets } from "../accounting.js";
import { addCalendarDays } from "../dates.js";
import { createZonedFormatter, getPeriodBounds } from "../timeZones.js";

const getDayBounds = (date, time_zone) =>
    getPeriodBounds({ period_start: date, period_end: date, time_zone });

test("the period presets are whole calendar months, quarters and years", () => {
    expect(listPeriodPresets(new Date(2028, 2, 31)).map(Object.values)).toEqual([
        ["This month", "2028-03-01", "2028-03-31"],
        ["Last month", "2028-02-01", "2028-02-29"],
        ["Last quarter", "2027-10-01", "2027-12-31"],
        ["This year", "2028-01-01", "2028-12-31"],
        ["Last year", "2027-01-01", "2027-12-31"],
    ]);
});

test("a day whose midnight is skipped starts when the clocks change", () => {
    const { startTime } = getDayBounds("2022-09-11", "America/Santiago");

    expect(startTime).toEqual(new Date("2022-09-11T01:00:00-03:00"));
});

test("a day whose midnight repeats starts at the first one", () => {
    const { startTime } = getDayBounds("2022-11-06", "America/Havana");

    expect(startTime).toEqual(new Date("2022-11-06T00:00:00-04:00"));
});

test("a day's bounds hold exactly that local date, in any time zone", () => {
    const dateArbitrary = fc.nat(3_650).map((dayCount) => addCalendarDays("2024-01-01", dayCount));
    const timeZoneArbitrary = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));

    fc.assert(
        fc.property(dateArbitrary, timeZoneArbitrary, (date, timeZone) => {
            const { startTime, endTime } = getDayBounds(date, timeZone);
            const isOnDate = (instant) => createZonedFormatter(timeZone)(instant).startsWith(date);

            const instants = [startTime - 1, startTime, endTime - 1, endTime];
            expect(instants.map(isOnDate)).toEqual([false, true, true, false]);
        }),
        { seed: 1, numRuns: 300 },
    );
});
