import type { ReactElement } from "react";

import { rowMessageStyle } from "@/components/CardRow";
import { FieldMessage } from "@/components/FieldMessage";
import { ReminderSheet } from "@/components/sheet/ReminderSheet";
import { useSheetHost } from "@/components/sheet/SheetHost";
import { ValueRow } from "@/components/ValueRow";
import type { LocalDate } from "@/domain/localDate";
import { resolveInstant, type LocalTime } from "@/domain/localTime";
import { getFireTime } from "@/domain/notificationPlan";
import type { ReminderOffset } from "@/domain/task";
import { formatReminderOffset } from "@/format/labels";
import { useNow } from "@/state/runtimeHooks";

import type { DraftChangeHandler } from "./useTaskDraft";

type ReminderFieldProps = {
  dueDate: LocalDate | null;
  dueTime: LocalTime | null;
  offset: ReminderOffset | null;
  isRepeating: boolean;
  onChange: DraftChangeHandler;
};

export function ReminderField({
  dueDate,
  dueTime,
  offset,
  isRepeating,
  onChange,
}: ReminderFieldProps): ReactElement {
  const now = useNow();
  const { openSheet } = useSheetHost();
  const hasElapsed =
    dueDate !== null &&
    dueTime !== null &&
    offset !== null &&
    getFireTime(dueDate, dueTime, offset) <= resolveInstant(now.date, now.time).getTime();

  function pickReminder(): void {
    openSheet(
      <ReminderSheet
        title="Reminder"
        offset={offset}
        onSelect={(reminderOffsetMin) => onChange({ reminderOffsetMin })}
      />,
    );
  }

  return (
    <>
      <ValueRow
        icon="notifications-outline"
        label="Reminder"
        value={offset === null ? null : formatReminderOffset(offset)}
        disabledReason={dueTime === null ? "Needs a time" : null}
        onPress={pickReminder}
      />
      {hasElapsed && (
        <FieldMessage
          color="warning"
          message={`That time has passed, so this reminder won't fire.${isRepeating ? " Later repeats will." : ""}`}
          style={rowMessageStyle}
        />
      )}
    </>
  );
}
