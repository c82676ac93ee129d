import { useState, type ReactElement } from "react";

import { Chip } from "@/components/Chip";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useDateFormatter } from "@/format/DateFormatter";
import { useToday } from "@/state/runtimeHooks";

import { ProgressLine } from "./ProgressLine";
import { QuickAddBar } from "./QuickAddBar";
import { TaskListBanners } from "./TaskListBanners";
import { TaskListEmptyState } from "./TaskListEmptyState";
import { buildSectionItems, getSectionTitle } from "./taskSections";
import { useCompletedSection, useDueSections } from "./useTaskSections";
import type { RevealRequest } from "../common/useItemReveal";
import { useSavedTaskReveal } from "../common/useSavedTaskReveal";
import { VirtualizedTaskList } from "../common/VirtualizedTaskList";

const DRAW_DISTANCE = 250;

export function TaskListScreen(): ReactElement {
  const today = useToday();
  const { formatDateHeading } = useDateFormatter();
  const [collapsedKeys, setCollapsedKeys] = useState<readonly string[]>([]);
  const [showsCompleted, setShowsCompleted] = useState(false);
  const [sectionReveal, setSectionReveal] = useState<RevealRequest | null>(null);

  const { dueSections, visibleSections } = useDueSections();
  const completedSection = useCompletedSection(showsCompleted);
  const savedTaskReveal = useSavedTaskReveal(
    (task) => `Saved to “${getSectionTitle(dueSections, task)}”`,
  );
  const isLoadingCompleted = showsCompleted && completedSection === null;
  const sections = completedSection ? [...visibleSections, completedSection] : visibleSections;

  function toggleSection(key: string): void {
    setCollapsedKeys((keys) =>
      keys.includes(key) ? keys.filter((otherKey) => otherKey !== key) : [...keys, key],
    );
  }

  function toggleCompleted(): void {
    setShowsCompleted(!showsCompleted);
    setCollapsedKeys((keys) => keys.filter((key) => key !== "completed"));
    // Hiding the section returns to the top, instead of leaving the list at its end.
    setSectionReveal({
      itemKey: showsCompleted ? (visibleSections[0]?.key ?? "") : "completed",
      alignment: "start",
      onHandled: () => setSectionReveal(null),
    });
  }

  return (
    <>
      <ScreenHeader title="Tasks" subtitle={formatDateHeading(today, today)}>
        <Chip
          role="switch"
          icon="checkmark-done"
          label="Show completed"
          isSelected={showsCompleted}
          onPress={toggleCompleted}
        />
      </ScreenHeader>
      <TaskListBanners />
      <ProgressLine />
      <VirtualizedTaskList
        items={buildSectionItems(sections, collapsedKeys)}
        collapsesOnToggle
        drawDistance={DRAW_DISTANCE}
        revealRequest={savedTaskReveal ?? (isLoadingCompleted ? null : sectionReveal)}
        emptyState={<TaskListEmptyState />}
        onToggleSection={toggleSection}
      />
      <QuickAddBar />
    </>
  );
}
