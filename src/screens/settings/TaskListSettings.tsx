import type { ReactElement } from "react";

import { SwitchRow } from "@/components/SwitchRow";
import { useRuntime, useSetting } from "@/state/runtimeHooks";

import { DeleteCompletedRow } from "./DeleteCompletedRow";
import { SettingsGroup } from "./SettingsGroup";

export function TaskListSettings(): ReactElement {
  const { settings } = useRuntime();
  return (
    <SettingsGroup title="Task list">
      <SwitchRow
        icon="file-tray-outline"
        label="Show “No date” section"
        isChecked={useSetting("showNoDate")}
        onChange={(showNoDate) => void settings.update({ showNoDate })}
      />
      <SwitchRow
        icon="hourglass-outline"
        label="Show “Later” section"
        isChecked={useSetting("showLater")}
        onChange={(showLater) => void settings.update({ showLater })}
      />
      <DeleteCompletedRow />
    </SettingsGroup>
  );
}
