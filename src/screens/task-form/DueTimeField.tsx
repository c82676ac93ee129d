import type { ReactElement } from "react";

import { ValueRow } from "@/components/ValueRow";
import { getNextFullHour, type LocalTime } from "@/domain/localTime";
import { useDateFormatter } from "@/format/DateFormatter";

import { ShortcutChips } from "./ShortcutChips";
import { usePickers } from "./usePickers";
import type { DraftChangeHandler } from "./useTaskDraft";

const SHORTCUT_TIMES = ["09:00", "12:00", "18:00"];

type DueTimeFieldProps = {
  dueTime: LocalTime | null;
  hasDueDate: boolean;
  onChange: DraftChangeHandler;
};

export function DueTimeField({ dueTime, hasDueDate, onChange }: DueTimeFieldProps): ReactElement {
  const { formatTime } = useDateFormatter();
  const { pickTime } = usePickers();
  const setDueTime = (time: LocalTime | null): void => onChange({ dueTime: time });

  function pickDueTime(): void {
    const initialValue = dueTime ?? getNextFullHour(new Date());
    pickTime({ title: "Due time", initialValue, onSelect: setDueTime });
  }

  return (
    <>
      <ValueRow
        icon="time-outline"
        label="Due time"
        value={dueTime && formatTime(dueTime)}
        disabledReason={hasDueDate ? null : "Needs a date"}
        onPress={pickDueTime}
        onClear={() => setDueTime(null)}
      />
      {hasDueDate && (
        <ShortcutChips
          shortcuts={SHORTCUT_TIMES.map((value) => ({ label: formatTime(value), value }))}
          selectedValue={dueTime}
          onSelect={setDueTime}
        />
      )}
    </>
  );
}
