import { suspendNextCall } from "../../test/logic/Breakpoint";
import { launchApp } from "../../test/logic/TestApp";
import { MILK } from "../../test/scenario";

/** Each function starts work that a reload would lose, and returns the function that ends it. */
const RELOAD_BLOCKERS = {
  "an open editor"({ runtime }) {
    runtime.editing.acquireEditor();
    return () => runtime.editing.releaseEditor();
  },
  "quick add text"({ runtime }) {
    runtime.editing.setQuickAddText("Buy br");
    return () => runtime.editing.setQuickAddText("");
  },
  "a task write"({ runtime, repository }) {
    const breakpoint = suspendNextCall(repository, "commitChangeSet");
    void runtime.commands.editTask(MILK.id, MILK, "future");
    return breakpoint.resume;
  },
  "a settings write"({ runtime, repository }) {
    const breakpoint = suspendNextCall(repository, "saveSettings");
    void runtime.settings.update({ theme: "dark" });
    return breakpoint.resume;
  },
};

test.each([
  [{}, 0],
  [{ locale: "de-DE" }, 0],
  [{ timeZone: "Asia/Tokyo" }, 1],
])("a foreground event after the change %j reloads %i times", async (changes, reloadCount) => {
  const app = await launchApp();
  Object.assign(app.device.regionalSettings, changes);

  await app.enterForeground();

  expect(app.device.reloadApp).toHaveBeenCalledTimes(reloadCount);
});

test.each(Object.entries(RELOAD_BLOCKERS))(
  "the reload waits for %s",
  async (_description, startWork) => {
    const app = await launchApp([MILK]);
    const endWork = startWork(app);
    app.device.regionalSettings.timeZone = "Asia/Tokyo";

    app.runtime.handleForeground();
    await jest.advanceTimersByTimeAsync(30_000);
    expect(app.device.reloadApp).not.toHaveBeenCalled();

    endWork();
    await jest.advanceTimersByTimeAsync(5000);
    expect(app.device.reloadApp).toHaveBeenCalledTimes(1);
  },
);

test("the reload waits until Undo has expired", async () => {
  const app = await launchApp([MILK]);
  await app.runCommand("deleteTask", MILK.id, "future");
  app.device.regionalSettings.timeZone = "Asia/Tokyo";

  app.runtime.handleForeground();
  await jest.advanceTimersByTimeAsync(4900);
  expect(app.device.reloadApp).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1100);
  expect(app.device.reloadApp).toHaveBeenCalledTimes(1);
});
