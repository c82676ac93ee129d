import type { ReactElement } from "react";

import { SegmentedRow } from "@/components/SegmentedRow";
import { useRuntime, useSetting } from "@/state/runtimeHooks";

import { SettingsGroup } from "./SettingsGroup";

const THEME_OPTIONS = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

const WEEK_START_OPTIONS = [
  { value: 0, label: "Sunday" },
  { value: 1, label: "Monday" },
] as const;

export function AppearanceSettings(): ReactElement {
  const { settings } = useRuntime();
  return (
    <SettingsGroup title="Appearance">
      <SegmentedRow
        icon="contrast"
        label="Theme"
        options={THEME_OPTIONS}
        value={useSetting("theme")}
        onChange={(theme) => settings.update({ theme })}
      />
      <SegmentedRow
        icon="calendar-outline"
        label="First day of week"
        options={WEEK_START_OPTIONS}
        value={useSetting("weekStart")}
        onChange={(weekStart) => settings.update({ weekStart })}
      />
    </SettingsGroup>
  );
}
