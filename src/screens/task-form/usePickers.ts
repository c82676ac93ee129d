import { Keyboard } from "react-native";

import { useSheetHost } from "@/components/sheet/SheetHost";
import type { LocalDate } from "@/domain/localDate";
import type { LocalTime } from "@/domain/localTime";
import { useDateFormatter } from "@/format/DateFormatter";
import type { PickerRequest } from "@/services/DateTimePicker";
import { useRuntime, useSetting } from "@/state/runtimeHooks";

type FieldRequest<Value> = Pick<PickerRequest<Value>, "title" | "initialValue" | "onSelect">;

type Pickers = {
  pickDate: (request: FieldRequest<LocalDate>) => void;
  pickTime: (request: FieldRequest<LocalTime>) => void;
};

export function usePickers(): Pickers {
  const { editing, services } = useRuntime();
  const { openSheet } = useSheetHost();
  const { is24HourClock } = useDateFormatter();
  const weekStart = useSetting("weekStart");
  const onError = (): void => editing.setErrorMessage("Couldn't open the picker. Try again.");

  return {
    pickDate(request) {
      Keyboard.dismiss();
      services.dateTimePicker.pickDate({ ...request, openSheet, onError, weekStart });
    },
    pickTime(request) {
      Keyboard.dismiss();
      const uses24HourClock = is24HourClock();
      services.dateTimePicker.pickTime({ ...request, openSheet, onError, uses24HourClock });
    },
  };
}
