import { isDeepStrictEqual } from "node:util";

import fc from "fast-check";

import { isSeriesHead } from "@/domain/task";

import { SEED } from "../../test/logic/arbitraries";
import { commandTemplateArbitrary, resolveCommand } from "../../test/logic/randomCommands";
import { generateSeriesDates } from "../../test/logic/temporalOracle";
import { launchApp } from "../../test/logic/TestApp";
import { BINS, MILK, PILL, RENT, TODAY, TRAIN } from "../../test/scenario";

const UNDOABLE_COMMANDS = ["completeTask", "deleteTask", "truncateSeries"];

function subtractRows(rows, otherRows) {
  const otherRowsById = new Map(otherRows.map((row) => [row.id, row]));
  return rows.filter((row) => !isDeepStrictEqual(row, otherRowsById.get(row.id)));
}

/** Runs one command, and returns its effect as observed in the `Task` table. */
async function executeStep(app, template) {
  const previousRows = app.readTaskRows();
  const { name, target, parameters } = resolveCommand(template, previousRows);
  expect(await app.runCommand(name, ...parameters)).not.toBeNull();
  const rows = app.readTaskRows();
  return {
    name,
    target,
    rows,
    removedRows: subtractRows(previousRows, rows),
    addedRows: subtractRows(rows, previousRows),
  };
}

function expectOneHeadPerSeries({ rows }) {
  const seriesIds = rows.filter(isSeriesHead).map((head) => head.seriesId);
  expect(seriesIds).toEqual([...new Set(seriesIds)]);
}

function expectOnlyExplicitDeletions({ name, target, rows, removedRows }) {
  const lostRows = removedRows
    .filter(({ id }) => !rows.some((row) => row.id === id))
    .filter(({ status }) => name !== "deleteDoneTasks" || status !== "done");
  expect(lostRows).toEqual(name === "deleteTask" ? [target] : []);
}

/** For a task that is not overdue, the first series date after today is its first series date. */
function expectSuccessorOnFirstDateAfterToday({ target, addedRows }) {
  const seriesDates = generateSeriesDates(target);
  let dueDate = seriesDates.next().value;
  while (dueDate <= TODAY) {
    dueDate = seriesDates.next().value;
  }
  const expected = dueDate ? [{ dueDate, seriesId: target.seriesId }] : [];
  expect(addedRows.filter(({ status }) => status === "open")).toMatchObject(expected);
}

/** The removed rows are compared too, so an undo that overwrites a newer change fails. */
function expectExactReversal(undoStep, undoneStep = { removedRows: [], addedRows: [] }) {
  expect(undoStep.addedRows).toEqual(undoneStep.removedRows);
  expect(undoStep.removedRows).toEqual(undoneStep.addedRows);
}

test("every command of a random sequence keeps the task invariants", async () => {
  const sequenceArbitrary = fc.array(commandTemplateArbitrary, { maxLength: 40, size: "max" });

  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async (templates) => {
      const app = await launchApp([BINS, MILK, PILL, RENT, TRAIN], { permission: "denied" });
      const { undoStack } = app.runtime;
      const stepsByUndoEntry = new Map();
      await app.readCachedLists();

      for (const template of templates) {
        const previousEntry = undoStack.peek();
        const step = await executeStep(app, template);

        expectOneHeadPerSeries(step);
        expect(await app.readCachedLists()).toEqual(await app.readStoredLists());
        if (step.name === "undoLastCommand") {
          expectExactReversal(step, stepsByUndoEntry.get(previousEntry));
        } else {
          expectOnlyExplicitDeletions(step);
        }
        if (step.name === "completeTask") {
          expectSuccessorOnFirstDateAfterToday(step);
        }
        if (UNDOABLE_COMMANDS.includes(step.name) && undoStack.peek() !== previousEntry) {
          stepsByUndoEntry.set(undoStack.peek(), step);
        }
      }
    }),
    { seed: SEED, numRuns: 60 },
  );
});
