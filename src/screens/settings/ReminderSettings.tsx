import type { ReactElement } from "react";

import { ReminderSheet } from "@/components/sheet/ReminderSheet";
import { useSheetHost } from "@/components/sheet/SheetHost";
import { ValueRow } from "@/components/ValueRow";
import { formatReminderOffset } from "@/format/labels";
import { useRuntime, useSetting } from "@/state/runtimeHooks";

import { NotificationPermissionRow } from "./NotificationPermissionRow";
import { SettingsGroup } from "./SettingsGroup";

export function ReminderSettings(): ReactElement {
  const { settings } = useRuntime();
  const { openSheet } = useSheetHost();
  const defaultOffset = useSetting("defaultReminderOffsetMin");

  function pickDefaultReminder(): void {
    openSheet(
      <ReminderSheet
        title="Default reminder"
        description="Used when you give a task a time."
        offset={defaultOffset}
        onSelect={(defaultReminderOffsetMin) => void settings.update({ defaultReminderOffsetMin })}
      />,
    );
  }

  return (
    <SettingsGroup title="Reminders">
      <NotificationPermissionRow />
      <ValueRow
        icon="alarm-outline"
        label="Default reminder"
        value={formatReminderOffset(defaultOffset)}
        onPress={pickDefaultReminder}
      />
    </SettingsGroup>
  );
}
