import { expect, test } from "./support/fixtures";
import { buildTask } from "../test/buildTask";
import { BINS, MILK, PILL, TODAY } from "../test/scenario";

test.beforeEach(async ({ app }) => {
  await app.dev.updateSettings({ weekStart: 1 });
  await app.openTab("Calendar");
});

test("shows history, open tasks and projected occurrences", async ({ app }) => {
  await app.dev.seedTasks([
    BINS,
    buildTask("Undated", { completedAt: "2027-01-02T12:00:00.000Z" }),
  ]);

  await expect(app.getDay("2027-01-02")).toHaveAccessibleName(/all done$/);
  await expect(app.getDay("2027-01-05")).toHaveAccessibleName(/open tasks$/);
  await expect(app.getDay("2027-01-12")).toHaveAccessibleName(/no tasks$/);
  await expect(app.getDay("2027-01-19")).toHaveAccessibleName(/open tasks$/);
  await expect(app.getText("No tasks on this day. Tap + to add one.")).toBeVisible();
  await app.getDay("2027-01-02").click();
  await expect(app.getCheckbox("Undated")).toBeChecked();
});

test("opens the live task from a projected occurrence", async ({ app }) => {
  await app.dev.seedTasks([BINS]);
  await app.getDay("2027-01-19").click();
  await app.getCheckbox("Bins").click();

  await expect(app.getButton("Due date, Tue, Jan 5")).toBeVisible();
  expect(await app.dev.listTasks()).toEqual([BINS]);
});

test("ends a series from a projected occurrence, with Undo", async ({ app }) => {
  await app.dev.seedTasks([PILL]);
  await app.getDay("2027-01-12").click();
  await app.swipeHorizontally(app.getRow("Pill"));
  await expect(app.getDialog("Delete repeating task")).toContainText("Tue, Jan 12");
  await expect(app.getButton("This occurrence")).toHaveCount(0);

  await app.getButton("All future").click();
  await expect(app.getDay("2027-01-12")).toHaveAccessibleName(/no tasks$/);
  expect(await app.dev.listTasks()).toMatchObject([{ repeatEndDate: "2027-01-11" }]);

  await app.getButton("Undo").click();
  expect(await app.dev.listTasks()).toEqual([PILL]);
});

test("adds a task on the selected day, and says where a moved one went", async ({ app }) => {
  await app.getButton("Next month").click();
  await app.startNewTask("Ski");
  await app.saveTask();
  expect(await app.listOccurrences()).toEqual(["open 2027-02-01"]);

  await app.getRow("Ski").click();
  await app.getButton("Next week").click();
  await app.saveTask();
  await expect(app.getText("Saved to Thu, Jan 14")).toBeVisible();
});

test("projects repeats 12 months ahead, and returns with Today", async ({ app }) => {
  await app.dev.seedTasks([PILL]);
  await app.getButton("Next month").click({ clickCount: 12 });
  await expect(app.getDay("2028-01-07")).toHaveAccessibleName(/open tasks$/);
  await expect(app.getDay("2028-01-08")).toHaveAccessibleName(/no tasks$/);

  await app.getButton("Next month").click();
  await expect(app.getText("Repeats are shown 12 months ahead.")).toBeVisible();

  await app.getButton("Today").click();
  await expect(app.getDay(TODAY)).toHaveAttribute("aria-pressed", "true");
});

test("moves the month with the pointer, and turns it only past the threshold", async ({
  app,
  page,
}) => {
  const day = app.getDay("2027-01-14");
  const startX = (await day.boundingBox())!.x;
  await app.startDrag(day, -170);
  await expect.poll(async () => (await day.boundingBox())!.x).toBeLessThan(startX - 100);
  await page.mouse.up();
  await expect(app.getDay("2027-02-01")).toHaveAttribute("aria-pressed", "true");

  await app.swipeHorizontally(app.getDay("2027-02-11"), 20);
  await expect(app.getHeading("February")).toBeVisible();
  await app.swipeHorizontally(app.getDay("2027-02-11"), 170);
  await expect(app.getDay(TODAY)).toHaveAttribute("aria-pressed", "true");
});

test.describe("on a 320-wide touch screen", () => {
  test.use({ viewport: { width: 320, height: 568 }, hasTouch: true });

  test("reaches the last day of a six-week month and its tasks", async ({ app }) => {
    await app.dev.seedTasks([buildTask("Picnic", { dueDate: "2027-05-31" })]);
    await app.getButton("Next month").click({ clickCount: 4 });
    await expect(app.getDay("2027-06-06")).toBeInViewport({ ratio: 1 });

    await app.getDay("2027-05-31").tap();
    await app.getRow("Picnic").tap();
    await expect(app.getTextbox("Title")).toHaveValue("Picnic");
  });

  test("keeps scrolling, the row swipe and the month swipe apart", async ({ app }) => {
    await app.dev.seedTasks([MILK]);
    const startY = (await app.getRow("Buy milk").boundingBox())!.y;

    await app.swipeByTouch(app.getDay("2027-01-28"), -20, -120);
    await expect
      .poll(async () => (await app.getRow("Buy milk").boundingBox())!.y)
      .toBeLessThan(startY);
    await app.swipeByTouch(app.getRow("Buy milk"), -20, -120);
    expect(await app.dev.listTasks()).toEqual([MILK]);

    await app.swipeByTouch(app.getRow("Buy milk"), -150, 4);
    await expect(app.getText("Deleted “Buy milk”")).toBeVisible();
    await expect(app.getHeading("January")).toBeVisible();

    await app.swipeByTouch(app.getDay("2027-01-22"), -150, 4);
    await expect(app.getHeading("February")).toBeVisible();
  });
});
