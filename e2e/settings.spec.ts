import { expect, test } from "./support/fixtures";
import { buildTask } from "../test/buildTask";
import { DENTIST, MILK, TRAIN } from "../test/scenario";

const TEXT_COLORS = { light: "rgb(22, 27, 24)", dark: "rgb(233, 238, 233)" };

test("switches every screen to the dark theme at once, and keeps it after a restart", async ({
  app,
  page,
}) => {
  await app.dev.updateSettings({ theme: "light" });
  await app.openTab("Calendar");
  await app.openTab("Settings");
  await app.getButton("Dark").click();

  await expect(page.getByRole("group", { name: "Theme, Dark" })).toBeVisible();
  for (const [tabName, heading] of Object.entries({
    Settings: "Settings",
    Calendar: "January",
    Tasks: "Tasks",
  })) {
    await app.openTab(tabName);
    await expect(app.getHeading(heading)).toHaveCSS("color", TEXT_COLORS.dark);
  }
  await app.launch("/task/new");
  await expect(app.getHeading("New task")).toHaveCSS("color", TEXT_COLORS.dark);
});

test("follows the system theme only when set to System", async ({ app, page }) => {
  await expect(app.getHeading("Tasks")).toHaveCSS("color", TEXT_COLORS.light);
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(app.getHeading("Tasks")).toHaveCSS("color", TEXT_COLORS.dark);
  await app.dev.updateSettings({ theme: "light" });
  await expect(app.getHeading("Tasks")).toHaveCSS("color", TEXT_COLORS.light);
});

test("applies the default reminder to a newly timed task", async ({ app }) => {
  await app.openTab("Settings");
  await app.getRow("Default reminder").click();
  await app.selectOption("15 minutes before");
  await expect(app.getButton("Default reminder, 15 minutes before")).toBeVisible();

  await app.launch("/task/new");
  await app.getButton("6:00 PM").click();
  await expect(app.getButton("Reminder, 15 minutes before")).toBeVisible();
});

test("hides the optional sections, and says that tasks remain in them", async ({ app }) => {
  await app.dev.seedTasks([buildTask("Someday"), buildTask("Spring", { dueDate: "2027-04-01" })]);
  await app.expectSections({ Later: ["Spring"], "No date": ["Someday"] });
  await app.openTab("Settings");
  await app.getSwitch("No date").click();
  await app.getSwitch("Later").click();
  await expect(app.getSwitch("Later")).not.toBeChecked();

  await app.launch();
  await expect(app.getText("You have 2 tasks in hidden sections.")).toBeVisible();
  await app.getButton("Open Settings").click();
  await expect(app.getSwitch("No date")).not.toBeChecked();
});

test("keeps a setting when its write fails", async ({ app, page }) => {
  await app.openTab("Settings");
  await app.dev.failNextWrite();
  await app.getButton("Dark").click();

  await expect(app.getText("Couldn't save settings. Try again.")).toBeVisible();
  await expect(page.getByRole("group", { name: "Theme, System" })).toBeVisible();
});

test("schedules existing reminders once notifications are allowed", async ({ app }) => {
  await app.dev.seedTasks([DENTIST]);
  await app.openTab("Settings");
  await app.getButton("Allow notifications").click();

  await expect(app.getButton("Notifications, On")).toBeVisible();
  expect(await app.listFireTimes()).toEqual(["2027-01-07T14:15:00.000Z"]);
});

test("deletes all completed tasks after a confirmation", async ({ app }) => {
  await app.dev.seedTasks([MILK, TRAIN]);
  await app.openTab("Settings");
  await app.getButton("Delete all completed tasks").click();
  await expect(app.getDialog("Delete 1 completed task?")).toContainText("calendar history");
  await app.getButton("Cancel").click();
  expect(await app.dev.listTasks()).toHaveLength(2);

  await app.getButton("Delete all completed tasks").click();
  await app.getButton("Delete").click();

  expect(await app.dev.listTasks()).toEqual([MILK]);
  await app.openTab("Tasks");
  await expect(app.getText("0 of 1 done today")).toBeVisible();
});
