import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { rowMessageStyle } from "@/components/CardRow";
import { FieldMessage } from "@/components/FieldMessage";
import { useSheetHost } from "@/components/sheet/SheetHost";
import { ValueRow } from "@/components/ValueRow";
import { useDateFormatter } from "@/format/DateFormatter";
import { formatRepeat } from "@/format/labels";
import { useToday } from "@/state/runtimeHooks";

import { RepeatSheet } from "./RepeatSheet";
import { usePickers } from "./usePickers";
import type { DraftCardProps } from "./useTaskDraft";

type RepeatCardProps = DraftCardProps & { isDone: boolean };

export function RepeatCard({ draft, errors, onChange, isDone }: RepeatCardProps): ReactElement {
  const { dueDate, repeatRule, repeatInterval, repeatEndDate } = draft;
  const today = useToday();
  const { formatShortDate } = useDateFormatter();
  const { openSheet } = useSheetHost();
  const { pickDate } = usePickers();
  const missingDateReason = dueDate === null ? "Needs a date" : null;

  function pickRepeat(): void {
    openSheet(
      <RepeatSheet
        initialFrequency={repeatRule}
        initialInterval={repeatInterval}
        onChange={onChange}
      />,
    );
  }

  function pickEndDate(): void {
    pickDate({
      title: "Repeat end",
      initialValue: repeatEndDate ?? dueDate ?? today,
      onSelect: (date) => onChange({ repeatEndDate: date }),
    });
  }

  return (
    <Card>
      <>
        <ValueRow
          icon="repeat"
          label="Repeat"
          value={repeatRule === "none" ? null : formatRepeat(repeatRule, repeatInterval)}
          disabledReason={isDone ? "Needs an open task" : missingDateReason}
          onPress={pickRepeat}
        />
        {errors.repeatInterval !== undefined && (
          <FieldMessage message={errors.repeatInterval} style={rowMessageStyle} />
        )}
      </>
      <>
        <ValueRow
          icon="flag-outline"
          label="Repeat end"
          value={repeatEndDate && formatShortDate(repeatEndDate, today)}
          placeholder="Never"
          disabledReason={repeatRule === "none" ? "Needs a repeat" : null}
          onPress={pickEndDate}
          onClear={() => onChange({ repeatEndDate: null })}
        />
        {errors.repeatEndDate !== undefined && (
          <FieldMessage message={errors.repeatEndDate} style={rowMessageStyle} />
        )}
      </>
    </Card>
  );
}
