import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";

import { toLocalDate } from "@/domain/localTime";
import type { DateTimePicker } from "@/services/DateTimePicker";

import { decodePickerTime, getDatePickerProps, getTimePickerProps } from "./pickerValues";

/** Uses the imperative API: the component reopens its dialog when a callback's identity changes. */
export const androidDateTimePicker: DateTimePicker = {
  pickDate({ initialValue, weekStart, onSelect, onError }) {
    DateTimePickerAndroid.open({
      ...getDatePickerProps(initialValue),
      firstDayOfWeek: weekStart,
      onValueChange: (_event, value) => onSelect(toLocalDate(value)),
      onError,
    });
  },

  pickTime({ initialValue, uses24HourClock, onSelect, onError }) {
    DateTimePickerAndroid.open({
      ...getTimePickerProps(initialValue),
      is24Hour: uses24HourClock,
      onValueChange: (_event, value) => onSelect(decodePickerTime(value)),
      onError,
    });
  },
};
