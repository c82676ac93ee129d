import { expect, test } from "./support/fixtures";
import { BINS, PILL, TODAY } from "../test/scenario";

test("moves one occurrence without moving the series", async ({ app }) => {
  await app.dev.seedTasks([BINS]);
  await app.getRow("Bins").click();
  await app.getButton("Tomorrow").click();
  await app.saveTask("This occurrence");

  expect(await app.dev.listTasks()).toMatchObject([
    { id: BINS.id, dueDate: "2027-01-08", repeatRule: "none" },
    { dueDate: "2027-01-19", repeatRule: "weekly", repeatInterval: 2 },
  ]);
});

test("applies a changed repeat only to all future occurrences", async ({ app }) => {
  await app.dev.seedTasks([BINS]);
  await app.getRow("Bins").click();
  await app.getRow("Repeat").click();
  await app.getButton("Increase interval").click();
  await app.getButton("Done").click();
  await app.getButton("Save").click();

  await expect(app.getButton("This occurrence")).toBeDisabled();
  await expect(app.getDialog("Save repeating task")).toContainText("Tue, Jan 5");
  await app.getButton("All future").click();
  await expect(app.getRow("Bins")).toContainText("Every 3 weeks");
});

test("blocks an interval out of range and an end before the due date", async ({ app, page }) => {
  await app.startNewTask("Swim");
  for (const interval of ["0", "100", "1.5"]) {
    await app.pickRepeat("Weekly", interval);
    await expect(
      page.getByRole("alert").filter({ hasText: "Enter a number from 1 to 99" }),
    ).toBeVisible();
    await expect(app.getButton("Save")).toBeDisabled();
  }

  await app.pickRepeat("Weekly", "99");
  await app.pickDate("Repeat end", "2027-01-06");
  await expect(app.getText("End date must be after due date")).toBeVisible();
  await expect(app.getButton("Save")).toBeDisabled();

  await app.pickDate("Repeat end", TODAY);
  await app.saveTask();
  expect(await app.dev.listTasks()).toMatchObject([{ repeatInterval: 99, repeatEndDate: TODAY }]);
});

test("creates one successor after check, uncheck and check", async ({ app, page }) => {
  await app.dev.seedTasks([PILL]);
  await app.completeTask("Pill");
  await app.openTab("Calendar");

  for (const expectedStatus of ["open tasks", "all done"]) {
    await app.getCheckbox("Pill").click();
    await expect(app.getDay(TODAY)).toHaveAccessibleName(new RegExp(expectedStatus));
    await page.clock.runFor(400);
  }

  expect(await app.listOccurrences()).toEqual(["done 2027-01-07", "open 2027-01-08"]);
});

test("skips one occurrence from a swipe, and restores it with its notification", async ({
  app,
}) => {
  await app.dev.setNotificationPermission("granted");
  await app.dev.seedTasks([PILL]);
  await app.swipeHorizontally(app.getRow("Pill"));
  await app.getButton("This occurrence").click();
  await app.expectSections({ Tomorrow: ["Pill"] });

  await app.getButton("Undo").click();

  expect(await app.dev.listTasks()).toEqual([PILL]);
  expect((await app.listFireTimes())[0]).toBe("2027-01-07T08:00:00.000Z");
});

test("keeps the series when the swipe's question is cancelled", async ({ app }) => {
  await app.dev.seedTasks([PILL]);
  await app.swipeHorizontally(app.getRow("Pill"));
  await app.getButton("Cancel").click();

  await expect(app.getCheckbox("Pill")).toBeInViewport({ ratio: 1 });
  expect(await app.dev.listTasks()).toEqual([PILL]);
});

test("keeps the history when all future occurrences are deleted", async ({ app }) => {
  await app.dev.seedTasks([PILL]);
  await app.completeTask("Pill");
  await app.getRow("Pill").click();
  await app.getButton("Delete").click();
  await app.getButton("All future").click();

  expect(await app.listOccurrences()).toEqual(["done 2027-01-07"]);
});
