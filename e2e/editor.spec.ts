import { expect, test } from "./support/fixtures";
import { buildTask } from "../test/buildTask";
import { DENTIST, MILK, PILL, TODAY } from "../test/scenario";

test("edits each field of a task", async ({ app, page }) => {
  await app.dev.seedTasks([MILK]);
  await app.getRow("Buy milk").click();
  await app.getTextbox("Title").fill("  Buy oat\nmilk ");
  await app.getTextbox("Notes").fill("Two cartons\nUnsweetened");
  await app.getButton("Tomorrow").click();
  await app.getRow("Due time").click();
  await app.getButton("PM").click();
  await app.selectOption("4");
  await app.selectOption("45");
  await app.getButton("Next minute").click();
  await app.getButton("Done").click();
  await app.getRow("Reminder").click();
  await app.selectOption("30 minutes before");
  await app.getTextbox("Title").press("Enter");

  await expect(page.getByText("Two cartons", { exact: true })).toBeVisible();
  expect(await app.dev.listTasks()).toMatchObject([
    {
      id: MILK.id,
      title: "Buy oat milk",
      notes: "Two cartons\nUnsweetened",
      dueDate: "2027-01-08",
      dueTime: "16:46",
      reminderOffsetMin: 30,
    },
  ]);
});

test("disables Save for a blank or over-long field, and says why", async ({ app }) => {
  await app.getButton("Add task").click();
  await expect(app.getTextbox("Title")).toBeFocused();

  for (const [title, notes, message] of [
    ["  ", "", "Enter a title to save"],
    ["🥛".repeat(201), "", "Title can be up to 200 characters"],
    ["x".repeat(180), "x".repeat(2001), "Notes can be up to 2,000 characters"],
  ]) {
    await app.getTextbox("Title").fill(title);
    await app.getTextbox("Notes").fill(notes);
    await expect(app.getText(message)).toBeVisible();
    await expect(app.getButton("Save")).toBeDisabled();
  }
  await expect(app.getText("180/200")).toBeVisible();
});

test("keeps the form after a failed write, and saves on retry", async ({ app }) => {
  await app.startNewTask("Buy milk");
  await app.dev.failNextWrite();
  await app.getButton("Save").click();

  await expect(app.getText("Couldn't save task. Try again.")).toBeVisible();
  await expect(app.getTextbox("Title")).toHaveValue("Buy milk");
  expect(await app.dev.listTasks()).toEqual([]);
  await app.saveTask();
  await app.expectSections({ Today: ["Buy milk"] });
});

test("asks before going back discards changes", async ({ app, page }) => {
  await app.dev.seedTasks([MILK]);
  await app.getRow("Buy milk").click();
  await app.getTextbox("Title").fill("Buy bread");

  await page.goBack();
  await expect(app.getDialog("Discard changes?")).toBeVisible();
  await app.getButton("Keep editing").click();
  await expect(app.getTextbox("Title")).toHaveValue("Buy bread");
  await app.getButton("Cancel").click();
  await app.getButton("Discard").click();

  await app.expectSections({ Today: ["Buy milk"] });
});

test("closes without a write or a question when nothing changed", async ({ app }) => {
  await app.dev.seedTasks([PILL]);
  await app.getRow("Pill").click();
  await app.saveTask();
  expect(await app.dev.listTasks()).toEqual([PILL]);
});

test("clears the time, reminder and repeat with the date", async ({ app }) => {
  await app.dev.seedTasks([PILL]);
  await app.getRow("Pill").click();
  await app.getButton("Clear due date").click();

  for (const name of ["Due time, Needs a date", "Reminder, Needs a time", "Repeat, Needs a date"]) {
    await expect(app.getButton(name)).toBeDisabled();
  }
  await app.saveTask("All future");
  await app.expectSections({ "No date": ["Pill"] });
});

test("opens one editor and saves one task on double taps", async ({ app, page }) => {
  await app.getButton("Add task").dblclick();
  await expect(page.getByLabel("Title", { exact: true })).toHaveCount(1);
  await app.getTextbox("Title").fill("Buy milk");
  await app.getButton("Save").dblclick();

  await expect(page.getByLabel("Title", { exact: true })).toHaveCount(0);
  expect(await app.listOccurrences()).toEqual([`open ${TODAY}`]);
});

test("does not pass the second tap on a row to the editor's fields", async ({ app, page }) => {
  await app.dev.seedTasks([PILL, DENTIST]);
  await app.getRow("Call the dentist").dblclick({ delay: 40 });

  await expect(app.getTextbox("Title")).toHaveValue("Call the dentist");
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("deletes from the editor, with Undo", async ({ app }) => {
  await app.dev.seedTasks([MILK]);
  await app.getRow("Buy milk").click();
  await app.getButton("Delete").click();
  await expect(app.getText("Deleted “Buy milk”")).toBeVisible();

  await app.getButton("Undo").click();
  expect(await app.dev.listTasks()).toEqual([MILK]);
});

test("says where a task went if its section is hidden", async ({ app }) => {
  await app.dev.updateSettings({ showNoDate: false });
  await app.startNewTask("Someday");
  await app.getButton("Clear due date").click();
  await app.saveTask();
  await expect(app.getText("Saved to “No date”")).toBeVisible();
});

test("keeps Save in view while the end of a long note is edited", async ({ app, page }) => {
  await app.dev.seedTasks([buildTask("Essay", { notes: "A line of text\n".repeat(133) })]);
  await app.getRow("Essay").click();
  await app.getTextbox("Notes").press("ControlOrMeta+End");
  await page.keyboard.type("Done.");

  await expect(app.getText("2000/2000")).toBeVisible();
  await expect(app.getTextbox("Title")).not.toBeInViewport();
  await expect(app.getButton("Save")).toBeInViewport();
});
