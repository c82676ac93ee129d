import { expect, test } from "./support/fixtures";

test("shows the empty state on a fresh install, with no sign-in and no prompt", async ({ app }) => {
  await expect(app.getText("No tasks yet. Tap + to add one.")).toBeVisible();
  await app.openTab("Settings");
  await expect(app.getButton("Notifications, Not set up")).toBeVisible();
});

for (const connectivity of ["online", "offline"]) {
  test.describe(`while ${connectivity}`, () => {
    test.use({ startTime: "2027-01-13T10:00:00Z" });

    test.beforeEach(async ({ app, context }) => {
      await app.dev.updateSettings({ weekStart: 1 });
      await app.getButton("Add task").waitFor();
      await context.setOffline(connectivity === "offline");
    });

    test("lists a task dated today under Today and marks today in the calendar", async ({
      app,
    }) => {
      await app.startNewTask("Buy milk");
      await app.saveTask();

      await app.expectSections({ Today: ["Buy milk"] });
      await app.openTab("Calendar");
      await expect(app.getDay("2027-01-13")).toHaveAccessibleName(
        "Wednesday, January 13, 2027, open tasks",
      );
      await expect(app.getDay("2027-01-14")).toHaveAccessibleName(/no tasks$/);
    });

    test("groups tasks by due date", async ({ app }) => {
      for (const date of ["2027-01-28", "2027-01-12", "2027-01-16", "2027-01-14"]) {
        await app.startNewTask(`Due ${date}`);
        await app.pickDate("Due date", date);
        await app.saveTask();
      }

      await app.expectSections({
        Overdue: ["Due 2027-01-12"],
        Tomorrow: ["Due 2027-01-14"],
        "Later this week": ["Due 2027-01-16"],
        "Later this month": ["Due 2027-01-28"],
      });
    });

    test("keeps a completed daily task in history and opens a copy for tomorrow", async ({
      app,
    }) => {
      await app.startNewTask("Pill");
      await app.pickRepeat("Daily");
      await app.saveTask();
      await app.completeTask("Pill");

      await expect(app.getText("Completed “Pill” Next: Thu, Jan 14")).toBeVisible();
      await app.getSwitch("Show completed").click();
      await app.expectSections({ Tomorrow: ["Pill"], Completed: ["Pill"] });
    });

    test("moves a monthly task from January 31 to February 28 and March 31", async ({ app }) => {
      await app.startNewTask("Rent");
      await app.pickDate("Due date", "2027-01-31");
      await app.pickRepeat("Monthly");
      await expect(app.getText("Next: Feb 28, Mar 31, Apr 30")).toBeVisible();
      await app.saveTask();

      await app.completeTask("Rent");
      await expect(app.getRow("Rent")).toContainText("Sun, Feb 28");
      await app.completeTask("Rent");
      await expect(app.getRow("Rent")).toContainText("Wed, Mar 31");
    });

    test("ends a weekly series at its end date", async ({ app }) => {
      await app.startNewTask("Swim");
      await app.pickRepeat("Weekly");
      await app.pickDate("Repeat end", "2027-01-20");
      await app.saveTask();

      await app.completeTask("Swim");
      await app.completeTask("Swim");

      await app.expectSections({});
      expect(await app.listOccurrences()).toEqual(["done 2027-01-13", "done 2027-01-20"]);
    });
  });
}
