import type { ReactElement } from "react";

import type { LocalDate, WeekStart } from "@/domain/localDate";
import type { LocalTime } from "@/domain/localTime";

export type PickerRequest<Value> = {
  title: string;
  initialValue: Value;
  /** Not called if the user dismisses the picker. */
  onSelect: (value: Value) => void;
  onError: () => void;
  /** Shows a `BottomSheet` in the caller's sheet host, for pickers that are not system dialogs. */
  openSheet: (sheet: ReactElement) => void;
};

export type DatePickerRequest = PickerRequest<LocalDate> & { weekStart: WeekStart };
export type TimePickerRequest = PickerRequest<LocalTime> & { uses24HourClock: boolean };

export interface DateTimePicker {
  pickDate(request: DatePickerRequest): void;
  pickTime(request: TimePickerRequest): void;
}
