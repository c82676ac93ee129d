import type { ReactElement } from "react";

import { REMINDER_OFFSETS, type ReminderOffset } from "@/domain/task";
import { formatReminderOffset } from "@/format/labels";

import { BottomSheet } from "./BottomSheet";
import { OptionList } from "./OptionList";
import { useSheetHost } from "./SheetHost";

type ReminderSheetProps = {
  title: string;
  description?: string;
  offset: ReminderOffset | null;
  onSelect: (offset: ReminderOffset | null) => void;
};

export function ReminderSheet({
  title,
  description,
  offset,
  onSelect,
}: ReminderSheetProps): ReactElement {
  const { closeSheet } = useSheetHost();
  return (
    <BottomSheet title={title} description={description}>
      <OptionList
        values={[null, ...REMINDER_OFFSETS]}
        selectedValue={offset}
        getLabel={formatReminderOffset}
        onSelect={(selectedOffset) => {
          closeSheet();
          onSelect(selectedOffset);
        }}
      />
    </BottomSheet>
  );
}
