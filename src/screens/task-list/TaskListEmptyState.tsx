import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { formatCount } from "@/format/labels";
import { useOpenTasks } from "@/state/queryHooks";

/** Shown when the list has no sections, so any open task is in one that is switched off. */
export function TaskListEmptyState(): ReactElement {
  const hiddenCount = useOpenTasks().length;
  return hiddenCount === 0 ? (
    <EmptyState icon="leaf-outline" message="No tasks yet. Tap + to add one." />
  ) : (
    <EmptyState
      icon="eye-off-outline"
      message={`You have ${formatCount(hiddenCount, "task")} in hidden sections.`}
      action={{ label: "Open Settings", onPress: () => router.navigate("/settings") }}
    />
  );
}
