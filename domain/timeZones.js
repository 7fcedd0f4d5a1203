import { millisecondsInDay } from "date-fns/constants";

/** Returns a function that formats an instant in `timeZone` as "YYYY-MM-DD HH:mm:ss". */
export const createZonedFormatter = (timeZone) =>
    // The Swedish locale writes dates in ISO 8601 order.
    new Intl.DateTimeFormat("sv-SE", { timeZone, dateStyle: "short", timeStyle: "medium" }).format;

export const getLocalTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

export const isTimeZone = (name) => {
    try {
        createZonedFormatter(name);
        return true;
    } catch {
        return false;
    }
};

/** Returns the first instant at which the clock in `timeZone` reaches `wallClockMs`. */
const convertWallClockToInstant = (wallClockMs, timeZone) => {
    const formatInstant = createZonedFormatter(timeZone);
    const getWallClockMs = (instant) => Date.parse(`${formatInstant(instant).replace(" ", "T")}Z`);
    // The UTC offset can change that day, so the offsets of the days on both sides are tried.
    const candidates = [wallClockMs - millisecondsInDay, wallClockMs + millisecondsInDay]
        .map((instant) => wallClockMs - (getWallClockMs(instant) - instant))
        .filter((instant) => getWallClockMs(instant) >= wallClockMs);
    return new Date(Math.min(...candidates));
};

/** Converts inclusive calendar dates to the instants `startTime` and, exclusive, `endTime`. */
export const getPeriodBounds = ({ period_start, period_end, time_zone }) => ({
    startTime: convertWallClockToInstant(Date.parse(period_start), time_zone),
    endTime: convertWallClockToInstant(Date.parse(period_end) + millisecondsInDay, time_zone),
});
