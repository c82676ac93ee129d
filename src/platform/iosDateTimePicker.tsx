import { toLocalDate } from "@/domain/localTime";
import type { DateTimePicker } from "@/services/DateTimePicker";

import { IosPickerSheet } from "./IosPickerSheet";
import { decodePickerTime, getDatePickerProps, getTimePickerProps } from "./pickerValues";

/** `UIDatePicker` takes its first weekday and clock format from the system, not from the request. */
export const iosDateTimePicker: DateTimePicker = {
  pickDate({ title, initialValue, onSelect, openSheet }) {
    openSheet(
      <IosPickerSheet
        title={title}
        pickerProps={getDatePickerProps(initialValue)}
        onConfirm={(value) => onSelect(toLocalDate(value))}
      />,
    );
  },

  pickTime({ title, initialValue, onSelect, openSheet }) {
    openSheet(
      <IosPickerSheet
        title={title}
        pickerProps={getTimePickerProps(initialValue)}
        onConfirm={(value) => onSelect(decodePickerTime(value))}
      />,
    );
  },
};
