import { expect, test } from "./support/fixtures";
import { DENTIST, MILK, PILL } from "../test/scenario";

const SAVE_FAILURE = "Couldn't save task. Try again.";

test("restores a swiped-away task with its reminder on Undo", async ({ app }) => {
  await app.dev.setNotificationPermission("granted");
  await app.dev.seedTasks([DENTIST]);

  await app.swipeHorizontally(app.getRow("Call the dentist"));
  await app.expectSections({});
  expect(await app.listFireTimes()).toEqual([]);
  await app.getButton("Undo").click();

  await expect(app.getCheckbox("Call the dentist")).toBeInViewport({ ratio: 1 });
  expect(await app.dev.listTasks()).toEqual([DENTIST]);
  expect(await app.listFireTimes()).toEqual(["2027-01-07T14:15:00.000Z"]);
});

test("neither deletes nor opens a task on a short or rightward swipe", async ({ app }) => {
  await app.dev.seedTasks([MILK]);
  await app.swipeHorizontally(app.getRow("Buy milk"), -60);
  await app.swipeHorizontally(app.getRow("Buy milk"), 150);

  expect(await app.dev.listTasks()).toEqual([MILK]);
  await expect(app.getCheckbox("Buy milk")).toBeInViewport({ ratio: 1 });
});

test("stacks undoable commands across tabs, and reverses one per double tap", async ({
  app,
  page,
}) => {
  await app.dev.seedTasks([MILK, DENTIST]);
  await app.completeTask("Buy milk");
  await app.swipeHorizontally(app.getRow("Call the dentist"));
  await app.openTab("Settings");
  await expect(app.getText("Deleted “Call the dentist”")).toBeVisible();

  await app.getButton("Undo").dblclick();
  await expect(app.getText("Completed “Buy milk”")).toBeVisible();
  await page.clock.runFor(400);
  await app.getButton("Undo").click();

  expect(await app.dev.listTasks()).toEqual([MILK, DENTIST]);
});

test("withdraws Undo after 5 seconds", async ({ app, page }) => {
  await app.dev.seedTasks([MILK]);
  await app.completeTask("Buy milk");
  await expect(app.getButton("Undo")).toBeVisible();
  await page.clock.fastForward(5000);
  await expect(app.getButton("Undo")).toBeHidden({ timeout: 2000 });
});

test("completes one task on a double tap", async ({ app }) => {
  await app.dev.seedTasks([PILL, MILK]);
  await app.getCheckbox("Pill").dblclick({ delay: 40 });

  await app.expectSections({ Today: ["Buy milk"], Tomorrow: ["Pill"] });
  expect(await app.listOccurrences()).toEqual([
    "done 2027-01-07",
    "open 2027-01-07",
    "open 2027-01-08",
  ]);
});

test("reverts the row when a completion or a deletion fails", async ({ app }) => {
  await app.dev.seedTasks([MILK]);
  await app.dev.failNextWrite();
  await app.getCheckbox("Buy milk").click();
  await expect(app.getText(SAVE_FAILURE)).toBeVisible();
  await expect(app.getCheckbox("Buy milk")).not.toBeChecked();

  await app.dev.failNextWrite();
  await app.swipeHorizontally(app.getRow("Buy milk"));

  expect(await app.dev.listTasks()).toEqual([MILK]);
  await expect(app.getCheckbox("Buy milk")).toBeInViewport({ ratio: 1 });
});

test("keeps Undo available after it fails", async ({ app }) => {
  await app.dev.seedTasks([MILK]);
  await app.completeTask("Buy milk");
  await app.dev.failNextWrite();

  await app.getButton("Undo").click();
  await expect(app.getText(SAVE_FAILURE)).toBeVisible();
  await app.getButton("Undo").click();

  await app.expectSections({ Today: ["Buy milk"] });
});

test("applies no swipe or key press on a departing row to another task", async ({ app, page }) => {
  const titles = Array.from({ length: 80 }, (_, index) => `Task ${index + 10}`);
  await app.dev.seedTasks(titles.map((title) => ({ ...MILK, id: title, title })));
  await app.getRow("Task 12").hover();
  for (const deltaY of [900, -900]) {
    await page.mouse.wheel(0, deltaY);
    await page.clock.runFor(1000);
  }

  for (const title of titles.slice(0, 3)) {
    await app.startDrag(app.getRow(title), -160);
    await app.getCheckbox(title).press("Enter");
    await expect(app.getCheckbox(title)).toHaveCount(0);
    await page.mouse.up();
    await page.keyboard.press("Enter");
  }

  const openTasks = (await app.dev.listTasks()).filter((task) => task.status === "open");
  expect(openTasks.map((task) => task.title)).toEqual(titles.slice(3));
});
