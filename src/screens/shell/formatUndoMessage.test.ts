import {
  buildCompletionChangeSet,
  buildDeletionChangeSet,
  buildTruncationChangeSet,
} from "@/domain/commands";

import { formatUndoMessage } from "./formatUndoMessage";
import { MILK, NOW, PILL, TODAY } from "../../../test/scenario";

const context = { now: NOW, generateId: () => "successor" };
const overduePill = { ...PILL, dueDate: "2027-01-06" };
const longTitleTask = { ...MILK, title: "🥛".repeat(41) };

test.each([
  ["Completed “Buy milk”", "complete", buildCompletionChangeSet(MILK, context)],
  ["Completed “Pill”\nNext: 2027-01-08", "complete", buildCompletionChangeSet(PILL, context)],
  [
    "Completed “Pill”\nNext: 2027-01-08 (skips today)",
    "complete",
    buildCompletionChangeSet(overduePill, context),
  ],
  [
    "Deleted “Pill”\nNext: 2027-01-07",
    "delete",
    buildDeletionChangeSet(overduePill, "occurrence", context),
  ],
  [
    "Deleted “Pill” after 2027-01-11",
    "truncate",
    buildTruncationChangeSet(PILL, "2027-01-12", context),
  ],
  [
    `Deleted “${"🥛".repeat(39)}…”`,
    "delete",
    buildDeletionChangeSet(longTitleTask, "future", context),
  ],
])("formats %j", (expectedMessage, command, changeSet) => {
  expect(formatUndoMessage({ command, changeSet }, TODAY, (date) => date)).toBe(expectedMessage);
});
