import { getCalendars, getLocales, Weekday } from "expo-localization";

import type { RegionalSettings } from "@/services/Device";

/** Reads the current values on each call, so a change of time zone is visible without a restart. */
export function getRegionalSettings(): RegionalSettings {
  const [{ languageTag }] = getLocales();
  const [{ firstWeekday, timeZone, uses24hourClock }] = getCalendars();

  return {
    locale: languageTag,
    uses24HourClock: uses24hourClock,
    weekStart: firstWeekday === Weekday.SUNDAY ? 0 : 1,
    timeZone,
  };
}
