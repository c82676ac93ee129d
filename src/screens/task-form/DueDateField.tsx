import type { ReactElement } from "react";

import { ValueRow } from "@/components/ValueRow";
import { DAYS_PER_WEEK, shiftDate, type LocalDate } from "@/domain/localDate";
import { useDateFormatter } from "@/format/DateFormatter";
import { useToday } from "@/state/runtimeHooks";

import { ShortcutChips } from "./ShortcutChips";
import { usePickers } from "./usePickers";
import type { DraftChangeHandler } from "./useTaskDraft";

type DueDateFieldProps = { dueDate: LocalDate | null; onChange: DraftChangeHandler };

export function DueDateField({ dueDate, onChange }: DueDateFieldProps): ReactElement {
  const today = useToday();
  const { formatShortDate } = useDateFormatter();
  const { pickDate } = usePickers();
  const setDueDate = (date: LocalDate | null): void => onChange({ dueDate: date });
  return (
    <>
      <ValueRow
        icon="calendar-outline"
        label="Due date"
        value={dueDate && formatShortDate(dueDate, today)}
        onPress={() =>
          pickDate({ title: "Due date", initialValue: dueDate ?? today, onSelect: setDueDate })
        }
        onClear={() => setDueDate(null)}
      />
      <ShortcutChips
        shortcuts={[
          { label: "Today", value: today },
          { label: "Tomorrow", value: shiftDate(today, 1) },
          { label: "Next week", value: shiftDate(today, DAYS_PER_WEEK) },
        ]}
        selectedValue={dueDate}
        onSelect={setDueDate}
      />
    </>
  );
}
