import type { DateTimePicker } from "@/services/DateTimePicker";

import { DatePickerSheet } from "./DatePickerSheet";
import { TimePickerSheet } from "./TimePickerSheet";

export const previewDateTimePicker: DateTimePicker = {
  pickDate: (request) => request.openSheet(<DatePickerSheet {...request} />),
  pickTime: (request) => request.openSheet(<TimePickerSheet {...request} />),
};
