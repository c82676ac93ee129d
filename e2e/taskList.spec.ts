import { expect, test } from "./support/fixtures";
import { buildTask } from "../test/buildTask";
import { DENTIST, MILK, TODAY, TRAIN, UNUSUAL_TITLES } from "../test/scenario";

test("sorts a group by time, and collapses it", async ({ app }) => {
  await app.dev.seedTasks([MILK, DENTIST]);
  await app.expectSections({ Today: ["Call the dentist", "Buy milk"] });

  await app.getButton("Today, 2 tasks").click();

  await app.expectSections({ Today: [] });
  await expect(app.getButton("Today, 2 tasks")).toHaveAttribute("aria-expanded", "false");
});

test("moves a task to Overdue one minute after its time", async ({ app, page }) => {
  await app.dev.seedTasks([DENTIST]);
  await page.clock.fastForward("07:30:00");
  await app.expectSections({ Today: ["Call the dentist"] });
  await page.clock.fastForward("01:00");
  await app.expectSections({ Overdue: ["Call the dentist"] });
});

test("regroups when the week start changes", async ({ app }) => {
  await app.dev.updateSettings({ weekStart: 1 });
  await app.dev.seedTasks([buildTask("Brunch", { dueDate: "2027-01-10" })]);
  await app.expectSections({ "Later this week": ["Brunch"] });

  await app.openTab("Settings");
  await app.getButton("Sunday").click();
  await app.openTab("Tasks");

  await app.expectSections({ "Later this month": ["Brunch"] });
});

test("shows the last seven days of completed tasks, and reopens one", async ({ app }) => {
  await app.getSwitch("Show completed").click();
  await expect(app.getText("Nothing completed in the last 7 days.")).toBeVisible();
  await app.dev.seedTasks([
    TRAIN,
    buildTask("Seventh day", { completedAt: "2027-01-01T00:00:00.000Z" }),
    buildTask("Eighth day", { completedAt: "2026-12-31T23:59:59.000Z" }),
  ]);
  await app.expectSections({ Completed: ["Book the train", "Seventh day"] });
  await expect(app.getText("1 of 1 done today")).toBeVisible();

  await app.getCheckbox("Book the train").click();

  await app.expectSections({ Today: ["Book the train"], Completed: ["Seventh day"] });
  await expect(app.getText("0 of 1 done today")).toBeVisible();
});

test.describe("quick add", () => {
  test("stores and shows unusual titles intact, and keeps the focus", async ({ app }) => {
    for (const title of UNUSUAL_TITLES) {
      await app.quickAddTask(title);
      await expect(app.getRow(title)).toHaveText(title);
    }

    await expect(app.getTextbox("Add a task for today")).toBeFocused();
    await expect(app.getTextbox("Add a task for today")).toHaveValue("");
    expect((await app.dev.listTasks()).map((task) => task.title)).toEqual(UNUSUAL_TITLES);
  });

  test("restores the text after a failed write, and saves it on retry", async ({ app }) => {
    await app.dev.failNextWrite();
    await app.quickAddTask("Buy milk");
    await expect(app.getText("Couldn't save task. Try again.")).toBeVisible();
    await expect(app.getTextbox("Add a task for today")).toHaveValue("Buy milk");

    await app.getButton("Add for today").click();

    await app.expectSections({ Today: ["Buy milk"] });
    await expect(app.getText("Couldn't save task. Try again.")).toBeHidden();
  });

  test("keeps an over-long title and says why it is not saved", async ({ app }) => {
    await app.quickAddTask("x".repeat(201));
    await expect(app.getText("Title can be up to 200 characters")).toBeVisible();
    await expect(app.getTextbox("Add a task for today")).toHaveValue("x".repeat(201));
    expect(await app.dev.listTasks()).toEqual([]);
  });

  test("hands its text to the editor", async ({ app }) => {
    await app.getTextbox("Add a task for today").fill("100% a&b");
    await app.getButton("Add task").click();
    await expect(app.getTextbox("Title")).toHaveValue("100% a&b");
    await app.saveTask();
    await expect(app.getTextbox("Add a task for today")).toHaveValue("");
  });
});

test.describe("across midnight", () => {
  test.use({ startTime: `${TODAY}T23:59:00Z` });

  test("regroups, and dates new tasks with the new day", async ({ app, page }) => {
    await app.dev.seedTasks([MILK]);
    await app.expectSections({ Today: ["Buy milk"] });

    await page.clock.fastForward("02:00");
    await app.quickAddTask("Bake");

    await app.expectSections({ Overdue: ["Buy milk"], Today: ["Bake"] });
    await app.getButton("Add task").click();
    await expect(app.getButton("Due date, Fri, Jan 8")).toBeVisible();
  });
});

for (const localTime of ["00:30", "23:30"]) {
  test.describe(`in New York at ${localTime}`, () => {
    test.use({ timezoneId: "America/New_York", startTime: `${TODAY}T${localTime}:00-05:00` });

    test("stores the picked local date", async ({ app }) => {
      await app.startNewTask("Buy milk");
      await app.getButton("Clear due date").click();
      await app.pickDate("Due date", TODAY);
      await app.saveTask();

      await app.expectSections({ Today: ["Buy milk"] });
      expect(await app.listOccurrences()).toEqual([`open ${TODAY}`]);
    });
  });
}
