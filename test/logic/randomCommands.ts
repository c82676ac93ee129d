import fc from "fast-check";

import type { Task } from "@/domain/task";

import { TODAY } from "../scenario";
import { createDateArbitrary, createFieldsArbitrary } from "./arbitraries";
import { buildFields } from "./builders";

const COMMAND_WEIGHTS = {
  addTask: 3,
  editTask: 4,
  completeTask: 6,
  reopenTask: 2,
  deleteTask: 3,
  truncateSeries: 2,
  undoLastCommand: 5,
  deleteDoneTasks: 1,
};

/** The tasks that a screen offers each command for. The other commands apply to any task. */
const TARGET_PREDICATES = {
  completeTask: (task: Task) => task.status === "open",
  reopenTask: (task: Task) => task.status === "done",
  truncateSeries: (task: Task) => task.repeatRule !== "none",
};

/** Generates a command whose target is an index, since task ids exist only at run time. */
export const commandTemplateArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(COMMAND_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  targetIndex: fc.nat(999),
  fields: createFieldsArbitrary(TODAY),
  editsTitleOnly: fc.boolean(),
  scope: fc.constantFrom("occurrence", "future"),
  firstRemovedDate: createDateArbitrary(TODAY, "2027-03-31"),
});

/** Binds `template` to one of `tasks`. A command that has no possible target becomes `addTask`. */
export function resolveCommand(template, tasks: Task[]) {
  const { name, targetIndex, fields, editsTitleOnly, scope, firstRemovedDate } = template;
  if (name === "undoLastCommand" || name === "deleteDoneTasks") {
    return { name, parameters: [] };
  }
  const candidates = tasks.filter(TARGET_PREDICATES[name] ?? (() => true));
  if (name === "addTask" || candidates.length === 0) {
    return { name: "addTask", parameters: [fields] };
  }
  const target = candidates[targetIndex % candidates.length];
  const otherParameters = {
    editTask: [editsTitleOnly ? buildFields(target, { title: fields.title }) : fields, scope],
    deleteTask: [scope],
    truncateSeries: [firstRemovedDate],
  };
  return { name, target, parameters: [target.id, ...(otherParameters[name] ?? [])] };
}
