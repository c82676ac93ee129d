import type { AppDriver } from "./AppDriver";
import { buildSampleTasks } from "../../dev/sampleTasks";
import { buildTask } from "../../test/buildTask";
import { UNUSUAL_TITLES } from "../../test/scenario";

export const SAMPLE_TIME = "2027-01-13T10:00:00Z";
const SAMPLE_DATE = "2027-01-13";
const ANIMATION_DURATION_MS = 500;

/** Brings up every screen, sheet, empty state and error state, and calls `onState` in each. */
export async function visitScreenStates(
  app: AppDriver,
  onState: (stateName: string) => Promise<void>,
) {
  const { page } = app;
  async function reportState(stateName: string) {
    await page.clock.runFor(ANIMATION_DURATION_MS);
    await onState(stateName);
  }
  async function reportSheet(stateName: string) {
    await page.getByRole("dialog").waitFor();
    await reportState(stateName);
    await page.keyboard.press("Escape");
  }

  await reportState("tasks-empty");
  await app.dev.updateSettings({ weekStart: 1 });
  await app.dev.setNotificationPermission("granted");
  await app.dev.seedTasks(buildSampleTasks(SAMPLE_DATE));
  await reportState("tasks");

  await app.getRow("Put the recycling out").click();
  await reportState("editor");
  for (const fieldName of ["Due date", "Due time", "Reminder", "Repeat"]) {
    await app.getRow(fieldName).click();
    await reportSheet(`sheet-${fieldName.toLowerCase().replace(" ", "-")}`);
  }
  await app.getButton("Delete").click();
  await reportSheet("sheet-delete-series");
  await app.pickRepeat("Monthly");
  await app.getButton("Save").click();
  await reportSheet("sheet-save-series");
  await app.dev.failNextWrite();
  await app.getButton("Save").click();
  await app.getButton("All future").click();
  await app.pickRepeat("Daily", "100");
  await app.pickDate("Repeat end", "2027-01-10");
  await app.getTextbox("Title").fill("A title that goes on and on. ".repeat(8));
  await reportState("editor-errors");
  await app.getButton("Cancel").click();
  await reportState("sheet-discard");
  await app.getButton("Discard").click();

  await app.getButton("Add task").click();
  await reportState("editor-new");
  await app.getButton("Cancel").click();

  await app.openTab("Calendar");
  await app.getDay("2027-01-16").click();
  await reportState("calendar");
  await app.swipeHorizontally(app.getRow("Take vitamins"), -130);
  await reportSheet("sheet-delete-projected");
  await app.getDay("2027-01-01").click();
  await reportState("calendar-empty-day");
  await app.getButton("Next month").click({ clickCount: 4, delay: 50 });
  await reportState("calendar-six-weeks");

  await app.openTab("Settings");
  await reportState("settings");
  await app.getButton("Delete all completed tasks").click();
  await reportSheet("sheet-delete-completed");
  await app.dev.setNotificationPermission("denied");
  await reportState("settings-denied");

  await app.openTab("Tasks");
  await app.startDrag(app.getRow("Buy milk"), -130);
  await reportState("tasks-swipe");
  await page.mouse.up();
  await app.getButton("Undo").waitFor();
  await app.getTextbox("Add a task for today").fill("Walk the dog");
  await reportState("tasks-undo");
  await app.getSwitch("Show completed").click();
  await app.getRow("Completed").waitFor();
  await reportState("tasks-completed");
  await app.getSwitch("Show completed").click();

  await app.dev.setNotificationPermission("granted");
  await app.dev.seedTasks(
    UNUSUAL_TITLES.map((title, index) => buildTask(title, { id: `task-${index}`, notes: title })),
  );
  await app.getTextbox("Add a task for today").fill("x".repeat(201));
  await reportState("tasks-long-text");
  await app.getTextbox("Add a task for today").clear();
  await app.dev.updateSettings({ showNoDate: false });
  await reportState("tasks-hidden-sections");

  for (const [stateName, url] of [
    ["task-not-found", "/task/unknown"],
    ["page-not-found", "/unknown"],
  ]) {
    await app.launch(url);
    await app.getButton("Go to Tasks").waitFor();
    await reportState(stateName);
  }
}
