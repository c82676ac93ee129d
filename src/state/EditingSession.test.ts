import { setImmediate as flushMicrotasks } from "node:timers/promises";

import { EditingSession } from "./EditingSession";

let editing;

beforeEach(() => {
  editing = new EditingSession();
});

test("a double tap acquires one editor", () => {
  expect([editing.acquireEditor(), editing.acquireEditor()]).toEqual([true, false]);
});

test("the next editor starts without the previous one's changes and error", () => {
  editing.acquireEditor();
  editing.setHasEditorChanges(true);
  editing.setErrorMessage("Couldn't save task. Try again.");

  editing.releaseEditor();

  expect(editing.acquireEditor()).toBe(true);
  expect(editing.store.getState()).toMatchObject({ hasEditorChanges: false, errorMessage: null });
});

test("waitUntilEditorCloses resolves only while no editor is open", async () => {
  await editing.waitUntilEditorCloses();
  editing.acquireEditor();
  const onClose = jest.fn();

  void editing.waitUntilEditorCloses().then(onClose);
  editing.setHasEditorChanges(true);
  await flushMicrotasks();
  expect(onClose).not.toHaveBeenCalled();

  editing.releaseEditor();
  await flushMicrotasks();
  expect(onClose).toHaveBeenCalled();
});

test.each([
  ["", "Buy milk"],
  ["Call", "Buy milk Call"],
])("restoring a failed quick add after %j was typed gives %j", (typedText, expected) => {
  editing.setQuickAddText(typedText);

  editing.restoreQuickAddText("Buy milk");

  expect(editing.store.getState().quickAddText).toBe(expected);
});
