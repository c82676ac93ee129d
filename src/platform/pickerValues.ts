import { MAX_DATE, MIN_DATE, type LocalDate } from "@/domain/localDate";
import { resolveInstant, type LocalTime } from "@/domain/localTime";

/** The native pickers exchange `Date` instants. These props encode a local date or time as one. */
export type PickerValueProps =
  | { mode: "date"; value: Date; minimumDate: Date; maximumDate: Date }
  | { mode: "time"; value: Date; timeZoneName: "UTC" };

/**
 * Uses the device's time zone, in which the picker highlights today. At noon, neither a
 * daylight-saving gap nor a mismatch of JavaScript and native time zone data changes the date.
 */
export function getDatePickerProps(date: LocalDate): PickerValueProps {
  return {
    mode: "date",
    value: resolveInstant(date, "12:00"),
    minimumDate: resolveInstant(MIN_DATE, "12:00"),
    maximumDate: resolveInstant(MAX_DATE, "12:00"),
  };
}

/**
 * Uses UTC, which has no daylight-saving gap. The day is not 1970-01-01, because the iOS picker
 * treats timestamp 0 as unset.
 */
export function getTimePickerProps(time: LocalTime): PickerValueProps {
  return { mode: "time", value: new Date(`2000-01-01T${time}:00Z`), timeZoneName: "UTC" };
}

/** Decodes the `value` of a picker that was opened with `getTimePickerProps`. */
export function decodePickerTime(value: Date): LocalTime {
  return value.toISOString().slice(11, 16);
}
