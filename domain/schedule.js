import { millisecondsInDay } from "date-fns/constants";
import { addCalendarDays } from "./dates.js";

/** Counts 24-hour periods from launch, starting at 1, so that every time zone sees the same day. */
export const getRunDay = (campaign, now = Date.now()) =>
    Math.max(0, Math.floor((now - new Date(campaign.started_at)) / millisecondsInDay)) + 1;

export const getPlannedEndDate = (campaign) =>
    addCalendarDays(campaign.started_at, campaign.duration_days);
