import { z } from "zod";
import { isTimeZone } from "../timeZones.js";
import { dateSchema, pageQuerySchema, periodOrderCheck } from "./fields.js";

const TIME_ZONE_MESSAGE = "time_zone must be an IANA name, like America/New_York.";

export const dateRangeSchema = z
    .object({ period_start: dateSchema, period_end: dateSchema })
    .check(periodOrderCheck);

export const periodQuerySchema = dateRangeSchema.safeExtend({
    time_zone: z.string(TIME_ZONE_MESSAGE).refine(isTimeZone, TIME_ZONE_MESSAGE).default("UTC"),
});

export const entryQuerySchema = periodQuerySchema.safeExtend(pageQuerySchema.shape);
