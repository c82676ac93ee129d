import type { ReactElement } from "react";

import { DestructiveRow } from "@/components/DestructiveRow";
import { ConfirmationSheet } from "@/components/sheet/ConfirmationSheet";
import { useSheetHost } from "@/components/sheet/SheetHost";
import { formatCount } from "@/format/labels";
import { useRuntime } from "@/state/runtimeHooks";

export function DeleteCompletedRow(): ReactElement {
  const { commands, notices, services } = useRuntime();
  const { openSheet } = useSheetHost();

  async function deleteTasks(countLabel: string): Promise<void> {
    if (await commands.deleteDoneTasks()) {
      notices.show({ message: `Deleted ${countLabel}`, tone: "info" });
    }
  }

  function confirmDeletion(taskCount: number): void {
    if (taskCount === 0) {
      notices.show({ message: "There are no completed tasks to delete.", tone: "info" });
      return;
    }
    const countLabel = formatCount(taskCount, "completed task");
    openSheet(
      <ConfirmationSheet
        title={`Delete ${countLabel}?`}
        description="Your calendar history goes with them. This can't be undone."
        confirmLabel="Delete"
        cancelLabel="Cancel"
        onConfirm={() => void deleteTasks(countLabel)}
      />,
    );
  }

  function requestDeletion(): void {
    services.repository.countDoneTasks().then(confirmDeletion, () => {
      notices.show({ message: "Couldn't read your completed tasks. Try again.", tone: "error" });
    });
  }

  return <DestructiveRow label="Delete all completed tasks" onPress={requestDeletion} />;
}
